import { clamp, MAX_HR_RANGE } from '../limits';
import type { LocalDate } from '../time/localDate';

export type Sex = 'female' | 'male' | 'unspecified';
export type HrZoneMethod = 'max' | 'reserve' | 'lthr';

export const THRESHOLD_KINDS = ['ftpW', 'maxHr', 'restingHr', 'lthr'] as const;
export type ThresholdKind = (typeof THRESHOLD_KINDS)[number];

export interface ThresholdEntry {
  readonly kind: ThresholdKind;
  readonly effectiveDate: LocalDate;
  readonly value: number;
  readonly source: 'manual' | 'health' | 'ride';
}

export interface HrThresholds {
  readonly maxHr: number;
  readonly restingHr: number;
  readonly lthr: number | null;
}

/** Every value about the rider that the metrics of one ride depend on. */
export interface RiderThresholds extends HrThresholds {
  readonly ftpW: number | null;
  readonly sex: Sex;
  readonly hrZoneMethod: HrZoneMethod;
}

export interface ThresholdHistory {
  readonly birthYear: number;
  readonly sex: Sex;
  readonly hrZoneMethod: HrZoneMethod;
  /** In ascending order of `effectiveDate`. */
  readonly entries: readonly ThresholdEntry[];
}

export const DEFAULT_RESTING_HR = 60;

/** Tanaka's formula: 208 − 0.7 × age. */
export function estimateMaxHr(birthYear: number, localDate: LocalDate): number {
  const ageYears = Number(localDate.slice(0, 4)) - birthYear;
  return clamp(Math.round(208 - 0.7 * ageYears), MAX_HR_RANGE.min, MAX_HR_RANGE.max);
}

/** `lthr`, or 85 % of the heart rate reserve where it is null. */
export function getEffectiveLthr({ lthr, restingHr, maxHr }: HrThresholds): number {
  return lthr ?? restingHr + (85 * (maxHr - restingHr)) / 100;
}

/** The entry of `kind` in effect on `localDate`, else the earliest one. */
function findThresholdEntry(
  entries: readonly ThresholdEntry[],
  kind: ThresholdKind,
  localDate: LocalDate,
): ThresholdEntry | null {
  let match: ThresholdEntry | null = null;
  for (const entry of entries) {
    if (entry.kind === kind && (match === null || entry.effectiveDate <= localDate)) match = entry;
  }
  return match;
}

export function resolveThresholds(
  history: ThresholdHistory,
  localDate: LocalDate,
): RiderThresholds {
  const getValue = (kind: ThresholdKind): number | null =>
    findThresholdEntry(history.entries, kind, localDate)?.value ?? null;
  return {
    ftpW: getValue('ftpW'),
    maxHr: getValue('maxHr') ?? estimateMaxHr(history.birthYear, localDate),
    restingHr: getValue('restingHr') ?? DEFAULT_RESTING_HR,
    lthr: getValue('lthr'),
    sex: history.sex,
    hrZoneMethod: history.hrZoneMethod,
  };
}

export function areHrThresholdsOrdered({ restingHr, lthr, maxHr }: HrThresholds): boolean {
  return lthr === null ? restingHr < maxHr : restingHr < lthr && lthr < maxHr;
}
