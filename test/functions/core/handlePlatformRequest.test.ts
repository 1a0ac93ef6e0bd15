import { MINUTE_MS } from '../../../contracts/durations';
import { MEGABYTE } from '../../../contracts/media';
import { PLATFORM_WEBHOOK_SECRET } from '../../../dev/environment';
import { handlePlatformRequest } from '../../../functions/src/platform/handlePlatformRequest';
import type { PlatformRequest } from '../../../functions/src/platform/verifyRequest';
import { buildCustomerMessage, HOURS_FAQ, listMessages } from '../../support/backend/inbox';
import { signRequest } from '../../support/backend/signRequest';
import { createTestShop, type TestShop } from '../../support/backend/testShop';

jest.mock('firebase-functions/logger');

let shop: TestShop;

beforeEach(async () => {
  shop = await createTestShop();
});

function buildBody(fields: object = {}): string {
  return JSON.stringify({
    type: 'faqs.replace',
    businessId: shop.businessId,
    data: { faqs: [HOURS_FAQ] },
    ...fields,
  });
}

function expectRejection(request: PlatformRequest, status: number, error: object) {
  return shop.expectNoWrites(async () => {
    const response = await handlePlatformRequest(shop.context, request);

    expect(response).toMatchObject({ status, body: { error } });
  });
}

it('answers 200 to a signed request', async () => {
  const response = await handlePlatformRequest(shop.context, signRequest(buildBody()));

  expect(response).toEqual({ status: 200, body: {} });
});

it('answers 204 to an unsigned GET', async () => {
  const response = await handlePlatformRequest(shop.context, { method: 'GET', headers: {} });

  expect(response).toEqual({ status: 204 });
});

describe('refuses, without a write,', () => {
  it('missing signature headers', async () => {
    await expectRejection({ ...signRequest(buildBody()), headers: {} }, 401, {
      code: 'verification_failed',
      message: expect.stringMatching(/missing required header/i),
    });
  });

  it('a signature made with another secret', async () => {
    await expectRejection(signRequest(buildBody(), { secret: PLATFORM_WEBHOOK_SECRET }), 401, {
      message: 'No matching signature found',
    });
  });

  it('a body that changed after signing', async () => {
    const rawBody = Buffer.from(buildBody({ data: { faqs: [] } }));

    await expectRejection({ ...signRequest(buildBody()), rawBody }, 401, {
      message: 'No matching signature found',
    });
  });

  it('an old timestamp', async () => {
    const signedAt = new Date(Date.now() - 6 * MINUTE_MS);

    await expectRejection(signRequest(buildBody(), { signedAt }), 401, {
      message: 'Message timestamp too old',
    });
  });

  it('a timestamp in the future', async () => {
    const signedAt = new Date(Date.now() + 7 * MINUTE_MS);

    await expectRejection(signRequest(buildBody(), { signedAt }), 401, {
      message: 'Message timestamp too new',
    });
  });

  it('a body that is not JSON', async () => {
    await expectRejection(signRequest('{"type":'), 400, { code: 'invalid_json' });
  });

  it('an empty body', async () => {
    await expectRejection(signRequest(''), 400, { code: 'invalid_input' });
  });

  it('a body over 8 MB', async () => {
    const request = { ...signRequest(buildBody()), rawBody: Buffer.alloc(8 * MEGABYTE + 1) };

    await expectRejection(request, 413, { code: 'body_too_large' });
  });

  it('a businessId with a path separator', async () => {
    await expectRejection(signRequest(buildBody({ businessId: 'a/faqs/b' })), 400, {
      issues: [{ path: 'businessId' }],
    });
  });

  it('invalid data', async () => {
    const data = { faqs: [{ ...HOURS_FAQ, answer: '' }] };

    await expectRejection(signRequest(buildBody({ data })), 400, {
      code: 'invalid_input',
      issues: [{ path: 'faqs.0.answer' }],
    });
  });

  it('an unknown type', async () => {
    await expectRejection(signRequest(buildBody({ type: 'faqs.create' })), 404, {
      code: 'unknown_type',
    });
  });

  it('an unknown business', async () => {
    await expectRejection(signRequest(buildBody({ businessId: 'unknown' })), 404, {
      code: 'unknown_business',
    });
  });
});

describe('a repeated event', () => {
  const options = { eventId: 'event-1' };

  it('does not undo a later event', async () => {
    await shop.callPlatform('faqs.replace', { faqs: [HOURS_FAQ] }, options);
    await shop.callPlatformOrThrow('faqs.replace', { faqs: [] });

    await shop.expectNoWrites(async () => {
      const response = await shop.callPlatform('faqs.replace', { faqs: [HOURS_FAQ] }, options);

      expect(response.status).toBe(200);
    });
  });

  it('is applied once when its copies are concurrent', async () => {
    const message = buildCustomerMessage();

    const responses = await Promise.all(
      [1, 2, 3].map(() => shop.callPlatform('customer_message.create', message, options)),
    );

    expect(responses.map(response => response.status)).toEqual([200, 200, 200]);
    expect(await listMessages(shop, 'customer')).toHaveLength(1);
    expect(await shop.listJobs()).toHaveLength(1);
  });

  it('is applied if its first attempt failed', async () => {
    const message = buildCustomerMessage({ image: { contentType: 'image/png', base64: 'AAAA' } });
    shop.mediaStore.setFault('fail');
    const firstResponse = await shop.callPlatform('customer_message.create', message, options);
    shop.mediaStore.setFault('none');

    await shop.callPlatform('customer_message.create', message, options);

    expect(firstResponse.status).toBe(500);
    expect(await listMessages(shop, 'customer')).toHaveLength(1);
  });

  it('is not confused with an event of another business that has the same id', async () => {
    const otherShop = await createTestShop();
    await otherShop.callPlatform('customer_message.create', buildCustomerMessage(), options);

    await shop.callPlatform('customer_message.create', buildCustomerMessage(), options);

    expect(await listMessages(shop, 'customer')).toHaveLength(1);
  });
});
