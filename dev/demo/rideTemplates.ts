import type { RideType } from '@cycling/core/rides/streams';

export type Effort = readonly [durationMin: number, ftpFraction: number];

export interface RideTemplate {
  readonly type: RideType;
  /** Null gives the default title. */
  readonly titles: readonly (string | null)[];
  readonly startHour: number;
  readonly efforts: readonly Effort[];
}

function createIntervalRide(
  title: string,
  count: number,
  work: Effort,
  restMin: number,
): RideTemplate {
  const repeats = Array.from({ length: count }, (): Effort[] => [work, [restMin, 0.52]]).flat();
  return {
    type: 'indoor',
    titles: [title],
    startHour: 18,
    efforts: [[12, 0.6], ...repeats, [6, 0.48]],
  };
}

function createOutdoorRide(
  titles: RideTemplate['titles'],
  startHour: number,
  ...efforts: Effort[]
): RideTemplate {
  return { type: 'outdoor', titles, startHour, efforts };
}

const RECOVERY = createOutdoorRide(['Coffee ride', 'Easy legs', null], 12, [40, 0.5]);
const ENDURANCE = createOutdoorRide(['River loop', 'The long way home', null], 17, [75, 0.66]);
const TEMPO = createOutdoorRide(
  ['Valley tempo', 'Ridge road'],
  17,
  [20, 0.62],
  [30, 0.85],
  [15, 0.58],
);
const CLUB = createOutdoorRide(
  ['Club run', 'Saturday bunch'],
  9,
  [35, 0.66],
  [8, 1.02],
  [30, 0.72],
  [3, 1.2],
  [25, 0.68],
  [0.25, 2.9],
  [15, 0.55],
);
const LONG = createOutdoorRide(
  ['Two lakes', 'Over the pass', 'Sunday long ride'],
  8,
  [70, 0.65],
  [25, 0.86],
  [65, 0.62],
);
const VO2_MAX = createIntervalRide('5 × 4 min VO2 max', 5, [4, 1.12], 4);
const THRESHOLD = createIntervalRide('2 × 20 min threshold', 2, [20, 0.98], 6);
const SWEET_SPOT = createIntervalRide('3 × 12 min sweet spot', 3, [12, 0.89], 5);
const SPIN: RideTemplate = { ...createIntervalRide('Studio 45', 4, [4, 1], 3), type: 'spin' };

/** From Monday. A day of higher `priority` is skipped less often. */
export const WEEKLY_SCHEDULE: readonly { priority: number; templates: readonly RideTemplate[] }[] =
  [
    { priority: 0, templates: [RECOVERY] },
    { priority: 0.7, templates: [VO2_MAX, THRESHOLD] },
    { priority: 0.45, templates: [ENDURANCE, ENDURANCE, SPIN] },
    { priority: 0.55, templates: [SWEET_SPOT, TEMPO] },
    { priority: 0.1, templates: [RECOVERY] },
    { priority: 0.7, templates: [CLUB] },
    { priority: 0.8, templates: [LONG] },
  ];
