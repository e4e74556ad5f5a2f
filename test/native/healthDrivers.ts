import {
  createHealthSample,
  SLEEP_STAGES,
  WORKOUT_ACTIVITIES,
} from '@cycling/core/recovery/healthSample';
import { createHealthConnectSource } from '@cycling/mobile/src/adapters/health/healthConnect';
import { createHealthKitSource } from '@cycling/mobile/src/adapters/health/healthKit';
import { healthConnectStore } from '../fakes/healthConnectLibrary';
import { healthKitStore } from '../fakes/healthKitLibrary';
import { createFakeHealthSource } from '../fakes/healthSource';

export const DATE = '2026-06-14';
/** Times are minutes from midnight of DATE in Berlin. */
export const toMs = (minute) => Date.parse(`${DATE}T00:00+02:00`) + Math.round(minute * 60_000);
const toDate = (minute) => new Date(toMs(minute));
export const toIso = (minute) => toDate(minute).toISOString();

/** Each driver adds the same samples to one kind of store, in the format of that store. */
export function createFakeDriver() {
  const source = createFakeHealthSource();
  const addParts = (type, id, parts) =>
    source.addSamples(
      parts.map(([value, start, end]) =>
        createHealthSample(type, {
          id,
          value,
          startAtMs: toMs(start),
          endAtMs: toMs(end),
          source: 'Oura',
          utcOffsetMin: null,
        }),
      ),
    );
  return {
    source,
    hrvType: 'hrvSdnn',
    temperatureType: 'wristTemperature',
    addQuantity: (type, value, minute, id) => addParts(type, id, [[value, minute, minute]]),
    addSleep: (stages) =>
      addParts(
        'sleep',
        'night',
        stages.map(([stage, ...times]) => [SLEEP_STAGES[stage], ...times]),
      ),
    addWorkout: (activity, [start, pause, resume, end]) =>
      addParts('workout', activity, [
        [WORKOUT_ACTIVITIES[activity], start, pause],
        [WORKOUT_ACTIVITIES[activity], resume, end],
      ]),
    deleteRecord: source.deleteRecord,
    listWrittenKcal: () => source.writtenRides.getSnapshot().map(({ energyKcal }) => energyKcal),
  };
}

export function createHealthKitDriver() {
  healthKitStore.reset();
  const quantityTypes = {
    hrvSdnn: ['HeartRateVariabilitySDNN', 'ms'],
    restingHr: ['RestingHeartRate', 'count/min'],
    heartRate: ['HeartRate', 'count/min'],
    respiratoryRate: ['RespiratoryRate', 'count/min'],
    oxygenSaturation: ['OxygenSaturation', '%', 0.01],
    wristTemperature: ['AppleSleepingWristTemperature', 'degC'],
    weight: ['BodyMass', 'kg'],
    dietaryEnergy: ['DietaryEnergyConsumed', 'kcal'],
    dietaryProtein: ['DietaryProtein', 'g'],
    ftp: ['CyclingFunctionalThresholdPower', 'W'],
    power: ['CyclingPower', 'W'],
    distance: ['DistanceCycling', 'm'],
  };
  const sleepCodes = { inBed: 0, asleep: 1, awake: 2, light: 3, deep: 4, rem: 5 };
  const addSample = (identifier, uuid, start, end, fields) =>
    healthKitStore.addSample({
      identifier,
      uuid,
      startDate: toDate(start),
      endDate: toDate(end),
      ...fields,
    });
  return {
    source: createHealthKitSource(),
    hrvType: 'hrvSdnn',
    temperatureType: 'wristTemperature',
    addSample,
    addQuantity(type, value, minute, id) {
      const [name, unit, scale = 1] = quantityTypes[type];
      addSample(`HKQuantityTypeIdentifier${name}`, id, minute, minute, {
        unit,
        quantity: value * scale,
      });
    },
    addSleep(stages) {
      for (const [stage, start, end] of stages)
        addSample('HKCategoryTypeIdentifierSleepAnalysis', stage, start, end, {
          value: sleepCodes[stage],
        });
    },
    addWorkout: (activity, [start, pause, resume, end]) =>
      addSample('HKWorkoutTypeIdentifier', activity, start, end, {
        workoutActivityType: activity === 'other' ? 37 : 13,
        metadata: { HKIndoorWorkout: activity === 'indoorRide' },
        events: [
          { type: 1, startDate: toDate(pause) },
          { type: 2, startDate: toDate(resume) },
        ],
      }),
    deleteRecord: (_, id) => healthKitStore.deleteSample(id),
    listWrittenKcal: () =>
      healthKitStore.log
        .filter(
          ({ identifier, unit }) => identifier.endsWith('ActiveEnergyBurned') && unit === 'kcal',
        )
        .map(({ quantity }) => quantity),
  };
}

