import { calculateHaversineM, isPlausibleStep } from '../rides/geo';
import type { RecordedSample } from './sample';

/** A receiver's first fixes can be a stale or network position that claims to be accurate. */
const MAX_OUTLIER_SAMPLE_COUNT = 60;

/** `from` is the first sample that holds its fix, which was measured up to 1 s into that sample. */
function isPositionJump(from: RecordedSample, to: RecordedSample): boolean {
  const stepM = calculateHaversineM(
    from.latitudeDeg!,
    from.longitudeDeg!,
    to.latitudeDeg!,
    to.longitudeDeg!,
  );
  return !isPlausibleStep(stepM, (to.atMs - from.atMs) / 1000 + 1);
}

function findTrackStartIndex(samples: readonly RecordedSample[]): number {
  const firstIndex = samples.findIndex(({ latitudeDeg }) => latitudeDeg !== null);
  if (firstIndex < 0) return 0;
  const endIndex = Math.min(samples.length, firstIndex + MAX_OUTLIER_SAMPLE_COUNT + 1);
  let anchor = samples[firstIndex]!;
  let startIndex = 0;
  for (let index = firstIndex + 1; index < endIndex; index++) {
    const sample = samples[index]!;
    const isHeld =
      sample.latitudeDeg === anchor.latitudeDeg && sample.longitudeDeg === anchor.longitudeDeg;
    if (sample.latitudeDeg === null || isHeld) continue;
    if (isPositionJump(anchor, sample)) startIndex = index;
    anchor = sample;
  }
  return startIndex;
}

/** Removes the positions before a jump in the first minute of the track. Only later fixes reveal them as wrong. */
export function removeStartOutliers(samples: readonly RecordedSample[]): readonly RecordedSample[] {
  const startIndex = findTrackStartIndex(samples);
  return samples.map((sample, index) =>
    index < startIndex
      ? { ...sample, latitudeDeg: null, longitudeDeg: null, altitudeM: null }
      : sample,
  );
}
