import { clamp } from '@cycling/core/limits';
import type { BackupRow } from '@cycling/formats/backup/backupArchive';
import { type RawBuilder, sql } from 'kysely';
import type { TableName } from '../database';
import { splitIntoBatches, type Store } from '../store';
import type { TableDescription } from './tableCatalog';

const TARGET_PAGE_BYTES = 250_000;
const FIRST_PAGE_ROW_COUNT = 8;
/** Roughly a column's name and a number in JSON. */
const CELL_OVERHEAD_BYTES = 24;
/** Two devices know different metrics of one day, so an inserted row fills the nulls of a stored one. */
const SPARSE_TABLE: TableName = 'dailyMetrics';

function joinColumns(columns: readonly string[]): RawBuilder<unknown> {
  return sql.join(columns.map((column) => sql.id(column)));
}

function estimateBytes(rows: readonly BackupRow[]): number {
  return rows
    .flatMap((row) => Object.values(row))
    .reduce<number>(
      (sum, value) =>
        sum + CELL_OVERHEAD_BYTES + (typeof value === 'number' ? 0 : (value?.length ?? 0)),
      0,
    );
}

export async function countRows({ db, userId }: Store, table: TableDescription): Promise<number> {
  const { rows } = await sql<{ rowCount: number }>`
    select count(*) as rowCount from ${sql.id(table.name)} where userId = ${userId}`.execute(db);
  return rows[0]!.rowCount;
}

/** Reads the rider's rows in key order, in pages of about 250 kB. */
export async function forEachRowPage(
  { db, userId }: Store,
  { name, columns, keyColumns }: TableDescription,
  handleRows: (rows: BackupRow[]) => Promise<void>,
): Promise<void> {
  let rowLimit = FIRST_PAGE_ROW_COUNT;
  let afterLastRow = sql``;
  for (;;) {
    const { rows } = await sql<BackupRow>`
      select ${joinColumns(columns)} from ${sql.id(name)} where userId = ${userId} ${afterLastRow}
      order by ${joinColumns(['userId', ...keyColumns])} limit ${rowLimit}`.execute(db);
    if (rows.length > 0) await handleRows(rows);
    if (rows.length < rowLimit) return;
    const lastKey = keyColumns.map((column) => rows.at(-1)![column]);
    afterLastRow = sql`and (${joinColumns(keyColumns)}) > (${sql.join(lastKey)})`;
    rowLimit = clamp(
      Math.round((rowLimit * TARGET_PAGE_BYTES) / estimateBytes(rows)),
      1,
      4 * rowLimit,
    );
  }
}

export async function listColumnValues(
  { db, userId }: Store,
  table: TableDescription,
  columns: readonly string[],
): Promise<BackupRow[]> {
  const query = sql<BackupRow>`select ${joinColumns(columns)} from ${sql.id(table.name)} where userId = ${userId}`;
  return (await query.execute(db)).rows;
}

function createConflictAction(table: TableDescription): RawBuilder<unknown> {
  if (table.name !== SPARSE_TABLE) return sql`do nothing`;
  const columns = joinColumns(table.columns);
  const mergedValues = sql.join(
    table.columns.map((column) => sql`coalesce(${sql.id(column)}, ${sql.id('excluded', column)})`),
  );
  return sql`do update set (${columns}) = (${mergedValues}) where (${columns}) is not (${mergedValues})`;
}

/** Inserts the rows whose keys are free, and returns the count of changed rows. Absent columns take their defaults. */
export async function insertMissingRows(
  { db, userId }: Store,
  table: TableDescription,
  rows: readonly BackupRow[],
): Promise<number> {
  let insertedCount = 0;
  for (const batch of splitIntoBatches(rows)) {
    const columns = table.columns.filter((column) => column in batch[0]!);
    const tuples = batch.map(
      (row) => sql`(${sql.join([userId, ...columns.map((column) => row[column] ?? null)])})`,
    );
    const { numAffectedRows } =
      await sql`insert into ${sql.id(table.name)} (${joinColumns(['userId', ...columns])})
      values ${sql.join(tuples)} on conflict ${createConflictAction(table)}`.execute(db);
    insertedCount += Number(numAffectedRows);
  }
  return insertedCount;
}

/** Makes the rows that reference `fromId` reference `toId`, except where that key is taken. */
export async function reassignChildRows(
  { db, userId }: Store,
  tables: readonly TableDescription[],
  parentName: TableName,
  { fromId, toId }: { readonly fromId: string; readonly toId: string },
): Promise<void> {
  for (const { name, parents } of tables) {
    const column = parents.find((parent) => parent.parentName === parentName)?.column;
    if (!column) continue;
    await sql`update or ignore ${sql.id(name)} set ${sql.id(column)} = ${toId}
      where userId = ${userId} and ${sql.id(column)} = ${fromId}`.execute(db);
  }
}
