import type { HrZoneMethod, Sex, ThresholdEntry } from '@cycling/core/rider/thresholds';
import type { Units } from '@cycling/core/units';

export interface Profile extends Units {
  readonly birthYear: number;
  readonly sex: Sex;
  readonly hrZoneMethod: HrZoneMethod;
}

export interface AccountTables {
  account: { userId: string; email: string };
  profile: Profile & { userId: string };
  threshold: ThresholdEntry & { userId: string };
  setting: { userId: string; key: string; valueJson: string };
}

export const ACCOUNT_SCHEMA_V1 = `
create table account (
  userId text primary key,
  email text not null unique
) strict;

create table profile (
  userId text primary key references account on delete cascade,
  birthYear integer not null,
  sex text not null,
  hrZoneMethod text not null,
  distanceUnit text not null,
  weightUnit text not null
) strict;

create table threshold (
  userId text not null references account on delete cascade,
  kind text not null,
  effectiveDate text not null,
  value real not null,
  source text not null,
  primary key (userId, kind, effectiveDate)
) strict, without rowid;

create table setting (
  userId text not null references account on delete cascade,
  key text not null,
  valueJson text not null,
  primary key (userId, key)
) strict, without rowid;
`;
