import express, { Router } from 'express';
import { Webhook, WebhookVerificationError } from 'standardwebhooks';
import { z } from 'zod';
import { PLATFORM_WEBHOOK_SECRET } from '../../environment';
import type { Faults } from '../models';
import type { TrafficLog } from './trafficLog';

const webhookSchema = z.object({
  type: z.string(),
  /** Absent from push webhooks, which name a user or a token. */
  businessId: z.string().optional(),
  data: z.looseObject({ userId: z.string().optional() }),
});

/** Receives the backend's outgoing events and pushes. */
export function createWebhookRouter(log: TrafficLog, faults: Faults): Router {
  const verifier = new Webhook(PLATFORM_WEBHOOK_SECRET);

  return Router().post('/', express.raw({ type: 'application/json' }), (request, response) => {
    if (faults.isPlatformDown) {
      response.sendStatus(503);
      return;
    }
    try {
      const payload = verifier.verify(request.body, request.headers as Record<string, string>);
      const { type, businessId, data } = webhookSchema.parse(payload);
      log.append({
        id: String(request.headers['webhook-id']),
        direction: 'webhook',
        type,
        businessId: businessId ?? log.findBusinessId(data.userId) ?? '',
        data,
      });
      response.sendStatus(204);
    } catch (error) {
      response.status(error instanceof WebhookVerificationError ? 401 : 400).send(String(error));
    }
  });
}
