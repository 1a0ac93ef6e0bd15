import { AppError } from '../../../contracts/errors';
import type { ActionContext } from '../actions/actionHandler';
import type { BusinessContext } from '../dependencies';
import type { StoredCall } from './collections';

/** A call is over at `expiresAt`, even if the job that ends it has not run yet. */
export function isCallOpen({ clock }: BusinessContext, call: StoredCall): boolean {
  return call.endedAt === null && clock.getTimeMs() < call.expiresAt.toMillis();
}

export function isAnswerer({ user }: ActionContext, call: StoredCall, peerId: string): boolean {
  return call.answeredBy === user.id && call.peerId === peerId;
}

/** Throws unless the caller answered the call from the phone `peerId` and the call is open. */
export function assertCanSignal(context: ActionContext, call: StoredCall, peerId: string): void {
  if (!isAnswerer(context, call, peerId)) {
    throw new AppError({ code: 'forbidden' });
  }
  if (!isCallOpen(context, call)) {
    throw new AppError({ code: 'call_ended' });
  }
}
