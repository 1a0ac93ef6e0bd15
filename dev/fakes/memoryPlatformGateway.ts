import type { OutgoingEvent, PlatformGateway } from '../../functions/src/ports/platformGateway';

export interface MemoryPlatformGateway extends PlatformGateway {
  /** Every accepted event in order, duplicates included. */
  readonly sentEvents: OutgoingEvent[];
  /** While true, every call rejects and records nothing. */
  isFailing: boolean;
}

export function createMemoryPlatformGateway(): MemoryPlatformGateway {
  const gateway: MemoryPlatformGateway = {
    sentEvents: [],
    isFailing: false,
    async sendEvent(event) {
      if (gateway.isFailing) {
        throw new Error(`Event "${event.id}" was not sent because isFailing is true`);
      }
      gateway.sentEvents.push(event);
    },
  };
  return gateway;
}
