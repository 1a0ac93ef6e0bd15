import { createHmac } from 'node:crypto';
import type { IceServer } from '../../../contracts/calls/models';
import { HOUR_MS, SECOND_MS } from '../../../contracts/durations';
import type { Dependencies } from '../dependencies';

const CREDENTIAL_LIFETIME_MS = HOUR_MS;

export interface TurnSettings {
  urls: string[];
  /** coturn's `static-auth-secret`. */
  secret: string;
}

/** Returns credentials in the form of coturn's `use-auth-secret`, or no server if TURN is not set up. */
export function createIceServers({ clock, turn }: Dependencies, callId: string): IceServer[] {
  if (!turn) {
    return [];
  }
  const expiresAtSec = Math.floor((clock.getTimeMs() + CREDENTIAL_LIFETIME_MS) / SECOND_MS);
  const username = `${expiresAtSec}:${callId}`;
  const credential = createHmac('sha1', turn.secret).update(username).digest('base64');
  return [{ urls: turn.urls, username, credential }];
}
