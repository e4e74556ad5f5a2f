export const EFFORTS = ['rest', 'easy', 'moderate', 'hard'] as const;
export type Effort = (typeof EFFORTS)[number];

/** The lowest values that allow an easy, a moderate and a hard ride. */
const READINESS_BOUNDS = [45, 62, 78];
const TSB_BOUNDS = [-30, -20, -10];
const MIN_COMPLETED_LOAD = 40;
const COMPLETED_SHARE_OF_CTL = 0.75;

export interface SuggestionInput {
  /** Null without a score, and for a free rider. */
  readonly readiness: number | null;
  /** At the end of yesterday. Null before the first ride. */
  readonly tsb: number | null;
  readonly ctl: number | null;
  readonly todayLoad: number;
}

export interface Suggestion {
  readonly effort: Effort;
  /** The input that decided the effort. */
  readonly cause: 'readiness' | 'form' | 'completed';
}

/** Compares the rounded value, which is the one that the rider sees. */
function getEffortIndex(value: number, bounds: readonly number[]): number {
  return bounds.filter((bound) => Math.round(value) >= bound).length;
}

function getReadinessEffort(readiness: number): Effort {
  return EFFORTS[getEffortIndex(readiness, READINESS_BOUNDS)]!;
}

export function getFormEffort(tsb: number): Effort {
  return EFFORTS[getEffortIndex(tsb, TSB_BOUNDS)]!;
}

/** Readiness decides, but may exceed what form alone allows by one step only. */
export function suggestEffort({ readiness, tsb, ctl, todayLoad }: SuggestionInput): Suggestion {
  if (todayLoad >= Math.max(MIN_COMPLETED_LOAD, COMPLETED_SHARE_OF_CTL * (ctl ?? 0)))
    return { effort: 'rest', cause: 'completed' };
  if (readiness === null) return { effort: getFormEffort(tsb ?? 0), cause: 'form' };
  const maxIndex = getEffortIndex(tsb ?? 0, TSB_BOUNDS) + 1;
  return getEffortIndex(readiness, READINESS_BOUNDS) > maxIndex
    ? { effort: EFFORTS[maxIndex]!, cause: 'form' }
    : { effort: getReadinessEffort(readiness), cause: 'readiness' };
}
