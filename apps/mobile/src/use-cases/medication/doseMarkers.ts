import { buildTimeline, formatSegment } from '@cycling/core/medication/timeline';
import { toEpochDay } from '@cycling/core/time/localDate';
import { getToday, type RiderContext } from '../riderContext';
import { loadVisibleMedications } from './visibility';

interface DoseMarker {
  readonly axis: 'x';
  /** An epoch day. */
  readonly value: number;
  readonly label: string;
}

/** Every start, dose change, pause and stop so far, as chart markers: one a day, ascending. */
export async function loadDoseMarkers(context: RiderContext): Promise<DoseMarker[]> {
  const today = getToday(context);
  // In order of start, so that on the day of a switch the new dose replaces "Stopped".
  const segments = (await loadVisibleMedications(context)).reverse().flatMap(buildTimeline);
  return [...new Map(segments.map((segment) => [segment.fromDate, formatSegment(segment)]))]
    .filter(([fromDate]) => fromDate <= today)
    .map(([fromDate, label]): DoseMarker => ({ axis: 'x', value: toEpochDay(fromDate), label }))
    .sort((first, second) => first.value - second.value);
}
