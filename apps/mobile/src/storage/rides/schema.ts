import type { RideLoad, RideLoadInputs } from '@cycling/core/load/rideLoad';
import type { RideType } from '@cycling/core/rides/streams';
import type { RideTotals } from '@cycling/core/rides/totals';
import type { Instant } from '@cycling/core/time/instant';

export type RideSource = 'recorded' | 'import' | 'health' | 'manual';

/** The part of a ride that its samples do not determine. */
export interface RideAttributes {
  readonly id: string;
  readonly type: RideType;
  readonly title: string;
  readonly source: RideSource;
  readonly utcOffsetMin: number;
  readonly rpe: number | null;
  readonly loadOverride: number | null;
  /** The fall in bpm during the 60 s after the finish. */
  readonly hrRecovery: number | null;
  /** The distance of a ride whose samples give none. */
  readonly reportedDistanceM: number | null;
  /** 1 stops a duplicate from restoring the samples that the rider removed. */
  readonly isTrimmed: 0 | 1;
}

/** The `Instant` is the ride's start. */
export interface RideSummary extends RideAttributes, Instant, RideTotals, RideLoadInputs, RideLoad {
  /** Exclusive. */
  readonly endAtMs: number;
  readonly ftpW: number | null;
  readonly intensityFactor: number | null;
  readonly tss: number | null;
  readonly trimp: number | null;
  readonly powerZoneSecondsJson: string | null;
  readonly hrZoneSecondsJson: string | null;
  /** The `points` of an SVG polyline in a square from 0 to 100. */
  readonly thumbnailPoints: string | null;
  /** The formula version and thresholds that the figures were calculated with. */
  readonly calculationKey: string;
}

export interface RideTables {
  ride: RideSummary & { userId: string };
  rideStreams: { userId: string; rideId: string; data: Uint8Array };
  rideBestEffort: { userId: string; rideId: string; durationSec: number; powerW: number };
  /** Outlives the ride. */
  rideExternalId: { userId: string; externalId: string };
  rideTombstone: {
    userId: string;
    rideId: string;
    atMs: number;
    endAtMs: number;
    recordedIntervalsJson: string;
  };
}

export const RIDE_SCHEMA_V1 = `
create table ride (
  userId text not null references account on delete cascade,
  id text not null,
  type text not null,
  title text not null,
  source text not null,
  atMs integer not null,
  utcOffsetMin integer not null,
  localDate text not null,
  endAtMs integer not null,
  rpe integer,
  loadOverride real,
  hrRecovery integer,
  reportedDistanceM real,
  isTrimmed integer not null,
  movingSec integer not null,
  elapsedSec integer not null,
  distanceM real,
  ascentM real,
  avgSpeedMs real,
  maxSpeedMs real,
  avgHr real,
  maxHr real,
  avgPowerW real,
  maxPowerW real,
  npW real,
  workKj real,
  avgCadenceRpm real,
  ftpW real,
  intensityFactor real,
  tss real,
  trimp real,
  measuredLoad real,
  measuredLoadSource text,
  load real,
  loadSource text,
  powerZoneSecondsJson text,
  hrZoneSecondsJson text,
  calculationKey text not null,
  thumbnailPoints text,
  primary key (userId, id)
) strict;
create index rideByDate on ride (userId, localDate, atMs, load);
create index rideByType on ride (userId, type, localDate, atMs);
create index rideByEnd on ride (userId, endAtMs, atMs);
create index rideByCalculation on ride (userId, calculationKey, localDate);

create table rideStreams (
  userId text not null references account on delete cascade,
  rideId text not null,
  data blob not null,
  primary key (userId, rideId),
  foreign key (userId, rideId) references ride on delete cascade
) strict;

create table rideBestEffort (
  userId text not null references account on delete cascade,
  rideId text not null,
  durationSec integer not null,
  powerW real not null,
  primary key (userId, rideId, durationSec),
  foreign key (userId, rideId) references ride on delete cascade
) strict, without rowid;
create index rideBestEffortByPower on rideBestEffort (userId, durationSec, powerW);

create table rideExternalId (
  userId text not null references account on delete cascade,
  externalId text not null,
  primary key (userId, externalId)
) strict, without rowid;

create table rideTombstone (
  userId text not null references account on delete cascade,
  rideId text not null,
  atMs integer not null,
  endAtMs integer not null,
  recordedIntervalsJson text not null,
  primary key (userId, rideId)
) strict;
`;
