import type { Business } from '../../../contracts/account/models';
import { DAY_MS } from '../../../contracts/durations';
import { createMoneyFormatter, type MoneyFormatter } from '../../../contracts/money';
import { fromQuantityMilli } from '../../../contracts/quantity';
import type { WallClock } from '../../../contracts/wallClock';

export type Formatter = ReturnType<typeof createFormatter>;

const TIME_OPTIONS: Intl.DateTimeFormatOptions = { hour: 'numeric', minute: '2-digit' };

/** Constructing an Intl formatter takes milliseconds on a phone, so each is made once. */
const dateFormats = new Map<string, Intl.DateTimeFormat>();
const numberFormats = new Map<string, Intl.NumberFormat>();
const moneyFormatters = new Map<string, MoneyFormatter>();

function getOrCreate<Value>(cache: Map<string, Value>, key: string, create: () => Value): Value {
  const value = cache.get(key) ?? create();
  cache.set(key, value);
  return value;
}

function formatWithIntl(
  timeMs: number,
  locale: string,
  options: Intl.DateTimeFormatOptions,
): string {
  const key = locale + JSON.stringify(options);
  return getOrCreate(dateFormats, key, () => new Intl.DateTimeFormat(locale, options)).format(
    timeMs,
  );
}

/** Formats times in the business's time zone, and times and money in its locale. */
export function createFormatter(
  {
    locale,
    timeZone,
    currency: businessCurrency,
  }: Pick<Business, 'locale' | 'timeZone' | 'currency'>,
  getNowMs: () => number,
) {
  const formatDate = (timeMs: number, options: Intl.DateTimeFormatOptions) =>
    formatWithIntl(timeMs, locale, { timeZone, ...options });
  const formatTime = (timeMs: number) => formatDate(timeMs, TIME_OPTIONS);

  /** Returns the business day of `timeMs` as YYYY-MM-DD. */
  function getDate(timeMs: number): string {
    const options = { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' } as const;
    const [month, day, year] = formatWithIntl(timeMs, 'en-US', options).split('/');
    return `${year}-${month}-${day}`;
  }

  function getWallClock(timeMs: number): WallClock {
    // Without hourCycle, iOS can apply the user's 12-hour setting.
    const options = { timeZone, hour: '2-digit', minute: '2-digit', hourCycle: 'h23' } as const;
    const time = formatWithIntl(timeMs, 'en-GB', options);
    return { date: getDate(timeMs), time };
  }

  function getAgeInDays(timeMs: number): number {
    return (Date.parse(getDate(getNowMs())) - Date.parse(getDate(timeMs))) / DAY_MS;
  }

  function getYearOption(timeMs: number): Intl.DateTimeFormatOptions {
    return Math.abs(getAgeInDays(timeMs)) > 300 ? { year: 'numeric' } : {};
  }

  /** Returns "Today", "Yesterday" or "Monday 11 January". */
  function formatDay(timeMs: number): string {
    const relativeName = ['Today', 'Yesterday'][getAgeInDays(timeMs)];
    return (
      relativeName ??
      formatDate(timeMs, {
        weekday: 'long',
        day: 'numeric',
        month: 'long',
        ...getYearOption(timeMs),
      })
    );
  }

  /** Returns "9:37", "Yesterday", "Mon" or "6 Jan", for the corner of a list row. */
  function formatRecentTime(timeMs: number): string {
    const ageInDays = getAgeInDays(timeMs);
    if (ageInDays <= 1) {
      return ageInDays === 1 ? 'Yesterday' : formatTime(timeMs);
    }
    return formatDate(
      timeMs,
      ageInDays < 7
        ? { weekday: 'short' }
        : { day: 'numeric', month: 'short', ...getYearOption(timeMs) },
    );
  }

  /** Returns "9:32" for today, and otherwise "6 Jan, 9:32". */
  function formatDateTime(timeMs: number): string {
    const time = formatTime(timeMs);
    return getAgeInDays(timeMs) === 0
      ? time
      : `${formatDate(timeMs, { day: 'numeric', month: 'short' })}, ${time}`;
  }

  /** Formats a YYYY-MM-DD date, which has no time zone. */
  function formatCalendarDate(date: string, options: Intl.DateTimeFormatOptions): string {
    return formatDate(Date.parse(date), { ...options, timeZone: 'UTC' });
  }

  /** Formats an HH:mm wall-clock time, which has no time zone. */
  function formatClockTime(time: string, options = TIME_OPTIONS): string {
    return formatDate(Date.parse(`1970-01-01T${time}:00Z`), { ...options, timeZone: 'UTC' });
  }

  function formatQuantity(quantityMilli: number): string {
    const format = getOrCreate(
      numberFormats,
      locale,
      () => new Intl.NumberFormat(locale, { maximumFractionDigits: 3 }),
    );
    return format.format(fromQuantityMilli(quantityMilli)).replace('-', '−');
  }

  function formatMoney(amountMinor: number, currency = businessCurrency): string {
    const format = getOrCreate(moneyFormatters, locale + currency, () =>
      createMoneyFormatter(locale, currency),
    );
    return format(amountMinor).replace('-', '−');
  }

  return {
    formatCalendarDate,
    formatClockTime,
    formatDate,
    formatDateTime,
    formatDay,
    formatMoney,
    formatQuantity,
    formatRecentTime,
    formatTime,
    getDate,
    getWallClock,
  };
}
