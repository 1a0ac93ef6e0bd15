import type { Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { createHash } from 'node:crypto';
import { z } from 'zod';
import { DAY_MS } from '../../../contracts/durations';
import { AppError } from '../../../contracts/errors';
import { idSchema } from '../../../contracts/ids';
import { parseInput } from '../../../contracts/parseInput';
import { getBusinesses } from '../account/collections';
import { assertNotErased } from '../account/deletion/tombstones';
import { getCollection, getTimestamp } from '../database/documents';
import type { Dependencies } from '../dependencies';
import { PlatformError } from './platformError';
import type { PlatformRoute } from './platformRoute';
import { platformRoutes } from './platformRoutes';
import { verifyRequest, type PlatformRequest } from './verifyRequest';

const EVENT_RECORD_LIFETIME_MS = 30 * DAY_MS;

export interface PlatformResponse {
  status: number;
  body?: object;
}

interface ProcessedEvent {
  businessId: string;
  result: object;
  expiresAt: Timestamp;
}

// The signature covers the body but not the URL, so the route and the business are in the body.
const envelopeSchema = z.object({
  type: z.string().max(100),
  businessId: idSchema,
  data: z.unknown(),
});
const routesByType = new Map<string, PlatformRoute>(Object.entries(platformRoutes));

async function runRoute(dependencies: Dependencies, request: PlatformRequest): Promise<object> {
  const { eventId, payload } = verifyRequest(dependencies.platformApiSecret, request);
  const { type, businessId, data } = parseInput(envelopeSchema, payload);
  const route = routesByType.get(type);
  if (!route) {
    throw new PlatformError(404, 'unknown_type', `No route has type "${type}"`);
  }
  const input = parseInput(route.schema, data);

  const recordId = createHash('sha256').update(`${businessId}/${type}/${eventId}`).digest('hex');
  const recordRef = getCollection<ProcessedEvent>(dependencies.firestore, 'platformEvents').doc(
    recordId,
  );
  const [business, record] = await Promise.all([
    getBusinesses(dependencies).doc(businessId).get(),
    recordRef.get(),
    assertNotErased(dependencies, 'business', businessId),
  ]);
  if (!business.exists && !route.createsBusiness) {
    throw new PlatformError(404, 'unknown_business', `No business has id "${businessId}"`);
  }
  const previousResult = record.data()?.result;
  if (previousResult) {
    return previousResult;
  }

  const result = (await route.handle(input, { ...dependencies, businessId })) ?? {};
  if (!route.isQuery) {
    const expiresAt = getTimestamp(dependencies.clock, EVENT_RECORD_LIFETIME_MS);
    await recordRef.set({ businessId, result, expiresAt });
  }
  return result;
}

function toErrorResponse(error: unknown): PlatformResponse {
  if (error instanceof PlatformError) {
    return { status: error.status, body: { error: { code: error.code, message: error.message } } };
  }
  if (error instanceof AppError) {
    const { code } = error.details;
    const status = code === 'invalid_input' ? 400 : code === 'not_found' ? 404 : 409;
    return { status, body: { error: { ...error.details, message: error.message } } };
  }
  logger.error('Platform request failed', error);
  return {
    status: 500,
    body: { error: { code: 'internal', message: 'Internal error; retry the request' } },
  };
}

/** Serves the platform API. GET and HEAD answer 204, which phones use to check reachability. */
export async function handlePlatformRequest(
  dependencies: Dependencies,
  request: PlatformRequest,
): Promise<PlatformResponse> {
  if (request.method === 'GET' || request.method === 'HEAD') {
    return { status: 204 };
  }
  try {
    return { status: 200, body: await runRoute(dependencies, request) };
  } catch (error) {
    return toErrorResponse(error);
  }
}
