import type { LocalDate } from '@cycling/core/time/localDate';
import { type SelectQueryBuilder, sql } from 'kysely';

export const PAGE_SIZE = 30;

/** The sort key of a dated record. */
export interface PageCursor {
  readonly localDate: LocalDate;
  readonly atMs: number;
  readonly id: string;
}

/** The `PAGE_SIZE` rows before `cursor`, newest first. The table needs an index on `localDate, atMs`. */
export function selectPage<Database, Table extends keyof Database, Row>(
  query: SelectQueryBuilder<Database, Table, Row>,
  cursor: PageCursor | null,
): SelectQueryBuilder<Database, Table, Row> {
  const page = query.orderBy(sql`localDate desc, atMs desc, id desc`).limit(PAGE_SIZE);
  if (!cursor) return page;
  const { localDate, atMs, id } = cursor;
  return page.where(sql<boolean>`(localDate, atMs, id) < (${localDate}, ${atMs}, ${id})`);
}

/** The order of `selectPage`. */
export function compareNewestFirst(first: PageCursor, second: PageCursor): number {
  if (first.localDate !== second.localDate) return first.localDate < second.localDate ? 1 : -1;
  return second.atMs - first.atMs || (first.id < second.id ? 1 : -1);
}
