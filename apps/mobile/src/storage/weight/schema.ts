import type { Instant } from '@cycling/core/time/instant';

export interface WeightEntry extends Instant {
  readonly id: string;
  readonly weightKg: number;
  readonly source: 'manual' | 'import' | 'health';
}

export interface WeightTables {
  weightEntry: WeightEntry & { userId: string };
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
`;
