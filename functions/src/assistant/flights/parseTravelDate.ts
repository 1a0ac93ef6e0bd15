import { en, type ParsedResult } from 'chrono-node';
import { addDays } from '../../../../contracts/wallClock';

export interface TravelDate {
  /** YYYY-MM-DD. Null for a period such as "in March", and undefined if the text has no date. */
  date: string | null | undefined;
  hasSecondDate: boolean;
  /** The text with a semicolon in place of each date and time. */
  remainingText: string;
}

/** An airport code beside "to" or "from", which must not be read as a date even if it is SAT or JAN. */
const CODE_PATTERN = /(?<=\b(?:to|from) )[A-Z]{3}\b|\b[A-Z]{3}(?= to )/g;
/** A day with no month after it. "31st February" must not be read as the 31st of another month. */
const ORDINAL_PATTERN = /\b([12]?\d|3[01])(?:st|nd|rd|th)\b(?! (?:of )?(?:feb|apr|jun|sep|nov))/i;
const MAX_DAYS_UNTIL_ORDINAL = 62;

function isMonthFirst(locale: string): boolean {
  return new Intl.DateTimeFormat(locale).formatToParts(0)[0]?.type === 'month';
}

function isSingleDay({ start, text }: ParsedResult): boolean {
  const isPeriod = /^(?:next|this) week\b/i.test(text);
  return !isPeriod && (start.isCertain('day') || start.isCertain('weekday'));
}

function formatStartDate({ start }: ParsedResult): string {
  const formatUnit = (unit: 'year' | 'month' | 'day', digitCount: number) =>
    String(start.get(unit)).padStart(digitCount, '0');
  return `${formatUnit('year', 4)}-${formatUnit('month', 2)}-${formatUnit('day', 2)}`;
}

/** Returns the next date, from `today` on, that matches "the 15th". chrono needs a month for that. */
function findOrdinalDate(text: string, today: string): string | undefined {
  const dayOfMonth = ORDINAL_PATTERN.exec(text)?.[1]?.padStart(2, '0');
  return Array.from({ length: MAX_DAYS_UNTIL_ORDINAL }, (_, index) => addDays(today, index)).find(
    date => date.slice(8) === dayOfMonth,
  );
}

/** Reads the departure date relative to `today`. A date without a year is the next such date. */
export function parseTravelDate(text: string, today: string, locale: string): TravelDate {
  // `today` is already a date in the business's time zone, so chrono needs no zone of its own.
  const results = (isMonthFirst(locale) ? en.casual : en.GB).parse(
    text.replace(CODE_PATTERN, 'XXX'),
    { instant: new Date(`${today}T00:00:00Z`), timezone: 0 },
    { forwardDate: true },
  );
  const remainingText = results.reduceRight(
    (rest, { index, text: match }) =>
      `${rest.slice(0, index)} ; ${rest.slice(index + match.length)}`,
    text,
  );

  const [departure, secondDay] = results.filter(isSingleDay);
  const hasPeriod = results.some(result => !isSingleDay(result) && !result.start.isCertain('hour'));
  const ordinalDate = hasPeriod ? undefined : findOrdinalDate(remainingText, today);
  const date = departure?.start.isCertain('day')
    ? formatStartDate(departure)
    : (ordinalDate ?? (departure && formatStartDate(departure)));
  return {
    date: date ?? (hasPeriod ? null : undefined),
    hasSecondDate: Boolean(departure?.end ?? secondDay),
    remainingText: remainingText.replace(ORDINAL_PATTERN, ' ; '),
  };
}
