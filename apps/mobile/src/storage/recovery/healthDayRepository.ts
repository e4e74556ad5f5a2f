import type { HealthSampleType, Measurement } from '@cycling/core/recovery/healthSample';
import type { MeasurementsByType } from '@cycling/core/recovery/summarizeDays';
import { MS_PER_DAY } from '@cycling/core/time/localDate';
import { splitIntoBatches, type Store } from '../store';
import type { HealthDayKey } from './schema';

export interface HealthDay extends HealthDayKey {
  readonly measurements: readonly Measurement[];
  /** From `hashSampleId`. */
  readonly idHashes: ReadonlySet<number>;
}

type SampleTuple = [
  timeOfDayMs: number,
  durationMs: number,
  value: number,
  utcOffsetMin: number,
  sourceIndex: number,
];

/**
 * FNV-1a. A store reports a deletion by id alone, and a hash finds its day in a ninth of the id's
 * space. A collision costs one needless read.
 */
export function hashSampleId(id: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < id.length; index++)
    hash = Math.imul(hash ^ id.charCodeAt(index), 0x01000193);
  return hash >>> 0;
}

function encodeMeasurements({ epochDay, measurements }: HealthDay): string {
  const sources = [...new Set(measurements.map(({ source }) => source))];
  const tuples = measurements.map(
    ({ startAtMs, endAtMs, value, utcOffsetMin, source }): SampleTuple => [
      startAtMs - epochDay * MS_PER_DAY,
      endAtMs - startAtMs,
      value,
      utcOffsetMin,
      sources.indexOf(source),
    ],
  );
  return JSON.stringify([sources, tuples]);
}

function decodeMeasurements(epochDay: number, samplesJson: string): Measurement[] {
  const [sources, tuples] = JSON.parse(samplesJson) as [string[], SampleTuple[]];
  return tuples.map(([timeOfDayMs, durationMs, value, utcOffsetMin, sourceIndex]) => {
    const startAtMs = epochDay * MS_PER_DAY + timeOfDayMs;
    return {
      startAtMs,
      endAtMs: startAtMs + durationMs,
      value,
      utcOffsetMin,
      source: sources[sourceIndex]!,
    };
  });
}

/** The copy gives the bytes a buffer of their own, aligned for 32-bit reads. */
function decodeIdHashes(bytes: Uint8Array): Uint32Array {
  return new Uint32Array(new Uint8Array(bytes).buffer);
}

export async function findHealthDay(
  { db, userId }: Store,
  { type, epochDay }: HealthDayKey,
): Promise<HealthDay | null> {
  const row = await db
    .selectFrom('healthDay')
    .select(['samplesJson', 'idHashes'])
    .where('userId', '=', userId)
    .where('epochDay', '=', epochDay)
    .where('type', '=', type)
    .executeTakeFirst();
  if (!row) return null;
  const measurements = decodeMeasurements(epochDay, row.samplesJson);
  return { type, epochDay, measurements, idHashes: new Set(decodeIdHashes(row.idHashes)) };
}

export async function saveHealthDays(
  { db, userId }: Store,
  days: readonly HealthDay[],
): Promise<void> {
  for (const batch of splitIntoBatches(days)) {
    const rows = batch.map((day) => ({
      userId,
      type: day.type,
      epochDay: day.epochDay,
      samplesJson: encodeMeasurements(day),
      idHashes: new Uint8Array(Uint32Array.from(day.idHashes).buffer),
    }));
    await db.replaceInto('healthDay').values(rows).execute();
  }
}

export async function deleteHealthDays(
  { db, userId }: Store,
  type: HealthSampleType,
  epochDays: readonly number[],
): Promise<void> {
  await db
    .deleteFrom('healthDay')
    .where('userId', '=', userId)
    .where('epochDay', 'in', epochDays)
    .where('type', '=', type)
    .execute();
}

/** Both bounds are inclusive. */
export async function listMeasurements(
  { db, userId }: Store,
  fromEpochDay: number,
  toEpochDay: number,
  onlyType?: HealthSampleType,
): Promise<MeasurementsByType> {
  const rows = await db
    .selectFrom('healthDay')
    .select(['type', 'epochDay', 'samplesJson'])
    .where('userId', '=', userId)
    .where((column) => column.between('epochDay', fromEpochDay, toEpochDay))
    .$if(onlyType !== undefined, (query) => query.where('type', '=', onlyType!))
    .orderBy('epochDay')
    .execute();
  const measurements: Partial<Record<HealthSampleType, Measurement[]>> = {};
  for (const { type, epochDay, samplesJson } of rows)
    (measurements[type] ??= []).push(...decodeMeasurements(epochDay, samplesJson));
  return measurements;
}

export async function findDaysWithIdHashes(
  { db, userId }: Store,
  type: HealthSampleType,
  hashes: ReadonlySet<number>,
): Promise<number[]> {
  if (hashes.size === 0) return [];
  const rows = await db
    .selectFrom('healthDay')
    .select(['epochDay', 'idHashes'])
    .where('userId', '=', userId)
    .where('type', '=', type)
    .execute();
  return rows
    .filter((row) => decodeIdHashes(row.idHashes).some((hash) => hashes.has(hash)))
    .map(({ epochDay }) => epochDay);
}

/** The last UTC day on which each type has a sample. */
export function listLatestHealthDays({ db, userId }: Store): Promise<HealthDayKey[]> {
  return db
    .selectFrom('healthDay')
    .select(({ fn }) => ['type', fn.max('epochDay').as('epochDay')])
    .where('userId', '=', userId)
    .groupBy('type')
    .execute();
}

export async function hasHealthDays({ db, userId }: Store): Promise<boolean> {
  const query = db.selectFrom('healthDay').select('type').where('userId', '=', userId).limit(1);
  return (await query.executeTakeFirst()) !== undefined;
}
