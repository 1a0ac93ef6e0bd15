import express from 'express';
import { LOOPBACK_HOST, PORTS } from '../../environment';
import { createMediaRouter } from '../../fakes/mediaServer';
import { MEDIA_DIRECTORY } from '../../functions/mediaDirectory';
import { NO_FAULTS } from '../models';
import { createApiRouter } from './apiRouter';
import { createPageRouter } from './pageRouter';
import { TrafficLog } from './trafficLog';
import { createWebhookRouter } from './webhookRouter';

const log = new TrafficLog();
const faults = { ...NO_FAULTS };

const app = express();
app.use('/api', createApiRouter(log, faults));
app.use(
  '/media',
  createMediaRouter(MEDIA_DIRECTORY, () => faults.media),
);
app.use('/webhooks', createWebhookRouter(log, faults));
app.use(createPageRouter());
app.listen(PORTS.simulator, LOOPBACK_HOST, error => {
  if (error) {
    throw error;
  }
});
