import {
  createHealthSample,
  type HealthSample,
  type HealthSampleType,
  SLEEP_STAGES,
  WORKOUT_ACTIVITIES,
} from '@cycling/core/recovery/healthSample';
import { subtractIntervals, type TimeInterval } from '@cycling/core/time/intervals';
import {
  ExerciseSegmentType,
  ExerciseType,
  type Metadata,
  type RecordResult,
  type RecordType,
  SleepStageType,
} from 'react-native-health-connect';
import { OWN_RECORD_PREFIX } from '../../services/health';

/** Health Connect identifies a source by its package only. Others are shown by that. */
const APP_NAMES: Partial<Record<string, string>> = {
  'com.myfitnesspal.android': 'MyFitnessPal',
  'com.cronometer.android.gold': 'Cronometer',
  'com.fitbit.FitbitMobile': 'Fitbit',
  'com.garmin.android.apps.connectmobile': 'Garmin Connect',
  'com.google.android.apps.fitness': 'Google Fit',
  'com.ouraring.oura': 'Oura',
  'com.sec.android.app.shealth': 'Samsung Health',
  'com.whoop.android': 'WHOOP',
  'fi.polar.polarflow': 'Polar Flow',
};

const STAGES_BY_CODE: Partial<Record<number, number>> = {
  [SleepStageType.UNKNOWN]: SLEEP_STAGES.inBed,
  [SleepStageType.SLEEPING]: SLEEP_STAGES.asleep,
  [SleepStageType.LIGHT]: SLEEP_STAGES.light,
  [SleepStageType.DEEP]: SLEEP_STAGES.deep,
  [SleepStageType.REM]: SLEEP_STAGES.rem,
};

const ACTIVITIES_BY_CODE: Partial<Record<number, number>> = {
  [ExerciseType.BIKING]: WORKOUT_ACTIVITIES.outdoorRide,
  [ExerciseType.BIKING_STATIONARY]: WORKOUT_ACTIVITIES.indoorRide,
};

type RecordTime = { time: string } | { startTime: string; endTime: string };
type RecordPart = TimeInterval & { readonly value: number };

/** The native side sends the zone offsets of every record, although the library's types omit some. */
type AnyRecord = { metadata?: Metadata } & Partial<
  Record<'zoneOffset' | 'startZoneOffset', { totalSeconds: number } | null>
>;

interface RecordReader {
  readonly recordType: RecordType;
  readonly listParts: (record: AnyRecord) => RecordPart[];
}

function createPart(recordTime: RecordTime, value: number): RecordPart {
  const [start, end] =
    'time' in recordTime
      ? [recordTime.time, recordTime.time]
      : [recordTime.startTime, recordTime.endTime];
  return { startAtMs: Date.parse(start), endAtMs: Date.parse(end), value };
}

function defineReader<Type extends RecordType>(
  recordType: Type,
  listParts: (record: RecordResult<Type>) => RecordPart[],
): RecordReader {
  return { recordType, listParts: listParts as RecordReader['listParts'] };
}

/** The library reports an absent nutrient as 0. */
function listNutrientParts(record: RecordTime, amount: number | undefined): RecordPart[] {
  return amount ? [createPart(record, amount)] : [];
}

export const RECORD_READERS: Partial<Record<HealthSampleType, RecordReader>> = {
  sleep: defineReader('SleepSession', (session) =>
    session.stages?.some(({ stage }) => stage !== SleepStageType.UNKNOWN)
      ? session.stages.map((part) =>
          createPart(part, STAGES_BY_CODE[part.stage] ?? SLEEP_STAGES.awake),
        )
      : [createPart(session, SLEEP_STAGES.asleep)],
  ),
  workout: defineReader('ExerciseSession', (session) => {
    const sessionPart = createPart(
      session,
      ACTIVITIES_BY_CODE[session.exerciseType] ?? WORKOUT_ACTIVITIES.other,
    );
    const pauses = (session.segments ?? [])
      .filter(({ segmentType }) => segmentType === ExerciseSegmentType.PAUSE)
      .map((segment) => createPart(segment, 0));
    return subtractIntervals(sessionPart, pauses).map((interval) => ({
      ...sessionPart,
      ...interval,
    }));
  }),
  hrvRmssd: defineReader('HeartRateVariabilityRmssd', (record) => [
    createPart(record, record.heartRateVariabilityMillis),
  ]),
  restingHr: defineReader('RestingHeartRate', (record) => [
    createPart(record, record.beatsPerMinute),
  ]),
  heartRate: defineReader('HeartRate', ({ samples }) =>
    samples.map((sample) => createPart(sample, sample.beatsPerMinute)),
  ),
  respiratoryRate: defineReader('RespiratoryRate', (record) => [createPart(record, record.rate)]),
  oxygenSaturation: defineReader('OxygenSaturation', (record) => [
    createPart(record, record.percentage),
  ]),
  wristTemperatureDelta: defineReader('SkinTemperature', ({ deltas }) =>
    deltas.map((sample) => createPart(sample, sample.delta.inCelsius)),
  ),
  weight: defineReader('Weight', (record) => [createPart(record, record.weight.inKilograms)]),
  dietaryEnergy: defineReader('Nutrition', (meal) =>
    listNutrientParts(meal, meal.energy?.inKilocalories),
  ),
  dietaryProtein: defineReader('Nutrition', (meal) =>
    listNutrientParts(meal, meal.protein?.inGrams),
  ),
  power: defineReader('Power', ({ samples }) =>
    samples.map((sample) => createPart(sample, sample.power.inWatts)),
  ),
  distance: defineReader('Distance', (record) => [createPart(record, record.distance.inMeters)]),
};

/** Empty for a record that the app wrote. */
export function convertRecord(type: HealthSampleType, record: AnyRecord): HealthSample[] {
  const { id = '', dataOrigin = '', clientRecordId } = record.metadata ?? {};
  if (clientRecordId?.startsWith(OWN_RECORD_PREFIX)) return [];
  const offsetSec = (record.zoneOffset ?? record.startZoneOffset)?.totalSeconds;
  const fields = {
    id,
    source: APP_NAMES[dataOrigin] ?? dataOrigin,
    utcOffsetMin: offsetSec === undefined ? null : offsetSec / 60,
  };
  return RECORD_READERS[type]!.listParts(record).map((part) =>
    createHealthSample(type, { ...fields, ...part }),
  );
}
