import type { RiderThresholds } from '../rider/thresholds';
import { calculateNormalizedPower, calculateTss, createPowerSeries } from '../rides/power';
import { calculateTrimp, scaleTrimp } from '../rides/trimp';
import { getStepFraction, resolveTarget } from './targets';
import { calculateDurationSec, expandSteps, hasTargetType, type WorkoutBlock } from './workout';

/** Zones and TSS of relative targets are the same at any FTP. */
const NOMINAL_FTP_W = 200;
const FREE_STEP_TARGET = { type: 'powerZone', zoneIndex: 1 } as const;

export function applyNominalFtp(thresholds: RiderThresholds): RiderThresholds & { ftpW: number } {
  return { ...thresholds, ftpW: thresholds.ftpW ?? NOMINAL_FTP_W };
}

/** The load of a ride that follows `blocks` exactly. Null for targets in watts without an FTP. */
export function estimateTss(
  blocks: readonly WorkoutBlock[],
  riderThresholds: RiderThresholds,
): number | null {
  if (riderThresholds.ftpW === null && hasTargetType(blocks, 'watts')) return null;
  const thresholds = applyNominalFtp(riderThresholds);
  const power = new Float64Array(calculateDurationSec(blocks)).fill(NaN);
  const series = { power, hr: power.slice() };
  let sampleIndex = 0;
  for (const step of expandSteps(blocks)) {
    const target = step.target.type === 'free' ? FREE_STEP_TARGET : step.target;
    const start = resolveTarget(target, 0, thresholds)!;
    const change = resolveTarget(target, 1, thresholds)!.value - start.value;
    const values = series[start.kind].fill(
      start.value,
      sampleIndex,
      sampleIndex + step.durationSec,
    );
    for (let second = 0; change !== 0 && second < step.durationSec; second++)
      values[sampleIndex + second]! += change * getStepFraction(step, second);
    sampleIndex += step.durationSec;
  }
  const powerSeries = createPowerSeries(power);
  const npW = calculateNormalizedPower(powerSeries) ?? 0;
  return (
    calculateTss(powerSeries.sampleIndexes.length, npW, thresholds.ftpW) +
    scaleTrimp(calculateTrimp(series.hr, thresholds), thresholds)
  );
}
