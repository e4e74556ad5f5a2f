import {
  createHealthSample,
  type HealthSample,
  type HealthSampleType,
  SLEEP_STAGES,
  WORKOUT_ACTIVITIES,
} from '@cycling/core/recovery/healthSample';
import { subtractIntervals, type TimeInterval } from '@cycling/core/time/intervals';
import { tzOffset } from '@date-fns/tz';
import {
  type BaseSample,
  CategoryValueSleepAnalysis,
  type DateFilter,
  queryCategorySamplesWithAnchor,
  queryQuantitySamplesWithAnchor,
  queryWorkoutSamplesWithAnchor,
  WorkoutActivityType,
  WorkoutEventType,
  type WorkoutSample,
} from '@kingstinct/react-native-healthkit';
import { HEALTH_PAGE_SIZE, type HealthChangePage, OWN_RECORD_PREFIX } from '../../services/health';

/** The identifier of each type, and the HealthKit unit in which a quantity is requested. */
export const HEALTH_KIT_TYPES = {
  sleep: ['HKCategoryTypeIdentifierSleepAnalysis'],
  workout: ['HKWorkoutTypeIdentifier'],
  hrvSdnn: ['HKQuantityTypeIdentifierHeartRateVariabilitySDNN', 'ms'],
  hrvRmssd: ['HKQuantityTypeIdentifierHeartRateVariabilityRMSSD', 'ms'],
  restingHr: ['HKQuantityTypeIdentifierRestingHeartRate', 'count/min'],
  heartRate: ['HKQuantityTypeIdentifierHeartRate', 'count/min'],
  respiratoryRate: ['HKQuantityTypeIdentifierRespiratoryRate', 'count/min'],
  oxygenSaturation: ['HKQuantityTypeIdentifierOxygenSaturation', '%'],
  wristTemperature: ['HKQuantityTypeIdentifierAppleSleepingWristTemperature', 'degC'],
  weight: ['HKQuantityTypeIdentifierBodyMass', 'kg'],
  dietaryEnergy: ['HKQuantityTypeIdentifierDietaryEnergyConsumed', 'kcal'],
  dietaryProtein: ['HKQuantityTypeIdentifierDietaryProtein', 'g'],
  ftp: ['HKQuantityTypeIdentifierCyclingFunctionalThresholdPower', 'W'],
  power: ['HKQuantityTypeIdentifierCyclingPower', 'W'],
  distance: ['HKQuantityTypeIdentifierDistanceCycling', 'm'],
} as const;

export type HealthKitType = keyof typeof HEALTH_KIT_TYPES;

const STAGES_BY_CODE: Partial<Record<number, number>> = {
  [CategoryValueSleepAnalysis.awake]: SLEEP_STAGES.awake,
  [CategoryValueSleepAnalysis.asleepUnspecified]: SLEEP_STAGES.asleep,
  [CategoryValueSleepAnalysis.asleepCore]: SLEEP_STAGES.light,
  [CategoryValueSleepAnalysis.asleepDeep]: SLEEP_STAGES.deep,
  [CategoryValueSleepAnalysis.asleepREM]: SLEEP_STAGES.rem,
};

const PAUSE_EVENTS = [WorkoutEventType.pause, WorkoutEventType.motionPaused];
const RESUME_EVENTS = [WorkoutEventType.resume, WorkoutEventType.motionResumed];

/** Empty for a sample that the app wrote. */
function convertSample(type: HealthSampleType, sample: BaseSample, value: number): HealthSample[] {
  const { uuid, startDate, endDate, metadata, sourceRevision } = sample;
  if (String(metadata.HKExternalUUID).startsWith(OWN_RECORD_PREFIX)) return [];
  const utcOffsetMin = metadata.HKTimeZone ? tzOffset(String(metadata.HKTimeZone), startDate) : NaN;
  return [
    createHealthSample(type, {
      id: uuid,
      value,
      startAtMs: startDate.getTime(),
      endAtMs: endDate.getTime(),
      source: sourceRevision.source.name,
      utcOffsetMin: Number.isNaN(utcOffsetMin) ? null : utcOffsetMin,
    }),
  ];
}

function listPauses({ events = [], endDate }: WorkoutSample): TimeInterval[] {
  return events.flatMap(({ type, startDate }, index) => {
    if (!PAUSE_EVENTS.includes(type)) return [];
    const resumeEvent = events.slice(index).find((event) => RESUME_EVENTS.includes(event.type));
    return {
      startAtMs: startDate.getTime(),
      endAtMs: (resumeEvent?.startDate ?? endDate).getTime(),
    };
  });
}

function convertWorkout(workout: WorkoutSample): HealthSample[] {
  const rideActivity = workout.metadata.HKIndoorWorkout ? 'indoorRide' : 'outdoorRide';
  const isRide = workout.workoutActivityType === WorkoutActivityType.cycling;
  const activity = WORKOUT_ACTIVITIES[isRide ? rideActivity : 'other'];
  return convertSample('workout', workout, activity).flatMap((sample) =>
    subtractIntervals(sample, listPauses(workout)).map((interval) => ({
      ...sample,
      ...interval,
      totalDistanceM: workout.totalDistance?.quantity,
    })),
  );
}

/** One page of an anchored query. HealthKit has no other kind of paging. */
export async function queryAnchoredPage(
  type: HealthKitType,
  date: DateFilter,
  anchor: string | null,
): Promise<HealthChangePage> {
  const options = { filter: { date }, limit: HEALTH_PAGE_SIZE, anchor: anchor ?? undefined };

  function createPage<Item>(
    items: readonly Item[],
    response: { deletedSamples: readonly { uuid: string }[]; newAnchor: string },
    convertItem: (item: Item) => HealthSample[],
  ): HealthChangePage {
    return {
      samples: items.flatMap(convertItem),
      deletedIds: response.deletedSamples.map(({ uuid }) => uuid),
      nextToken: response.newAnchor,
      hasMore: items.length + response.deletedSamples.length >= HEALTH_PAGE_SIZE,
    };
  }

  if (type === 'workout') {
    const response = await queryWorkoutSamplesWithAnchor(options);
    return createPage(response.workouts, response, (workout) => convertWorkout(workout.toJSON()));
  }
  if (type === 'sleep') {
    const response = await queryCategorySamplesWithAnchor(HEALTH_KIT_TYPES.sleep[0], options);
    return createPage(response.samples, response, (sample) =>
      convertSample(type, sample, STAGES_BY_CODE[sample.value] ?? SLEEP_STAGES.inBed),
    );
  }
  const [identifier, unit] = HEALTH_KIT_TYPES[type];
  const response = await queryQuantitySamplesWithAnchor(identifier, { ...options, unit });
  // HealthKit's percent unit runs from 0 to 1.
  const scale = unit === '%' ? 100 : 1;
  return createPage(response.samples, response, (sample) =>
    convertSample(type, sample, sample.quantity * scale),
  );
}
