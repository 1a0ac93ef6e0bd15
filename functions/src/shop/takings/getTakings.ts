import { addDays } from '../../../../contracts/wallClock';
import { readBusiness } from '../../account/collections';
import type { ActionHandler } from '../../actions/actionHandler';
import { getWallClock } from '../../timeZone';
import { getDailyTotalsRef } from './collections';
import { createEmptyTotals, summarizeDay, sumMinutes } from './dailyTotals';

/** Reads three documents, whatever the number of receipts. */
export const getTakings: ActionHandler<'getTakings'> = async ({ date }, context) => {
  const { currency, timeZone } = await readBusiness(context);
  const readTotals = async (day: string) =>
    (await getDailyTotalsRef(context, day, currency).get()).data() ?? createEmptyTotals();
  const [totals, previousWeekTotals] = await Promise.all([
    readTotals(date),
    readTotals(addDays(date, -7)),
  ]);
  const now = getWallClock(context.clock.getTimeMs(), timeZone);
  return {
    ...summarizeDay(totals),
    currency,
    previousWeekTotalMinor: sumMinutes(
      previousWeekTotals,
      time => date !== now.date || time <= now.time,
    ),
  };
};
