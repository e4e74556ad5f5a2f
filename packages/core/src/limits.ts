/** Inclusive bounds of a value that the rider enters. */
export interface ValueRange {
  readonly min: number;
  readonly max: number;
}

export const WEIGHT_RANGE_KG: ValueRange = { min: 30, max: 300 };
export const FTP_RANGE_W: ValueRange = { min: 50, max: 600 };
export const MAX_HR_RANGE: ValueRange = { min: 100, max: 230 };
export const RESTING_HR_RANGE: ValueRange = { min: 25, max: 120 };

/** Import limits. Each is checked before the memory is allocated. */
export const MAX_FILE_BYTES = 100_000_000;
export const MAX_RIDE_SAMPLE_COUNT = 500_000;
export const MAX_ARCHIVE_ENTRY_COUNT = 20_000;
export const MAX_WORKOUT_STEP_COUNT = 2_000;

export function isInRange(value: number, range: ValueRange): boolean {
  return value >= range.min && value <= range.max;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}
