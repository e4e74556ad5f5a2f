import { sumValues } from '../collections';
import { clamp, type ValueRange } from '../limits';
import { calculateBaseline } from './baseline';
import type { DailyMetrics } from './dailyMetrics';

export const REQUIRED_NIGHT_COUNT = 7;
export const REQUIRED_STRESS_DAY_COUNT = 7;
export const SLEEP_TARGET_MIN = 480;
const PENALTY_TSB = -20;
export const LOAD_PER_WORKING_SET = 2;
const MAX_FORM_PENALTY = 20;
const INPUT_WEIGHTS = { hrvMs: 0.4, restingHr: 0.3, sleepMin: 0.3 } as const;

export type RecoveryInput = keyof typeof INPUT_WEIGHTS;
const INPUTS = Object.keys(INPUT_WEIGHTS) as RecoveryInput[];

export interface RecoveryComponent {
  readonly input: RecoveryInput;
  readonly value: number | null;
  readonly normalRange: ValueRange | null;
  /** From 0 to 100. Null without a value or without a baseline. */
  readonly score: number | null;
  /** The share of the recovery score, after reweighting. */
  readonly weight: number;
}

export interface Recovery {
  /** Null with under seven nights, or with two inputs missing. */
  readonly score: number | null;
  readonly components: readonly RecoveryComponent[];
  /** Among the day itself and its baseline days. */
  readonly nightCount: number;
}

function scoreInput(
  input: RecoveryInput,
  day: DailyMetrics,
  previousDays: readonly DailyMetrics[],
): Omit<RecoveryComponent, 'weight'> {
  const value = day[input];
  const { normalRange = null, zScore = null } = calculateBaseline(input, day, previousDays) ?? {};
  const component = { input, value, normalRange };
  if (input === 'sleepMin')
    return { ...component, score: value && 100 * Math.min(1, value / SLEEP_TARGET_MIN) };
  const pointsPerDeviation = input === 'hrvMs' ? 25 : -25;
  return {
    ...component,
    score: zScore === null ? null : clamp(75 + pointsPerDeviation * zScore, 0, 100),
  };
}

/** `previousDays` are the 30 before `day`, ascending. */
export function calculateRecovery(
  day: DailyMetrics,
  previousDays: readonly DailyMetrics[],
): Recovery {
  const nightCount = [...previousDays, day].filter((candidate) =>
    INPUTS.some((input) => candidate[input] !== null),
  ).length;
  const inputs = INPUTS.map((input) => scoreInput(input, day, previousDays));
  const scoredInputs = inputs.filter(({ score }) => score !== null);
  const totalWeight = sumValues(scoredInputs.map(({ input }) => INPUT_WEIGHTS[input]));
  const components = inputs.map((component) => ({
    ...component,
    weight: component.score === null ? 0 : INPUT_WEIGHTS[component.input] / totalWeight,
  }));
  const hasScore = nightCount >= REQUIRED_NIGHT_COUNT && scoredInputs.length >= 2;
  return {
    score: hasScore
      ? sumValues(components.map(({ score, weight }) => (score ?? 0) * weight))
      : null,
    components,
    nightCount,
  };
}

export function calculateFormPenalty(previousTsb: number | null): number {
  return clamp(PENALTY_TSB - (previousTsb ?? 0), 0, MAX_FORM_PENALTY);
}

export function calculateReadiness(
  recovery: number | null,
  previousTsb: number | null,
): number | null {
  return recovery === null ? null : Math.max(0, recovery - calculateFormPenalty(previousTsb));
}

export function calculateStrain(rideLoad: number, workingSetCount: number): number {
  return 100 * (1 - Math.exp(-(rideLoad + LOAD_PER_WORKING_SET * workingSetCount) / 100));
}

/** The percentile of the day's awake heart rate among `previousDays`. An equal value counts half. */
export function calculateStress(
  { awakeHr }: DailyMetrics,
  previousDays: readonly DailyMetrics[],
): number | null {
  const previousRates = previousDays.flatMap((day) => day.awakeHr ?? []);
  if (awakeHr === null || previousRates.length < REQUIRED_STRESS_DAY_COUNT) return null;
  const rank = sumValues(previousRates.map((rate) => (Math.sign(awakeHr - rate) + 1) / 2));
  return (100 * rank) / previousRates.length;
}
