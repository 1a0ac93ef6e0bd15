import { randomUUID } from 'node:crypto';
import express, { Router, type ErrorRequestHandler, type RequestHandler } from 'express';
import { z } from 'zod';
import { MEDIA_FAULTS } from '../../fakes/mediaFault';
import type { Faults, TrafficRecord } from '../models';
import { postPlatformRequest } from './postPlatformRequest';
import type { TrafficLog } from './trafficLog';

const faultsSchema = z
  .strictObject({ isPlatformDown: z.boolean(), media: z.enum(MEDIA_FAULTS) })
  .partial();

const sendError: ErrorRequestHandler = (error, _request, response, _next) => {
  response
    .status(error instanceof z.ZodError ? 400 : 500)
    .json({ error: { message: String(error) } });
};

/** The API behind ../client.ts. */
export function createApiRouter(log: TrafficLog, faults: Faults): Router {
  function createForwarder({
    isRecorded,
  }: {
    isRecorded: boolean;
  }): RequestHandler<{ businessId: string; type: string }> {
    return async (request, response) => {
      const id = randomUUID();
      const envelope = { ...request.params, data: request.body };
      const platformResponse = await postPlatformRequest(id, envelope);
      if (platformResponse.ok && isRecorded) {
        log.append({ id, direction: 'request', ...envelope });
      }
      response
        .status(platformResponse.status)
        .type('json')
        .send(await platformResponse.text());
    };
  }

  const router = Router();
  router.use(express.json({ limit: '32mb' }));
  router.post('/businesses/:businessId/requests/:type', createForwarder({ isRecorded: true }));
  router.post('/businesses/:businessId/queries/:type', createForwarder({ isRecorded: false }));
  router.get('/businesses', (_request, response) => response.json(log.listBusinesses()));
  router.get('/businesses/:businessId/traffic', (request, response) =>
    response.json(log.listRecords(request.params.businessId)),
  );

  // Server-sent events, each an array of records: first the existing ones, then each new one.
  router.get('/businesses/:businessId/traffic/stream', (request, response) => {
    const { businessId } = request.params;
    const sendRecords = (records: TrafficRecord[]) =>
      response.write(`data: ${JSON.stringify(records)}\n\n`);
    response.type('text/event-stream');
    sendRecords(log.listRecords(businessId));
    response.on(
      'close',
      log.subscribe(businessId, record => sendRecords([record])),
    );
  });

  router.get('/faults', (_request, response) => response.json(faults));
  router.patch('/faults', (request, response) =>
    response.json(Object.assign(faults, faultsSchema.parse(request.body))),
  );
  router.use(sendError);
  return router;
}
