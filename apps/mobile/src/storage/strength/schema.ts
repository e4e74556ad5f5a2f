import type { Exercise } from '@cycling/core/strength/exercise';
import type { Instant } from '@cycling/core/time/instant';

export interface StrengthTables {
  /** The rider's own exercises, and those of the catalogue that a workout refers to. */
  strengthExercise: Exercise & { userId: string };
  strengthWorkout: Instant & {
    userId: string;
    id: string;
    title: string;
    note: string;
    durationSec: number;
    /** The weight that the entries' summaries were calculated with; null if none depends on it. */
    bodyWeightKg: number | null;
    importKey: string | null;
  };
  /** One exercise of one workout: its sets and their summary. `atMs` is the workout's. */
  strengthEntry: {
    userId: string;
    workoutId: string;
    exerciseKey: string;
    entryIndex: number;
    atMs: number;
    note: string;
    targetJson: string;
    setsJson: string;
    workingSetCount: number;
    volumeKg: number;
    /** The estimated 1RM in kg, or the duration in seconds for a timed exercise. */
    bestScore: number;
  };
  strengthTemplate: { userId: string; id: string; name: string; itemsJson: string };
  /** The workout in progress. */
  strengthDraft: { userId: string; draftJson: string };
}

export const STRENGTH_SCHEMA_V1 = `
create table strengthExercise (
  userId text not null references account on delete cascade,
  key text not null,
  name text not null,
  kind text not null,
  muscleGroup text not null,
  equipment text not null,
  primary key (userId, key)
) strict, without rowid;

create table strengthWorkout (
  userId text not null references account on delete cascade,
  id text not null,
  atMs integer not null,
  utcOffsetMin integer not null,
  localDate text not null,
  title text not null,
  note text not null,
  durationSec integer not null,
  bodyWeightKg real,
  importKey text,
  primary key (userId, id)
) strict;
create index strengthWorkoutByDate on strengthWorkout (userId, localDate, atMs, id, bodyWeightKg);

create table strengthEntry (
  userId text not null references account on delete cascade,
  workoutId text not null,
  exerciseKey text not null,
  entryIndex integer not null,
  atMs integer not null,
  note text not null,
  targetJson text not null,
  setsJson text not null,
  workingSetCount integer not null,
  volumeKg real not null,
  bestScore real not null,
  primary key (userId, workoutId, exerciseKey),
  foreign key (userId, workoutId) references strengthWorkout (userId, id) on delete cascade
) strict;
create index strengthEntryByTime on strengthEntry (userId, exerciseKey, atMs);
create index strengthEntryByScore on strengthEntry (userId, exerciseKey, bestScore desc, atMs);

create table strengthTemplate (
  userId text not null references account on delete cascade,
  id text not null,
  name text not null,
  itemsJson text not null,
  primary key (userId, id)
) strict;

create table strengthDraft (
  userId text primary key references account on delete cascade,
  draftJson text not null
) strict;
`;
