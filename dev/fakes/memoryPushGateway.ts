import type {
  PushGateway,
  PushPayload,
  PushRegistration,
} from '../../functions/src/ports/pushGateway';

export interface MemoryPushGateway extends PushGateway {
  readonly registrationsByToken: Map<string, PushRegistration>;
  readonly sentPushes: (PushPayload & { userId: string })[];
  /** While true, every call rejects and records nothing. */
  isFailing: boolean;
}

export function createMemoryPushGateway(): MemoryPushGateway {
  function assertAvailable(): void {
    if (gateway.isFailing) {
      throw new Error('Push gateway request failed because isFailing is true');
    }
  }

  const gateway: MemoryPushGateway = {
    registrationsByToken: new Map(),
    sentPushes: [],
    isFailing: false,
    async register(registration) {
      assertAvailable();
      gateway.registrationsByToken.set(registration.token, registration);
    },
    async unregisterToken(token) {
      assertAvailable();
      gateway.registrationsByToken.delete(token);
    },
    async send(userId, payload) {
      assertAvailable();
      gateway.sentPushes.push({ ...payload, userId });
    },
  };
  return gateway;
}
