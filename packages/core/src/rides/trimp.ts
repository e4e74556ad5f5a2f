import { clamp } from '../limits';
import { getEffectiveLthr, type HrThresholds, type Sex } from '../rider/thresholds';
import { SECONDS_PER_HOUR } from '../time/localDate';

type TrimpThresholds = HrThresholds & { readonly sex: Sex };

const TRIMP_COEFFICIENT = 0.64;
const TRIMP_EXPONENTS: Record<Sex, number> = {
  male: 1.92,
  female: 1.67,
  unspecified: (1.92 + 1.67) / 2,
};

/** Banister's TRIMP of `durationSec` at a constant `hr`. */
function calculateSteadyTrimp(
  hr: number,
  durationSec: number,
  thresholds: TrimpThresholds,
): number {
  const { restingHr, maxHr, sex } = thresholds;
  const reserveFraction = clamp((hr - restingHr) / Math.max(1, maxHr - restingHr), 0, 1);
  const weight = TRIMP_COEFFICIENT * Math.exp(TRIMP_EXPONENTS[sex] * reserveFraction);
  return (durationSec / 60) * reserveFraction * weight;
}

/** Sums per second, because the mean heart rate undercounts intervals. */
export function calculateTrimp(heartRates: Float64Array, thresholds: TrimpThresholds): number {
  const secondsByHr = new Uint32Array(256);
  for (let index = 0; index < heartRates.length; index++) {
    const hr = heartRates[index]!;
    if (hr > 0) secondsByHr[Math.round(hr)]!++;
  }
  return secondsByHr.reduce(
    (trimp, durationSec, hr) =>
      durationSec === 0 ? trimp : trimp + calculateSteadyTrimp(hr, durationSec, thresholds),
    0,
  );
}

/** Converts TRIMP to the scale of TSS, on which one hour at LTHR is 100. */
export function scaleTrimp(trimp: number, thresholds: TrimpThresholds): number {
  const thresholdHourTrimp = calculateSteadyTrimp(
    getEffectiveLthr(thresholds),
    SECONDS_PER_HOUR,
    thresholds,
  );
  return thresholdHourTrimp > 0 ? (100 * trimp) / thresholdHourTrimp : 0;
}
