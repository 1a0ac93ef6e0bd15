import { MINUTE_MS } from '../../../../contracts/durations';
import { AppError } from '../../../../contracts/errors';
import { formatWallClock, type WallClock } from '../../../../contracts/wallClock';
import type { ActionHandler } from '../../actions/actionHandler';
import { listInstants } from '../../timeZone';
import { changeBooking } from './changeBooking';

/** Returns the first instant of `start` that is not before the current minute. */
function resolveStart(start: WallClock, timeZone: string, nowMs: number): number {
  const instantsMs = listInstants(start, timeZone);
  const startMs = instantsMs.find(instantMs => instantMs + MINUTE_MS > nowMs);
  if (startMs === undefined) {
    throw new AppError({
      code: instantsMs.length === 0 ? 'booking_time_skipped' : 'booking_in_past',
    });
  }
  return startMs;
}

export const saveBooking: ActionHandler<'saveBooking'> = async (
  { bookingId, version, ...editedFields },
  context,
) => {
  const fields = { ...editedFields, state: 'confirmed' as const };
  await changeBooking(context, {
    bookingId,
    version,
    updatedBy: context.user.id,
    fields,
    buildContent(current, { timeZone }) {
      if (current?.state === 'cancelled') {
        throw new AppError({ code: 'booking_cancelled' });
      }
      const startAt =
        current && formatWallClock(current) === formatWallClock(fields)
          ? current.startAt
          : resolveStart(fields, timeZone, context.clock.getTimeMs());
      return { ...fields, startAt };
    },
  });
};
