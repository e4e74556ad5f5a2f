import type { WeightReading } from '@cycling/core/weight/duplicates';

export interface WeightEntry extends WeightReading {
  /** For a weight from the health store, the id of its sample. */
  readonly id: string;
  /** An edit makes it `manual`, so that the health store no longer changes it. */
  readonly source: 'manual' | 'import' | 'health';
}

export interface WeightTables {
  weightEntry: WeightEntry & { userId: string };
  /** Ids that a health sync must not store: deleted entries, and duplicates of stored ones. */
  weightTombstone: { userId: string; id: string };
}

export const WEIGHT_SCHEMA_V1 = `
create table weightEntry (
  userId text not null references account on delete cascade,
  id text not null,
  atMs integer not null,
  utcOffsetMin integer not null,
  localDate text not null,
  weightKg real not null,
  source text not null,
  primary key (userId, id)
) strict;
create index weightEntryByDate on weightEntry (userId, localDate, atMs);

create table weightTombstone (
  userId text not null references account on delete cascade,
  id text not null,
  primary key (userId, id)
) strict, without rowid;
`;
