import { en, type ParsedResult } from 'chrono-node';
import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

const FRIDAY = 5;
const DEADLINE_PREFIX = /(?:^| )(?:by|before|on|until|for|no later than)(?: the)? ?$/;
/** A date after one of these describes the task's subject, as in "about Saturday". */
const SUBJECT_PREFIX = /(?:^| )(?:about|from|since|every|of|to|the|last) ?$/;
/** chrono-node reads these as dates, but people who say them mean something else. */
const FALSE_DATE_PATTERN = /\b(?:now|sat|sun|wed|mon|mar|an? (?:day|week|month)$)\b/;
const ORDINAL_PATTERN =
  /\b(?:by|before|on) the ((?:twenty |thirty )?(?:first|second|third|[a-z]+th))$/;
const PERIOD_PATTERN = /\b(?:(?:the )?end of (the|this|next) (week|month)|(this) (week|month))\b/;

export interface DueDate {
  /** YYYY-MM-DD. */
  date: string;
  /** The input text without the date and its preposition. */
  remainingText: string;
}

interface DateMention {
  index: number;
  length: number;
  date: Dayjs;
}

function parseDates(text: string, today: Dayjs): ParsedResult[] {
  const reference = { instant: today.hour(12).toDate(), timezone: 0 };
  return en.casual.parse(text, reference, { forwardDate: true });
}

function toDate({ start }: ParsedResult): Dayjs {
  return dayjs.utc(
    Date.UTC(start.get('year') ?? 0, (start.get('month') ?? 1) - 1, start.get('day') ?? 1),
  );
}

function findCalendarMentions(text: string, today: Dayjs): DateMention[] {
  return parseDates(text, today)
    .filter(
      ({ start, text: dateText }) =>
        (start.isCertain('day') || start.isCertain('weekday')) &&
        (dateText.startsWith('in ') || !FALSE_DATE_PATTERN.test(dateText)),
    )
    .map(result => {
      const date = toDate(result);
      // On a Monday, "by Monday" means the next one.
      const isNextWeek = !result.start.isCertain('day') && date.isSame(today);
      return {
        index: result.index,
        length: result.text.length,
        date: isNextWeek ? date.add(1, 'week') : date,
      };
    });
}

/** A week ends on its Friday, or on Sunday once that Friday has passed. */
function findPeriodMentions(text: string, today: Dayjs): DateMention[] {
  const match = PERIOD_PATTERN.exec(text);
  if (!match) {
    return [];
  }
  const periodCount = match[1] === 'next' ? 1 : 0;
  const sunday = today.day(today.day() === 0 ? 0 : 7).add(periodCount, 'week');
  const friday = sunday.subtract(7 - FRIDAY, 'day');
  const weekEnd = friday.isBefore(today) ? sunday : friday;
  const monthEnd = today.add(periodCount, 'month').endOf('month').startOf('day');
  const date = (match[2] ?? match[4]) === 'week' ? weekEnd : monthEnd;
  return [{ index: match.index, length: match[0].length, date }];
}

/** Resolves "by the fifteenth" to the next such day. */
function findOrdinalMentions(text: string, today: Dayjs): DateMention[] {
  const ordinal = ORDINAL_PATTERN.exec(text)?.[1];
  const date = [today, today.add(1, 'month')]
    .flatMap(month => parseDates(`${ordinal} of ${month.format('MMMM YYYY')}`, today))
    .filter(result => result.start.isCertain('day'))
    .map(toDate)
    .find(candidate => !candidate.isBefore(today));
  return ordinal && date
    ? [{ index: text.length - ordinal.length, length: ordinal.length, date }]
    : [];
}

/**
 * Finds the deadline in a task's lowercase `text`: a date after a preposition, or else one at either
 * end. `meetingDate` is YYYY-MM-DD in the business's time zone.
 */
export function findDueDate(text: string, meetingDate: string): DueDate | undefined {
  const today = dayjs.utc(meetingDate);
  const candidates = [findPeriodMentions, findCalendarMentions, findOrdinalMentions]
    .flatMap(findMentions => findMentions(text, today))
    .filter(({ date }) => !date.isBefore(today))
    .map(({ index, length, date }) => ({
      date,
      before: text.slice(0, index),
      after: text.slice(index + length),
      // chrono-node includes a leading "on" in some matches.
      hasPreposition: DEADLINE_PREFIX.test(text.slice(0, index)) || text.startsWith('on ', index),
    }));
  const deadline =
    candidates.find(({ before }) => /\b(?:by|before)(?: the)? ?$/.test(before)) ??
    candidates.find(({ hasPreposition, after }) => hasPreposition && !/^'?s\b/.test(after)) ??
    candidates.find(({ before, after }) => (!before || !after) && !SUBJECT_PREFIX.test(before));
  if (!deadline) {
    return undefined;
  }
  // "For Friday" and "until Friday" are part of the task's meaning, so they stay in its text.
  const remainingText = /\b(?:for|until)(?: the)? ?$/.test(deadline.before)
    ? text
    : `${deadline.before.replace(DEADLINE_PREFIX, '').trim()} ${deadline.after.trim()}`.trim();
  return { date: deadline.date.format('YYYY-MM-DD'), remainingText };
}
