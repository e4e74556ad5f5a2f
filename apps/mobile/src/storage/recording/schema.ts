import type { RecordedSample } from '@cycling/core/recording/sample';
import type { RideType } from '@cycling/core/rides/streams';

/** What is fixed when a ride starts. */
export interface RideInProgress {
  readonly id: string;
  readonly type: RideType;
  readonly title: string | null;
  readonly utcOffsetMin: number;
  readonly hasAutoPause: 0 | 1;
}

export interface RecordingState {
  /** Paused by the rider. */
  readonly isPaused: 0 | 1;
  readonly lapStartIndexesJson: string;
}

/** A rider has at most one recording. Finishing it moves it to the ride tables. */
export interface RecordingTables {
  recording: RideInProgress & RecordingState & { userId: string };
  recordingSample: RecordedSample & { userId: string; sampleIndex: number };
}

export const RECORDING_SCHEMA_V1 = `
create table recording (
  userId text primary key references account on delete cascade,
  id text not null,
  type text not null,
  title text,
  utcOffsetMin integer not null,
  hasAutoPause integer not null,
  isPaused integer not null,
  lapStartIndexesJson text not null
) strict;

create table recordingSample (
  userId text not null references recording on delete cascade,
  sampleIndex integer not null,
  atMs integer not null,
  latitudeDeg real,
  longitudeDeg real,
  altitudeM real,
  distanceM real,
  speedMs real,
  hr real,
  powerW real,
  cadenceRpm real,
  hrRank integer,
  powerRank integer,
  cadenceRank integer,
  primary key (userId, sampleIndex),
  foreign key (userId) references account on delete cascade
) strict, without rowid;
`;
