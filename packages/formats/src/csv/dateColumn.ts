import {
  createInstant,
  createInstantInZone,
  type Instant,
  resolveWallClockTime,
  type TimeZone,
} from '@cycling/core/time/instant';
import {
  fromEpochDay,
  type LocalDate,
  MS_PER_DAY,
  MS_PER_MINUTE,
  SECONDS_PER_DAY,
  SECONDS_PER_HOUR,
  toEpochDay,
} from '@cycling/core/time/localDate';

import { findMonthNumber } from './monthNames';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** A date as written. `secondOfDay` and `utcOffsetMin` are null where the text gives none. */
export interface ParsedDateTime {
  readonly localDate: LocalDate;
  readonly secondOfDay: number | null;
  readonly utcOffsetMin: number | null;
}

export type DateColumn =
  | { readonly status: 'parsed'; readonly values: (ParsedDateTime | null)[] }
  /** Ask the rider what `exampleText` means, then parse again with a `DateOrder`. */
  | {
      readonly status: 'ambiguous';
      readonly exampleText: string;
      readonly exampleDates: Record<DateOrder, LocalDate>;
    };

const MAX_DATE_LENGTH = 80;
/** Spreadsheets count days from 1899-12-30. Five digits cover 1927 to 2173. */
const SERIAL_OF_UNIX_EPOCH = 25_569;
const SERIAL_PATTERN = /^\d{5}([.,]\d+)?$/;
const TIME_PATTERN =
  /(?:t|\s)(\d{1,2}):(\d{2})(?::(\d{2})(?:[.,]\d+)?)? ?(?:([ap])\.? ?m\.?)? ?(z|utc|gmt)? ?(?:([+-])(\d{1,2}):?(\d{2})?)?$/;

function createLocalDate(yearText: string, month: number, day: number): LocalDate | null {
  const century = yearText.length !== 2 ? 0 : Number(yearText) < 70 ? 2000 : 1900;
  const year = century + Number(yearText);
  const date = new Date(Date.UTC(year, month - 1, day));
  const isValid =
    year >= 1900 && year < 2200 && date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return isValid ? fromEpochDay(date.getTime() / MS_PER_DAY) : null;
}

function parseDate(dateText: string, dateOrder: DateOrder): LocalDate | null {
  const text = dateText.replace(/^(\d{4})(\d{2})(\d{2})$/, '$1-$2-$3');
  const [first, second, third, ...extraNumbers] = text.match(/\d+/g) ?? [];
  if (!first || !second || extraNumbers.length > 0 || text.includes(':')) return null;
  const isYearFirst = first.length === 4;
  if (!third) {
    // The last match, because a weekday such as the French "mar." precedes the month.
    const month = (text.match(/[a-zà-ÿ]+/g) ?? []).map(findMonthNumber).filter(Boolean).pop();
    if (!month) return null;
    return createLocalDate(
      isYearFirst ? first : second,
      month,
      Number(isYearFirst ? second : first),
    );
  }
  if (isYearFirst) return createLocalDate(first, Number(second), Number(third));
  return dateOrder === 'dayFirst'
    ? createLocalDate(third, Number(second), Number(first))
    : createLocalDate(third, Number(first), Number(second));
}

function parseSerial(text: string): ParsedDateTime {
  const serial = Number(text.replace(',', '.'));
  const totalSec = Math.round(serial * SECONDS_PER_DAY);
  return {
    localDate: fromEpochDay(Math.floor(totalSec / SECONDS_PER_DAY) - SERIAL_OF_UNIX_EPOCH),
    secondOfDay: Number.isInteger(serial) ? null : totalSec % SECONDS_PER_DAY,
    utcOffsetMin: null,
  };
}

function parseDateTime(cell: string, dateOrder: DateOrder): ParsedDateTime | null {
  if (cell.length > MAX_DATE_LENGTH) return null;
  const text = cell.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
  if (SERIAL_PATTERN.test(text)) return parseSerial(text);
  const time = TIME_PATTERN.exec(text);
  const localDate = parseDate(text.slice(0, time?.index), dateOrder);
  if (!localDate) return null;
  if (!time) return { localDate, secondOfDay: null, utcOffsetMin: null };

  const [, hours, minutes, seconds = 0, meridiem, utcName, sign, offsetHours, offsetMinutes = 0] =
    time;
  if (Number(hours) > (meridiem ? 12 : 23) || Number(minutes) > 59 || Number(seconds) > 59)
    return null;
  const hour = meridiem ? (Number(hours) % 12) + (meridiem === 'p' ? 12 : 0) : Number(hours);
  const offsetMin = (sign === '-' ? -1 : 1) * (Number(offsetHours) * 60 + Number(offsetMinutes));
  return {
    localDate,
    secondOfDay: hour * SECONDS_PER_HOUR + Number(minutes) * 60 + Number(seconds),
    utcOffsetMin: sign ? offsetMin : utcName ? 0 : null,
  };
}

/**
 * Parses dates, with or without a time: ISO 8601, numeric in any order, with a month name, or as
 * spreadsheet serial numbers. Other text gives null. Without `dateOrder`, a value such as
 * 31/01/2024 decides the order for the whole column.
 */
export function parseDateColumn(texts: readonly string[], dateOrder?: DateOrder): DateColumn {
  const distinctTexts = [...new Set(texts)];
  const parseAll = (order: DateOrder): (ParsedDateTime | null)[] => {
    const valuesByText = new Map(distinctTexts.map((text) => [text, parseDateTime(text, order)]));
    return texts.map((text) => valuesByText.get(text) ?? null);
  };
  if (dateOrder) return { status: 'parsed', values: parseAll(dateOrder) };

  const dayFirst = parseAll('dayFirst');
  const monthFirst = parseAll('monthFirst');
  const needsDayFirst = dayFirst.some((value, index) => value && !monthFirst[index]);
  const needsMonthFirst = monthFirst.some((value, index) => value && !dayFirst[index]);
  if (needsDayFirst !== needsMonthFirst) {
    return { status: 'parsed', values: needsDayFirst ? dayFirst : monthFirst };
  }
  for (const [index, value] of dayFirst.entries()) {
    const alternative = monthFirst[index];
    if (value && alternative && value.localDate !== alternative.localDate) {
      const exampleDates = { dayFirst: value.localDate, monthFirst: alternative.localDate };
      return { status: 'ambiguous', exampleText: texts[index]!, exampleDates };
    }
  }
  return { status: 'parsed', values: dayFirst.map((value, index) => value ?? monthFirst[index]!) };
}

/**
 * A time without an offset is a wall-clock time in `timeZone`, and a date alone is its noon.
 * A UTC time says nothing of the rider's place, so it takes the offset and date of `timeZone`.
 */
export function resolveDateTime(value: ParsedDateTime, timeZone: TimeZone): Instant {
  const { localDate, utcOffsetMin } = value;
  const secondOfDay = value.secondOfDay ?? SECONDS_PER_DAY / 2;
  if (utcOffsetMin === null) {
    const minuteOfDay = Math.floor(secondOfDay / 60);
    const instant = resolveWallClockTime({ localDate, minuteOfDay }, timeZone);
    return { ...instant, atMs: instant.atMs + (secondOfDay % 60) * 1000 };
  }
  const atMs =
    toEpochDay(localDate) * MS_PER_DAY + secondOfDay * 1000 - utcOffsetMin * MS_PER_MINUTE;
  return utcOffsetMin === 0
    ? createInstantInZone(atMs, timeZone)
    : createInstant(atMs, utcOffsetMin);
}
