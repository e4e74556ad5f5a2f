import { groupBy } from '@cycling/core/collections';
import type { HealthSampleType } from '@cycling/core/recovery/healthSample';
import { summarizeDays } from '@cycling/core/recovery/summarizeDays';
import type { TimeInterval } from '@cycling/core/time/intervals';
import { fromEpochDay, MS_PER_DAY } from '@cycling/core/time/localDate';
import {
  deleteHealthDays,
  findHealthDay,
  type HealthDay,
  listMeasurements,
  saveHealthDays,
} from '../../storage/recovery/healthDayRepository';
import { replaceDaySummaries } from '../../storage/recovery/dailyMetricsRepository';
import { PENDING_CAUSES, type PendingHealthDay } from '../../storage/recovery/schema';
import {
  addPendingDays,
  deletePendingDaysFrom,
  listExerciseIntervals,
  listOutstandingRides,
  listPendingDays,
  pruneDaysBefore,
  saveReadWeightIds,
} from '../../storage/recovery/syncStateRepository';
import { runTransaction, type Store } from '../../storage/store';
import { getToday } from '../riderContext';
import { type HealthWeight, mergeHealthWeights } from '../weight/healthWeights';
import { collectChanges, getFirstSyncedDay, RIDE_ONLY_TYPES } from './collectChanges';
import { createDayCollector } from './dayCollector';
import { importWorkouts, joinPower, writeRides } from './healthRides';
import { createHealthWeight, forEachSample, getUtcDay, type SyncContext } from './readSamples';

/** The most days in memory at once. Shorter batches would run into Health Connect's request quota. */
const BATCH_DAY_COUNT = 14;
const WORKOUT_TYPES: readonly HealthSampleType[] = ['workout', 'power', 'heartRate'];

interface SyncOptions {
  /** False handles only the rides that changed on this device, and days that are still pending. */
  readonly readsChanges: boolean;
  readonly signal: AbortSignal;
  /** Not called for a sync of a few days. */
  readonly onProgress: (fraction: number) => void;
}

/** What the store holds of one type in one batch. */
interface TypeContents {
  readonly type: HealthSampleType;
  readonly readDays: readonly HealthDay[];
  readonly emptyDays: readonly number[];
  readonly weights: readonly HealthWeight[];
}

/** `days` are newest first. */
function getSpan(days: readonly PendingHealthDay[]): TimeInterval {
  return {
    startAtMs: days.at(-1)!.epochDay * MS_PER_DAY,
    endAtMs: (days[0]!.epochDay + 1) * MS_PER_DAY,
  };
}

/**
 * An empty read can also mean a revoked permission, a history limit or a new phone. So a day is emptied
 * only on a reported deletion, or after an expired token if the store shows that it covers the day.
 */
function isConfirmedEmpty(
  { epochDay, cause }: PendingHealthDay,
  readDays: readonly HealthDay[],
): boolean {
  if (readDays.some((day) => day.epochDay === epochDay)) return false;
  return (
    cause === PENDING_CAUSES.deletion ||
    (cause === PENDING_CAUSES.expiredToken && readDays.some((day) => day.epochDay < epochDay))
  );
}

/** The store's history can begin within the first day read, so what is stored from before that stays. */
async function keepEarlierMeasurements(store: Store, firstDay: HealthDay): Promise<HealthDay> {
  const storedDay = await findHealthDay(store, firstDay);
  const firstAtMs = Math.min(...firstDay.measurements.map(({ startAtMs }) => startAtMs));
  const earlierMeasurements = storedDay?.measurements.filter(({ endAtMs }) => endAtMs < firstAtMs);
  if (!storedDay || !earlierMeasurements?.length) return firstDay;
  return {
    ...firstDay,
    measurements: [...earlierMeasurements, ...firstDay.measurements],
    idHashes: new Set([...storedDay.idHashes, ...firstDay.idHashes]),
  };
}

