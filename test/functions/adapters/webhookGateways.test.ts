import { text } from 'node:stream/consumers';
import { Webhook } from 'standardwebhooks';
import { PLATFORM_WEBHOOK_SECRET as secret } from '../../../dev/environment';
import { createWebhookPlatformGateway } from '../../../functions/src/adapters/webhookPlatformGateway';
import { createWebhookPushGateway } from '../../../functions/src/adapters/webhookPushGateway';
import type { PushPayload } from '../../../functions/src/ports/pushGateway';
import { setUpLoopbackServer } from '../../support/backend/loopbackServer';

let requests: { headers: Record<string, string>; body: string }[];
let responseStatus: number;

const getUrl = setUpLoopbackServer(async (request, response) => {
  requests.push({ headers: request.headers as Record<string, string>, body: await text(request) });
  response.writeHead(responseStatus, { location: '/moved' }).end();
});

beforeEach(() => {
  requests = [];
  responseStatus = 204;
});

/** Throws if a signature is invalid. */
function getVerifiedBodies() {
  return requests.map(({ body, headers }) => new Webhook(secret).verify(body, headers));
}

function countWebhookIds() {
  return new Set(requests.map(request => request.headers['webhook-id'])).size;
}

describe('the platform gateway', () => {
  const payload = { type: 'message.created', businessId: 'cafe', data: { text: 'Zoë ☕' } };
  const event = { id: 'message.conversation-1.reply-1', ...payload };
  const createGateway = () => createWebhookPlatformGateway({ url: getUrl(), secret });

  it('posts a signed event', async () => {
    await createGateway().sendEvent(event);

    expect(getVerifiedBodies()).toEqual([payload]);
  });

  it('uses one webhook-id for every attempt', async () => {
    await createGateway().sendEvent(event);
    await createGateway().sendEvent(event);

    expect(countWebhookIds()).toBe(1);
  });

  it('uses different webhook-ids for the same event id in two businesses', async () => {
    await createGateway().sendEvent(event);
    await createGateway().sendEvent({ ...event, businessId: 'florist' });

    expect(countWebhookIds()).toBe(2);
  });

  it('puts no dot, the separator of the signed content, in a webhook-id', async () => {
    await createGateway().sendEvent(event);

    expect(requests[0]?.headers['webhook-id']).toMatch(/^\w+$/);
  });

  it.each([400, 503])('rejects on HTTP status %i', async status => {
    responseStatus = status;

    await expect(createGateway().sendEvent(event)).rejects.toThrow(`HTTP status ${status}`);
  });

  it('does not follow a redirect', async () => {
    responseStatus = 307;

    await expect(createGateway().sendEvent(event)).rejects.toThrow();
    expect(requests).toHaveLength(1);
  });
});

describe('the push gateway', () => {
  const token = 'phone-1';
  const payload: PushPayload = {
    id: 'event-1',
    kind: 'needs_person',
    title: 'Zoë needs a person',
    body: 'Hello',
    target: { type: 'conversation', id: 'conversation-1' },
    tokens: [token],
  };
  const createGateway = () => createWebhookPushGateway({ url: getUrl(), secret });

  it('posts push.register', async () => {
    const registration = { token, userId: 'sam', businessId: 'cafe', platform: 'ios' } as const;

    await createGateway().register(registration);

    expect(getVerifiedBodies()).toEqual([{ type: 'push.register', data: registration }]);
  });

  it('posts push.unregister', async () => {
    await createGateway().unregisterToken(token);

    expect(getVerifiedBodies()).toEqual([{ type: 'push.unregister', data: { token } }]);
  });

  it('posts push.send', async () => {
    await createGateway().send('sam', payload);

    expect(getVerifiedBodies()).toEqual([
      { type: 'push.send', data: { userId: 'sam', ...payload } },
    ]);
  });

  it('uses one webhook-id per notification and user', async () => {
    await createGateway().send('sam', payload);
    await createGateway().send('sam', payload);
    await createGateway().send('priya', payload);

    expect(countWebhookIds()).toBe(2);
  });
});
