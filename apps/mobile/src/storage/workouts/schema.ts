interface WorkoutRunRow {
  userId: string;
  rideId: string;
  runJson: string;
}

export interface WorkoutTables {
  workout: { userId: string; id: string; name: string; description: string; blocksJson: string };
  /** The run of the ride in progress. It moves to `rideWorkout` once that ride is saved. */
  recordingWorkout: WorkoutRunRow;
  rideWorkout: WorkoutRunRow;
}

export const WORKOUT_SCHEMA_V1 = `
create table workout (
  userId text not null references account on delete cascade,
  id text not null,
  name text not null collate nocase,
  description text not null,
  blocksJson text not null,
  primary key (userId, id)
) strict;
create index workoutByName on workout (userId, name);

create table recordingWorkout (
  userId text not null references account on delete cascade,
  rideId text not null,
  runJson text not null,
  primary key (userId, rideId)
) strict;

create table rideWorkout (
  userId text not null references account on delete cascade,
  rideId text not null,
  runJson text not null,
  primary key (userId, rideId),
  foreign key (userId, rideId) references ride on delete cascade
) strict;
`;
