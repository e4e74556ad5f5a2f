import { clamp } from '@cycling/core/limits';
import { getEffectiveLthr, type HrThresholds } from '@cycling/core/rider/thresholds';
import { createChannels, quantizeChannel } from '@cycling/core/rides/channels';
import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from '@cycling/core/rides/geo';
import { createEmptyStreams } from '@cycling/core/rides/primaryRecording';
import type { RideStreams } from '@cycling/core/rides/streams';
import { calculateSpeedMs } from '../simulator/riderModel';
import { drawBetween, type Random } from './random';
import type { RideTemplate } from './rideTemplates';

type Physiology = HrThresholds & { readonly ftpW: number };
type Channels = RideStreams['channels'];

const HOME = { latitudeDeg: 47.93, longitudeDeg: 11.75, altitudeM: 580 };
const WAYPOINT_COUNT = 90;

/** A closed loop from home, as long as the ride. */
function generatePositions(distanceM: Float64Array, random: Random): Channels {
  const phases = [2, 3, 5, 9].map((harmonic) => ({ harmonic, phase: drawBetween(random, 0, 7) }));
  const startAngle = drawBetween(random, 0, 2 * Math.PI);
  const waypoints = Array.from({ length: WAYPOINT_COUNT }, (_, index) => {
    const angle = startAngle + (2 * Math.PI * index) / WAYPOINT_COUNT;
    const radius = phases.reduce(
      (sum, { harmonic, phase }) => sum + (0.6 * Math.sin(harmonic * angle + phase)) / harmonic,
      drawBetween(random, 1, 1.07),
    );
    return { x: radius * Math.cos(angle), y: radius * Math.sin(angle), pathLength: 0 };
  });
  const home = waypoints[0]!;
  waypoints.push({ ...home });
  waypoints.slice(1).forEach((to, index) => {
    const from = waypoints[index]!;
    to.pathLength = from.pathLength + Math.hypot(to.x - from.x, to.y - from.y);
  });

  const metersPerUnit = (distanceM.at(-1)! + 1) / waypoints.at(-1)!.pathLength;
  const latitudeScale = metersPerUnit / METERS_PER_DEGREE;
  const longitudeScale = latitudeScale / Math.cos(HOME.latitudeDeg * RADIANS_PER_DEGREE);
  const latitudeDeg = new Float64Array(distanceM.length);
  const longitudeDeg = new Float64Array(distanceM.length);
  for (let index = 0, waypointIndex = 1; index < distanceM.length; index++) {
    const pathLength = distanceM[index]! / metersPerUnit;
    while (waypoints[waypointIndex]!.pathLength < pathLength) waypointIndex++;
    const from = waypoints[waypointIndex - 1]!;
    const to = waypoints[waypointIndex]!;
    const fraction = (pathLength - from.pathLength) / (to.pathLength - from.pathLength);
    latitudeDeg[index] =
      HOME.latitudeDeg + (from.y + fraction * (to.y - from.y) - home.y) * latitudeScale;
    longitudeDeg[index] =
      HOME.longitudeDeg + (from.x + fraction * (to.x - from.x) - home.x) * longitudeScale;
  }
  return { latitudeDeg, longitudeDeg };
}

function generateChannels(
  ftpFractions: Float64Array,
  { type }: RideTemplate,
  physiology: Physiology,
  random: Random,
): Channels {
  const { ftpW, restingHr, maxHr } = physiology;
  const hrRange = getEffectiveLthr(physiology) - restingHr;
  const createColumn = (): Float64Array => new Float64Array(ftpFractions.length);
  const [powerW, hr, cadenceRpm] = [createColumn(), createColumn(), createColumn()];
  const [speedMs, distanceM, altitudeM] = [createColumn(), createColumn(), createColumn()];
  const isOutdoor = type === 'outdoor';
  const maxGrade = isOutdoor ? drawBetween(random, 0.015, 0.03) : 0;
  const hillLengthM = drawBetween(random, 1800, 4200);
  const state = {
    surge: 0,
    hr: restingHr + 30,
    speedMs: 4,
    distanceM: 0,
    altitudeM: HOME.altitudeM,
  };
  for (let index = 0; index < ftpFractions.length; index++) {
    const hillAngle = state.distanceM / hillLengthM;
    const grade =
      maxGrade *
      (Math.sin(hillAngle) + 0.6 * Math.sin(2.7 * hillAngle) + 0.3 * Math.sin(0.37 * hillAngle));
    state.surge = 0.96 * state.surge + (isOutdoor ? 0.1 : 0.015) * (random() - 0.5);
    const isCoasting = grade < -0.04 && ftpFractions[index]! < 0.8;
    const effort = isCoasting ? 0 : Math.max(0, ftpFractions[index]! + state.surge + 3 * grade);
    const targetHr = restingHr + hrRange * (0.2 + 0.79 * effort) + index / 1500;
    state.hr += (Math.min(maxHr, targetHr) - state.hr) / 35;
    state.speedMs = clamp(calculateSpeedMs(state.speedMs, effort * ftpW, grade), 2, 17);
    powerW[index] = effort * ftpW * drawBetween(random, 0.96, 1.04);
    cadenceRpm[index] = isCoasting ? 0 : 76 + 15 * effort - 150 * grade + 3 * random();
    hr[index] = state.hr;
    speedMs[index] = state.speedMs;
    distanceM[index] = state.distanceM += state.speedMs;
    altitudeM[index] = state.altitudeM += grade * state.speedMs;
  }
  if (type === 'spin') return { hr };
  const channels = { powerW, hr, cadenceRpm, speedMs, distanceM };
  return isOutdoor ? { ...channels, altitudeM, ...generatePositions(distanceM, random) } : channels;
}

/** Fills columns directly, since a decade of rides has 15 million samples. */
export function generateRideStreams(
  template: RideTemplate,
  startAtMs: number,
  physiology: Physiology,
  random: Random,
): RideStreams {
  const startIndexes = [0];
  for (const [durationMin] of template.efforts) {
    startIndexes.push(startIndexes.at(-1)! + Math.round(durationMin * 60));
  }
  const ftpFractions = new Float64Array(startIndexes.pop()!);
  template.efforts.forEach(([, ftpFraction], index) =>
    ftpFractions.fill(ftpFraction, startIndexes[index]),
  );
  const channels = generateChannels(ftpFractions, template, physiology, random);
  return {
    ...createEmptyStreams(startAtMs, ftpFractions.length),
    channels: createChannels((name) => channels[name] && quantizeChannel(name, channels[name])),
    lapStartIndexes: template.type === 'spin' ? [0] : startIndexes,
  };
}