export function createHealthConnectDriver() {
  healthConnectStore.reset();
  const createInterval = (start, end) => ({ startTime: toIso(start), endTime: toIso(end) });
  const createFields = (value, time, interval) => ({
    hrvRmssd: ['HeartRateVariabilityRmssd', { time, heartRateVariabilityMillis: value }],
    restingHr: ['RestingHeartRate', { time, beatsPerMinute: value }],
    heartRate: ['HeartRate', { ...interval, samples: [{ time, beatsPerMinute: value }] }],
    respiratoryRate: ['RespiratoryRate', { time, rate: value }],
    oxygenSaturation: ['OxygenSaturation', { time, percentage: value }],
    wristTemperatureDelta: [
      'SkinTemperature',
      { ...interval, deltas: [{ time, delta: { inCelsius: value } }] },
    ],
    weight: ['Weight', { time, weight: { inKilograms: value, inGrams: 1000 * value } }],
    dietaryEnergy: [
      'Nutrition',
      {
        ...interval,
        energy: { inKilocalories: value, inCalories: 1000 * value },
        protein: { inGrams: 0 },
      },
    ],
    dietaryProtein: [
      'Nutrition',
      { ...interval, energy: { inKilocalories: 0 }, protein: { inGrams: value } },
    ],
    power: ['Power', { ...interval, samples: [{ time, power: { inWatts: value } }] }],
    distance: ['Distance', { ...interval, distance: { inMeters: value } }],
  });
  const sleepCodes = { inBed: 0, awake: 1, asleep: 2, light: 4, deep: 5, rem: 6 };
  const addRecord = (id, recordType, fields) =>
    healthConnectStore.addRecord({
      recordType,
      metadata: { id, dataOrigin: 'com.ouraring.oura', clientRecordId: null },
      zoneOffset: null,
      ...fields,
    });
  return {
    source: createHealthConnectSource(),
    hrvType: 'hrvRmssd',
    temperatureType: 'wristTemperatureDelta',
    addRecord,
    addQuantity: (type, value, minute, id) =>
      addRecord(
        id,
        ...createFields(value, toIso(minute), createInterval(minute, minute + 0.1))[type],
      ),
    addSleep: (stages) =>
      addRecord('night', 'SleepSession', {
        ...createInterval(stages[0][1], stages.at(-1)[2]),
        stages: stages.map(([stage, start, end]) => ({
          ...createInterval(start, end),
          stage: sleepCodes[stage],
        })),
      }),
    addWorkout: (activity, [start, pause, resume, end]) =>
      addRecord(activity, 'ExerciseSession', {
        ...createInterval(start, end),
        exerciseType: { outdoorRide: 8, indoorRide: 9, other: 56 }[activity],
        segments: [{ ...createInterval(pause, resume), segmentType: 39 }],
      }),
    deleteRecord: (_, id) => healthConnectStore.deleteRecord(id),
    listWrittenKcal: () =>
      healthConnectStore.records
        .filter(
          ({ recordType, energy }) =>
            recordType === 'ActiveCaloriesBurned' && energy.unit === 'kilocalories',
        )
        .map(({ energy }) => energy.value),
  };
}
