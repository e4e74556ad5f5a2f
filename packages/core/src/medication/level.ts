import { MS_PER_HOUR } from '../time/localDate';
import type { Dose } from './medication';

type TimedDose = Pick<Dose, 'atMs' | 'doseMg' | 'status'>;

export interface LevelPoint {
  readonly atMs: number;
  readonly levelMg: number;
}

/** Under 0.01 % of a dose remains after this many half-lives, so a reader may leave it out. */
export const NEGLIGIBLE_HALF_LIFE_COUNT = 14;
const CURVE_STEP_COUNT = 84;

function calculateRemainingFraction(elapsedMs: number, halfLifeH: number): number {
  return 0.5 ** (elapsedMs / MS_PER_HOUR / halfLifeH);
}

/** `doses` belong to one medication. Skipped doses and those after `atMs` count as nothing. */
export function calculateLevelMg(
  doses: readonly TimedDose[],
  halfLifeH: number,
  atMs: number,
): number {
  let levelMg = 0;
  for (const dose of doses) {
    if (dose.status === 'skipped' || dose.atMs > atMs) continue;
    levelMg += dose.doseMg * calculateRemainingFraction(atMs - dose.atMs, halfLifeH);
  }
  return levelMg;
}

export interface SteadyState {
  readonly troughMg: number;
  readonly peakMg: number;
}

export function calculateSteadyState(
  doseMg: number,
  intervalDays: number,
  halfLifeH: number,
): SteadyState {
  const peakMg =
    doseMg / (1 - calculateRemainingFraction(intervalDays * 24 * MS_PER_HOUR, halfLifeH));
  return { troughMg: peakMg - doseMg, peakMg };
}

/** Evenly spaced points, plus one on each side of every dose so that its rise is vertical. */
export function calculateLevelCurve(
  doses: readonly TimedDose[],
  halfLifeH: number,
  fromMs: number,
  toMs: number,
): LevelPoint[] {
  const stepMs = (toMs - fromMs) / CURVE_STEP_COUNT;
  return [
    ...Array.from({ length: CURVE_STEP_COUNT + 1 }, (_, index) =>
      Math.round(fromMs + index * stepMs),
    ),
    ...doses.flatMap(({ atMs }) => (atMs > fromMs && atMs <= toMs ? [atMs - 1, atMs] : [])),
  ]
    .sort((first, second) => first - second)
    .map((atMs) => ({ atMs, levelMg: calculateLevelMg(doses, halfLifeH, atMs) }));
}