async function readType(
  context: SyncContext,
  type: HealthSampleType,
  days: readonly PendingHealthDay[],
): Promise<TypeContents> {
  const { clock } = context.services;
  const collector = createDayCollector(type, clock);
  const weights: HealthWeight[] = [];
  await forEachSample(context, type, getSpan(days), (sample) => {
    collector.addSample(sample);
    if (type === 'weight') weights.push(createHealthWeight(sample, clock));
  });
  const readDays = collector.listDays().sort((first, second) => first.epochDay - second.epochDay);
  const hasDeletion = days.some(
    ({ epochDay, cause }) =>
      epochDay === readDays[0]?.epochDay && cause === PENDING_CAUSES.deletion,
  );
  if (readDays[0] && !hasDeletion)
    readDays[0] = await keepEarlierMeasurements(context.store, readDays[0]);
  const emptyDays = days
    .filter((day) => isConfirmedEmpty(day, readDays))
    .map(({ epochDay }) => epochDay);
  return { type, readDays, emptyDays, weights };
}

async function saveContents(transaction: Store, contents: readonly TypeContents[]): Promise<void> {
  for (const { type, emptyDays, weights } of contents) {
    if (emptyDays.length > 0) await deleteHealthDays(transaction, type, emptyDays);
    if (weights.length > 0) await mergeHealthWeights(transaction, weights);
    await saveReadWeightIds(
      transaction,
      weights.map(({ id }) => id),
    );
  }
  await saveHealthDays(
    transaction,
    contents.flatMap(({ readDays }) => readDays),
  );
}

/** A sample affects the local dates from the day before its UTC day to the wake date two days after. */
async function updateSummaries(store: Store, firstDay: number, lastDay: number): Promise<void> {
  const range = { fromDate: fromEpochDay(firstDay - 1), toDate: fromEpochDay(lastDay + 2) };
  const measurements = await listMeasurements(store, firstDay - 3, lastDay + 4);
  const exercise = await listExerciseIntervals(store, {
    ...range,
    fromDate: fromEpochDay(firstDay - 2),
  });
  await replaceDaySummaries(store, range, summarizeDays(range, measurements, exercise));
}

/** Days stay pending until the last step, and every step is idempotent, so an interruption loses nothing. */
async function syncBatch(context: SyncContext, days: readonly PendingHealthDay[]): Promise<void> {
  const daysByType = groupBy(days, ({ type }) => type);
  const contents: TypeContents[] = [];
  for (const [type, typeDays] of daysByType)
    if (!RIDE_ONLY_TYPES.includes(type)) contents.push(await readType(context, type, typeDays));
  const powerDays = daysByType.get('power');
  if (powerDays) await joinPower(context, getSpan(powerDays));
  const workoutDays = days.filter(({ type }) => WORKOUT_TYPES.includes(type));
  if (workoutDays[0]) await importWorkouts(context, getSpan(workoutDays));
  await runTransaction(context.store, async (transaction) => {
    await saveContents(transaction, contents);
    await updateSummaries(transaction, days.at(-1)!.epochDay, days[0]!.epochDay);
    await deletePendingDaysFrom(transaction, days.at(-1)!.epochDay);
  });
}

async function readPendingDays(
  context: SyncContext,
  { signal, onProgress }: SyncOptions,
): Promise<void> {
  const { store } = context;
  const firstDay = getFirstSyncedDay(context);
  const range = { fromDate: fromEpochDay(firstDay + 1), toDate: getToday(context) };
  await addPendingDays(
    store,
    (await listOutstandingRides(store, range, 'unseen')).map(({ atMs }) => ({
      type: 'power',
      epochDay: getUtcDay(atMs),
      cause: PENDING_CAUSES.addition,
    })),
  );
  await pruneDaysBefore(store, firstDay);
  const days = await listPendingDays(store);
  // Newest first, so that Today is complete long before the year is.
  const batches = groupBy(days, ({ epochDay }) =>
    Math.floor((days[0]!.epochDay - epochDay) / BATCH_DAY_COUNT),
  );
  for (const [batchIndex, batch] of [...batches.values()].entries()) {
    if (signal.aborted) return;
    if (batches.size > 2) onProgress(batchIndex / batches.size);
    await syncBatch(context, batch);
  }
}

export async function syncHealthData(context: SyncContext, options: SyncOptions): Promise<void> {
  try {
    if (options.readsChanges) await collectChanges(context);
    await readPendingDays(context, options);
  } finally {
    if (!options.signal.aborted) await writeRides(context);
  }
}
