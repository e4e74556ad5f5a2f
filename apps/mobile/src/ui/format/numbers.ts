/** A formatted number and its unit. Spread it into a `Stat`, or join it with `formatQuantity`. */
export interface Quantity {
  readonly value: string;
  readonly unit: string;
}

export type OptionalNumber = number | null | undefined;

export const MISSING_VALUE = '–';

function isPresent(value: OptionalNumber): value is number {
  return Number.isFinite(value);
}

/** Groups digits with a narrow space from 10,000, since riders may read a comma as a decimal separator. */
export function formatNumber(value: OptionalNumber, fractionDigits = 0): string {
  if (!isPresent(value)) return MISSING_VALUE;
  const digits = Math.abs(value).toFixed(fractionDigits);
  const sign = value < 0 && Number(digits) > 0 ? '−' : '';
  return (
    sign + digits.replace(/^\d{5,}/, (integer) => integer.replace(/\B(?=(\d{3})+$)/g, '\u202F'))
  );
}

/** Like `formatNumber`, without trailing zeros: 2.5, 100. */
export function formatTrimmed(value: OptionalNumber, maxFractionDigits: number): string {
  return formatNumber(value, maxFractionDigits).replace(/\.0+$|(\.\d*[1-9])0+$/, '$1');
}

export function formatSigned(value: OptionalNumber, fractionDigits = 0): string {
  const isPositive = isPresent(value) && Number(value.toFixed(fractionDigits)) > 0;
  return (isPositive ? '+' : '') + formatNumber(value, fractionDigits);
}

export function formatPercent(fraction: OptionalNumber, fractionDigits = 0): string {
  return isPresent(fraction) ? `${formatNumber(fraction * 100, fractionDigits)}%` : MISSING_VALUE;
}

export function formatQuantity({ value, unit }: Quantity): string {
  return value === MISSING_VALUE ? value : `${value} ${unit}`;
}

/** "1 ride", "2 rides". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "4:05", "1:04:05". */
export function formatDuration(durationSec: OptionalNumber): string {
  if (!isPresent(durationSec)) return MISSING_VALUE;
  const wholeSec = Math.max(0, Math.round(durationSec));
  const hours = Math.floor(wholeSec / 3600);
  const minutes = Math.floor(wholeSec / 60) % 60;
  return `${hours > 0 ? `${hours}:${padTwoDigits(minutes)}` : minutes}:${padTwoDigits(wholeSec % 60)}`;
}

/** "30 s", "45 min", "2 h", "7 h 20 min". */
export function formatDurationWords(durationSec: OptionalNumber): string {
  if (!isPresent(durationSec)) return MISSING_VALUE;
  if (durationSec > 0 && durationSec < 60) return `${Math.round(durationSec)} s`;
  const wholeMinutes = Math.round(durationSec / 60);
  const hours = Math.floor(wholeMinutes / 60);
  const minutes = wholeMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
