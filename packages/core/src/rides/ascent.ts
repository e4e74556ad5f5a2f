import { isContinuous } from './segments';

const REVERSAL_THRESHOLD_M = 4;

export interface AscentState {
  readonly ascentM: number;
  readonly isClimbing: boolean;
  /** The peak of the current climb, or the trough of the current descent. */
  readonly extremeAltitudeM: number | null;
}

export const INITIAL_ASCENT_STATE: AscentState = {
  ascentM: 0,
  isClimbing: false,
  extremeAltitudeM: null,
};

/** Sums trough-to-peak gains. A change of direction counts once it reaches 4 m. */
export function addAltitude(state: AscentState, altitudeM: number): AscentState {
  const { ascentM, isClimbing, extremeAltitudeM } = state;
  if (extremeAltitudeM === null) return { ascentM, isClimbing: false, extremeAltitudeM: altitudeM };
  const gainM = altitudeM - extremeAltitudeM;
  if (isClimbing ? gainM > 0 : gainM >= REVERSAL_THRESHOLD_M) {
    return { ascentM: ascentM + gainM, isClimbing: true, extremeAltitudeM: altitudeM };
  }
  if (isClimbing ? gainM <= -REVERSAL_THRESHOLD_M : gainM < 0) {
    return { ascentM, isClimbing: false, extremeAltitudeM: altitudeM };
  }
  return state;
}

/** Excludes `changeM`, the altitude gained or lost during a pause, such as on a ski lift. */
export function skipAltitudeChange(state: AscentState, changeM: number): AscentState {
  return state.extremeAltitudeM === null
    ? state
    : { ...state, extremeAltitudeM: state.extremeAltitudeM + changeM };
}

export function calculateAscentM(altitudesM: Float64Array, offsetsSec: Uint32Array): number {
  let state = INITIAL_ASCENT_STATE;
  let previousIndex = -1;
  for (let index = 0; index < altitudesM.length; index++) {
    const altitudeM = altitudesM[index]!;
    if (Number.isNaN(altitudeM)) continue;
    const followsPause = previousIndex >= 0 && !isContinuous(offsetsSec, previousIndex, index);
    if (followsPause) state = skipAltitudeChange(state, altitudeM - altitudesM[previousIndex]!);
    state = addAltitude(state, altitudeM);
    previousIndex = index;
  }
  return state.ascentM;
}
