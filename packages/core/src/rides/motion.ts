import { createChannels, quantizeChannel } from './channels';
import { calculateHaversineM, isPlausibleStep } from './geo';
import { isContinuous } from './segments';
import type { RideStreams } from './streams';

/** After this many consecutive implausible positions, the new position is accepted. */
const MAX_OUTLIER_COUNT = 3;

/** An odometer that stays below its maximum for this many samples was reset; before, it jitters. */
const ODOMETER_RESET_SEC = 10;

/** Some apps report distance in bursts, so a step may also cover this many earlier seconds. */
const ODOMETER_LAG_SEC = 10;

/** Makes a recorded odometer cumulative from the ride's start, without its resets and jumps. */
export function normalizeDistance(odometerM: Float64Array, offsetsSec: Uint32Array): Float64Array {
  const distancesM = new Float64Array(odometerM.length).fill(NaN);
  let totalM = 0;
  let anchorM = 0;
  let anchorIndex = -1;
  let dropIndex: number | null = null;
  for (let index = 0; index < odometerM.length; index++) {
    const readingM = odometerM[index]!;
    if (Number.isNaN(readingM)) continue;
    dropIndex = readingM < anchorM ? (dropIndex ?? index) : null;
    if (dropIndex !== null && index - dropIndex >= ODOMETER_RESET_SEC) {
      anchorM = odometerM[dropIndex]!;
      anchorIndex = dropIndex;
      dropIndex = null;
    }
    if (readingM > anchorM) {
      const lagSec = isContinuous(offsetsSec, anchorIndex, index) ? ODOMETER_LAG_SEC : 0;
      if (isPlausibleStep(readingM - anchorM, index - anchorIndex + lagSec))
        totalM += readingM - anchorM;
      anchorM = readingM;
      anchorIndex = index;
    }
    distancesM[index] = totalM;
  }
  return quantizeChannel('distanceM', distancesM);
}

function sumPositionSteps(
  latitudesDeg: Float64Array,
  longitudesDeg: Float64Array,
  offsetsSec: Uint32Array,
): Float64Array {
  const distancesM = new Float64Array(offsetsSec.length).fill(NaN);
  let totalM = 0;
  let anchorIndex = -1;
  let outlierCount = 0;
  for (let index = 0; index < offsetsSec.length; index++) {
    const latitudeDeg = latitudesDeg[index]!;
    const longitudeDeg = longitudesDeg[index]!;
    if (Number.isNaN(latitudeDeg)) continue;
    if (!isContinuous(offsetsSec, anchorIndex, index)) {
      anchorIndex = index;
    } else if (
      latitudeDeg !== latitudesDeg[index - 1] ||
      longitudeDeg !== longitudesDeg[index - 1]
    ) {
      const stepM = calculateHaversineM(
        latitudesDeg[anchorIndex]!,
        longitudesDeg[anchorIndex]!,
        latitudeDeg,
        longitudeDeg,
      );
      const isPlausible = isPlausibleStep(stepM, index - anchorIndex);
      if (isPlausible) totalM += stepM;
      if (isPlausible || ++outlierCount >= MAX_OUTLIER_COUNT) {
        anchorIndex = index;
        outlierCount = 0;
      }
    }
    distancesM[index] = totalM;
  }
  return distancesM;
}

function deriveDistance({ channels, offsetsSec }: RideStreams): Float64Array | undefined {
  const { latitudeDeg, longitudeDeg, speedMs } = channels;
  let totalM = 0;
  const distancesM =
    latitudeDeg && longitudeDeg
      ? sumPositionSteps(latitudeDeg, longitudeDeg, offsetsSec)
      : speedMs?.map((stepM) => (Number.isNaN(stepM) ? NaN : (totalM += stepM)));
  return distancesM && quantizeChannel('distanceM', distancesM);
}

/** Spreads each step over the samples that held the previous distance. */
function deriveSpeed(distancesM: Float64Array): Float64Array {
  const speedsMs = distancesM.map((distanceM) => (Number.isNaN(distanceM) ? NaN : 0));
  let anchorIndex = speedsMs.indexOf(0);
  for (let index = anchorIndex + 1; index < distancesM.length; index++) {
    const stepM = distancesM[index]! - distancesM[anchorIndex]!;
    if (!(stepM > 0)) continue;
    speedsMs.fill(stepM / (index - anchorIndex), anchorIndex + 1, index + 1);
    anchorIndex = index;
  }
  return quantizeChannel('speedMs', speedsMs);
}

/** Derives an absent distance channel from positions or speed, and absent speed from distance. */
export function deriveMotionChannels(streams: RideStreams): RideStreams {
  const distanceM = streams.channels.distanceM ?? deriveDistance(streams);
  const speedMs = streams.channels.speedMs ?? (distanceM && deriveSpeed(distanceM));
  const channels = { ...streams.channels, distanceM, speedMs };
  return { ...streams, channels: createChannels((channel) => channels[channel]) };
}
