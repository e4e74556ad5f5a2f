import { createSingleBlock, type Workout, type WorkoutBlock, type WorkoutStep } from './workout';

type WorkoutEffort = 'easy' | 'moderate' | 'hard';

export const RAMP_TEST_ID = 'ramp-test';

export function createPowerStep(minutes: number, start: number, end = start): WorkoutStep {
  return { durationSec: Math.round(minutes * 60), target: { type: 'pctFtp', start, end } };
}

function createHrStep(minutes: number, zoneNumber: number): WorkoutStep {
  return { durationSec: minutes * 60, target: { type: 'hrZone', zoneIndex: zoneNumber - 1 } };
}

function repeatSteps(repeatCount: number, ...steps: WorkoutStep[]): WorkoutBlock {
  return { repeatCount, steps };
}

function createBlocks(...parts: (WorkoutStep | WorkoutBlock)[]): WorkoutBlock[] {
  return parts.map((part) => ('steps' in part ? part : createSingleBlock(part)));
}

const WARM_UP = createPowerStep(10, 45, 72);
const COOL_DOWN = createPowerStep(5, 55, 40);
const OPENERS = repeatSteps(2, createPowerStep(0.5, 110), createPowerStep(2, 55));
const THIRTY_THIRTY_SET = repeatSteps(8, createPowerStep(0.5, 130), createPowerStep(0.5, 50));
/** 6 % of FTP more each minute, to 202 %: enough for an FTP that was set a third too low. */
const RAMP_TEST_STEPS = Array.from({ length: 26 }, (_, index) =>
  createPowerStep(1, 52 + 6 * index),
);

export const BUILT_IN_WORKOUTS: readonly Workout[] = [
  {
    id: 'recovery-spin',
    name: 'Recovery spin',
    description: 'Light pedalling for the day after a hard ride. It should feel almost too easy.',
    blocks: createBlocks(
      createPowerStep(5, 40, 50),
      { ...createPowerStep(20, 52), cadenceRpm: 90 },
      createPowerStep(5, 50, 40),
    ),
  },
  {
    id: 'endurance-hour',
    name: 'Endurance hour',
    description: 'Steady aerobic riding at a pace where you can still talk in full sentences.',
    blocks: createBlocks(
      createPowerStep(10, 45, 65),
      repeatSteps(3, createPowerStep(10, 66), createPowerStep(5, 73)),
      COOL_DOWN,
    ),
  },
  {
    id: 'tempo-cadence',
    name: 'Tempo with cadence changes',
    description: 'Three tempo blocks that move from a heavy gear to a quick spin at one power.',
    blocks: createBlocks(
      WARM_UP,
      repeatSteps(
        3,
        { ...createPowerStep(5, 82), cadenceRpm: 70 },
        { ...createPowerStep(5, 82), cadenceRpm: 95 },
        createPowerStep(3, 55),
      ),
      COOL_DOWN,
    ),
  },
  {
    id: 'sweet-spot',
    name: 'Sweet spot 3 × 12',
    description: 'Just below threshold: a lot of fitness for a moderate amount of fatigue.',
    blocks: createBlocks(
      WARM_UP,
      repeatSteps(3, createPowerStep(12, 90), createPowerStep(3, 55)),
      COOL_DOWN,
    ),
  },
  {
    id: 'threshold',
    name: 'Threshold 2 × 20',
    description: 'Two long efforts close to your FTP, for time trials and long climbs.',
    blocks: createBlocks(
      WARM_UP,
      OPENERS,
      repeatSteps(2, createPowerStep(20, 97), createPowerStep(5, 50)),
      COOL_DOWN,
    ),
  },
  {
    id: 'over-unders',
    name: 'Over-unders',
    description: 'Surge above threshold, then recover just below it, as in a breakaway.',
    blocks: createBlocks(
      WARM_UP,
      OPENERS,
      repeatSteps(
        4,
        createPowerStep(2, 90),
        createPowerStep(1, 108),
        createPowerStep(2, 90),
        createPowerStep(1, 108),
        createPowerStep(4, 50),
      ),
      COOL_DOWN,
    ),
  },
  {
    id: 'vo2-max',
    name: 'VO2 max 5 × 4',
    description: 'Five hard efforts that raise your aerobic ceiling. Ride it on fresh legs.',
    blocks: createBlocks(
      WARM_UP,
      OPENERS,
      repeatSteps(5, createPowerStep(4, 112), createPowerStep(4, 50)),
      COOL_DOWN,
    ),
  },
  {
    id: 'hiit',
    name: 'HIIT 30/30',
    description: 'Two sets of 30 seconds very hard and 30 seconds easy. Keep the pedals turning.',
    blocks: createBlocks(
      WARM_UP,
      OPENERS,
      THIRTY_THIRTY_SET,
      createPowerStep(4, 50),
      THIRTY_THIRTY_SET,
      COOL_DOWN,
    ),
  },
  {
    id: 'recovery-hr',
    name: 'Recovery by heart rate',
    description: 'Half an hour in your lowest heart rate zone. It needs no power meter.',
    blocks: createBlocks(createHrStep(30, 1)),
  },
  {
    id: 'endurance-hr',
    name: 'Endurance by heart rate',
    description: 'An aerobic hour with two lifts to tempo. It needs no power meter.',
    blocks: createBlocks(
      createHrStep(5, 1),
      repeatSteps(2, createHrStep(15, 2), createHrStep(5, 3)),
      createHrStep(10, 2),
      createHrStep(5, 1),
    ),
  },
  {
    id: 'threshold-hr',
    name: 'Threshold by heart rate',
    description:
      'Four efforts of six minutes. Heart rate lags, so let it climb into the zone over the first two minutes.',
    blocks: createBlocks(
      createHrStep(10, 2),
      repeatSteps(4, createHrStep(6, 4), createHrStep(4, 2)),
      createHrStep(5, 1),
    ),
  },
  {
    id: RAMP_TEST_ID,
    name: 'Ramp test',
    description:
      'The target rises every minute. Stay seated and ride until you cannot hold it; the test then moves to the cool-down by itself. Your FTP is estimated as 75% of your best minute.',
    blocks: createBlocks(
      {
        ...createPowerStep(5, 46),
        messages: [{ offsetSec: 280, text: 'Stay seated and ride until you cannot go on.' }],
      },
      ...RAMP_TEST_STEPS,
      createPowerStep(5, 40),
    ),
  },
];

const SUGGESTED_WORKOUT_IDS: Record<WorkoutEffort, { power: string; hr: string }> = {
  easy: { power: 'recovery-spin', hr: 'recovery-hr' },
  moderate: { power: 'endurance-hour', hr: 'endurance-hr' },
  hard: { power: 'vo2-max', hr: 'threshold-hr' },
};

export function findBuiltInWorkout(workoutId: string): Workout | undefined {
  return BUILT_IN_WORKOUTS.find(({ id }) => id === workoutId);
}

/** By heart rate where `ftpW` is null. */
export function getSuggestedWorkout(effort: WorkoutEffort, ftpW: number | null): Workout {
  return findBuiltInWorkout(SUGGESTED_WORKOUT_IDS[effort][ftpW === null ? 'hr' : 'power'])!;
}
