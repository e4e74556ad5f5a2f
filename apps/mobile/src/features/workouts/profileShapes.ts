import { sumBy } from '@cycling/core/collections';
import type { RiderThresholds } from '@cycling/core/rider/thresholds';
import { getPowerZoneIndex, POWER_ZONE_UPPER_PERCENTS } from '@cycling/core/rider/zones';
import { applyNominalFtp } from '@cycling/core/workouts/estimate';
import { resolveTarget } from '@cycling/core/workouts/targets';
import type { StepTarget, WorkoutStep } from '@cycling/core/workouts/workout';
import { ZONE_STYLES } from '../../ui/zones';

/** In SVG units: x is in seconds, and y is minus the percent of FTP. */
interface ProfileShapes {
  readonly durationSec: number;
  readonly topPercent: number;
  /** The colour is null for free steps. */
  readonly pathsByColor: ReadonlyMap<string | null, string>;
}

const FREE_STEP_PERCENT = 65;
const MIN_BAR_PERCENT = 5;
/** One scale up to here, so that an easy workout looks lower than a hard one. */
const MIN_TOP_PERCENT = 125;
const GAP_FRACTION_OF_WORKOUT = 0.004;
const MAX_GAP_FRACTION_OF_STEP = 0.15;

export function getTargetColor(target: StepTarget, thresholds: RiderThresholds): string | null {
  const resolvedTarget = resolveTarget(target, 0.5, applyNominalFtp(thresholds));
  return resolvedTarget && ZONE_STYLES[resolvedTarget.kind][resolvedTarget.zoneIndex!]!.color;
}

/** A heart rate zone is drawn as high as the power zone of the same number. */
function getBarPercent(target: StepTarget, fraction: number, thresholds: RiderThresholds): number {
  if (target.type === 'free') return FREE_STEP_PERCENT;
  if (target.type === 'pctFtp') return fraction === 0 ? target.start : target.end;
  const nominalThresholds = applyNominalFtp(thresholds);
  const powerTarget: StepTarget =
    target.type === 'hrZone' ? { ...target, type: 'powerZone' } : target;
  return (
    (100 * resolveTarget(powerTarget, fraction, nominalThresholds)!.value) / nominalThresholds.ftpW
  );
}

export function createProfileShapes(
  steps: readonly WorkoutStep[],
  thresholds: RiderThresholds,
): ProfileShapes {
  const totalSec = sumBy(steps, ({ durationSec }) => durationSec);
  const pathsByColor = new Map<string | null, string>();
  let topPercent = MIN_TOP_PERCENT;
  let startSec = 0;
  for (const { durationSec, target } of steps) {
    const startPercent = getBarPercent(target, 0, thresholds);
    const changePercent = getBarPercent(target, 1, thresholds) - startPercent;
    const gapSec = Math.min(
      totalSec * GAP_FRACTION_OF_WORKOUT,
      durationSec * MAX_GAP_FRACTION_OF_STEP,
    );
    const getX = (fraction: number): string =>
      (startSec + (durationSec - gapSec) * fraction).toFixed(1);
    const getPercent = (fraction: number): number => startPercent + changePercent * fraction;
    const getY = (fraction: number): string =>
      (-Math.max(MIN_BAR_PERCENT, getPercent(fraction))).toFixed(1);
    const zoneCrossings = POWER_ZONE_UPPER_PERCENTS.map(
      (percent) => (percent - startPercent) / changePercent,
    )
      .filter((fraction) => fraction > 0 && fraction < 1)
      .sort((first, second) => first - second);
    [...zoneCrossings, 1].forEach((to, index) => {
      const from = zoneCrossings[index - 1] ?? 0;
      const color =
        'start' in target
          ? ZONE_STYLES.power[getPowerZoneIndex(getPercent((from + to) / 2), 100)]!.color
          : getTargetColor(target, thresholds);
      const bar = `M${getX(from)} 0V${getY(from)}L${getX(to)} ${getY(to)}V0Z`;
      pathsByColor.set(color, (pathsByColor.get(color) ?? '') + bar);
    });
    topPercent = Math.max(topPercent, startPercent, getPercent(1));
    startSec += durationSec;
  }
  return { durationSec: totalSec, topPercent, pathsByColor };
}
