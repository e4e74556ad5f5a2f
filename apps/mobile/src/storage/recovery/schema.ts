import type { DailyMetrics, MorningReading } from '@cycling/core/recovery/dailyMetrics';
import type { HealthSampleType } from '@cycling/core/recovery/healthSample';
import type { Night } from '@cycling/core/recovery/sleep';
import type { Instant } from '@cycling/core/time/instant';

export type ManualSleep = Omit<Night, 'source' | 'stages'>;

/** One sample type on one UTC day: the unit in which the health store is read and copied. */
export interface HealthDayKey {
  readonly type: HealthSampleType;
  readonly epochDay: number;
}

/** Why a day must be read. Of two causes, the higher one is kept. */
export const PENDING_CAUSES = { addition: 0, expiredToken: 1, deletion: 2 } as const;

export interface PendingHealthDay extends HealthDayKey {
  readonly cause: number;
}

/** A ride's channel that came from the health store, with the number of seconds that it then covered. */
export interface StoreChannel {
  readonly channel: 'hr' | 'powerW';
  readonly valueCount: number;
}

export interface RecoveryTables {
  dailyMetrics: DailyMetrics & { userId: string; nightJson: string | null };
  manualSleep: ManualSleep & { userId: string };
  morningReading: MorningReading & Instant & { userId: string };
  healthDay: HealthDayKey & { userId: string; samplesJson: string; idHashes: Uint8Array };
  pendingHealthDay: PendingHealthDay & { userId: string };
  healthChangeToken: {
    userId: string;
    installationId: string;
    type: HealthSampleType;
    token: string;
  };
  /** A row means that the health store was searched for the ride's power. */
  healthRide: { userId: string; rideId: string; isWritten: 0 | 1 };
  /** The weight samples that this device's store has returned. */
  healthWeight: { userId: string; id: string };
  healthRideChannel: StoreChannel & { userId: string; rideId: string };
}

export const RECOVERY_SCHEMA_V1 = `
create table dailyMetrics (
  userId text not null references account on delete cascade,
  localDate text not null,
  sleepMin real,
  hrvMs real,
  hrvMethod text,
  hrvSource text,
  restingHr real,
  restingHrSource text,
  sleepingHr real,
  awakeHr real,
  respiratoryRate real,
  spo2Percent real,
  temperatureC real,
  temperatureDeltaC real,
  dietaryEnergyKcal real,
  proteinG real,
  nightJson text,
  primary key (userId, localDate)
) strict;

create table manualSleep (
  userId text not null references account on delete cascade,
  localDate text not null,
  startAtMs integer not null,
  endAtMs integer not null,
  utcOffsetMin integer not null,
  sleepMin real not null,
  primary key (userId, localDate)
) strict, without rowid;

create table morningReading (
  userId text not null references account on delete cascade,
  localDate text not null,
  atMs integer not null,
  utcOffsetMin integer not null,
  rmssdMs real not null,
  restingHr real not null,
  primary key (userId, localDate)
) strict, without rowid;

create table healthDay (
  userId text not null references account on delete cascade,
  epochDay integer not null,
  type text not null,
  samplesJson text not null,
  idHashes blob not null,
  primary key (userId, epochDay, type)
) strict;

create table pendingHealthDay (
  userId text not null references account on delete cascade,
  epochDay integer not null,
  type text not null,
  cause integer not null,
  primary key (userId, epochDay, type)
) strict, without rowid;

create table healthChangeToken (
  userId text not null references account on delete cascade,
  installationId text not null,
  type text not null,
  token text not null,
  primary key (userId, installationId, type)
) strict, without rowid;

create table healthWeight (
  userId text not null references account on delete cascade,
  id text not null,
  primary key (userId, id)
) strict, without rowid;

create table healthRide (
  userId text not null references account on delete cascade,
  rideId text not null,
  isWritten integer not null,
  primary key (userId, rideId),
  foreign key (userId, rideId) references ride on delete cascade
) strict, without rowid;

create table healthRideChannel (
  userId text not null references account on delete cascade,
  rideId text not null,
  channel text not null,
  valueCount integer not null,
  primary key (userId, rideId, channel),
  foreign key (userId, rideId) references ride on delete cascade
) strict, without rowid;
`;
