import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from '@cycling/core/rides/geo';

const CENTER = { latitudeDeg: 47.82, longitudeDeg: 11.42 };
const MEAN_RADIUS_M = 3200;
const ANGLE_STEP_RAD = 1e-4;

interface CoursePoint {
  readonly latitudeDeg: number;
  readonly longitudeDeg: number;
  readonly altitudeM: number;
  /** Rise over run. */
  readonly gradient: number;
  readonly metersPerRadian: number;
}

function getCoordinatesM(angleRad: number): [eastM: number, northM: number, altitudeM: number] {
  const getWave = (cycleCount: number, phaseRad: number): number =>
    Math.sin(cycleCount * angleRad + phaseRad);
  const radiusM =
    MEAN_RADIUS_M +
    700 * getWave(2, 1) +
    420 * getWave(5, 0) +
    130 * getWave(17, 2) +
    30 * getWave(61, 0);
  const altitudeM = 680 + 70 * getWave(2, -1) + 24 * getWave(7, 4) + 5 * getWave(23, 0);
  return [radiusM * Math.cos(angleRad), radiusM * Math.sin(angleRad), altitudeM];
}

/** A point of a rolling, winding loop, by its angle around the loop's centre. */
export function getCoursePoint(angleRad: number): CoursePoint {
  const [eastM, northM, altitudeM] = getCoordinatesM(angleRad);
  const [nextEastM, nextNorthM, nextAltitudeM] = getCoordinatesM(angleRad + ANGLE_STEP_RAD);
  const stepM = Math.hypot(nextEastM - eastM, nextNorthM - northM);
  return {
    latitudeDeg: CENTER.latitudeDeg + northM / METERS_PER_DEGREE,
    longitudeDeg:
      CENTER.longitudeDeg +
      eastM / METERS_PER_DEGREE / Math.cos(CENTER.latitudeDeg * RADIANS_PER_DEGREE),
    altitudeM,
    gradient: (nextAltitudeM - altitudeM) / stepM,
    metersPerRadian: stepM / ANGLE_STEP_RAD,
  };
}
