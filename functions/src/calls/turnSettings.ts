import { z } from 'zod';
import { parseEnvironment } from '../settings';
import type { TurnSettings } from './iceServers';

const turnSettingsSchema = z.object({
  TURN_URLS: z
    .string()
    .transform(urls => urls.split(',').map(url => url.trim()))
    .pipe(z.array(z.string().regex(/^(stun|turns?):\S+$/, 'Expected a stun, turn or turns URL'))),
  TURN_SECRET: z.string().min(16),
});

/** Returns undefined if TURN_URLS is not set. Throws an error that names each invalid setting. */
export function parseTurnSettings(
  environment: Record<string, string | undefined>,
): TurnSettings | undefined {
  if (!environment.TURN_URLS) {
    return undefined;
  }
  const settings = parseEnvironment(turnSettingsSchema, environment);
  return { urls: settings.TURN_URLS, secret: settings.TURN_SECRET };
}
