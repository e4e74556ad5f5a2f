import type { Dose, Medication } from '@cycling/core/medication/medication';
import type { CheckIn } from '@cycling/core/medication/symptoms';
import type { LocalDate } from '@cycling/core/time/localDate';

export interface MedicationTables {
  medication: Omit<Medication, 'steps' | 'interruptions'> & {
    userId: string;
    stepsJson: string;
    interruptionsJson: string;
  };
  dose: Dose & { userId: string };
  /** Doses that were unanswered when the medication's `trackedFromDate` moved past them. */
  missedDose: { userId: string; medicationId: string; scheduledDate: LocalDate };
  checkIn: CheckIn & { userId: string };
}

export const MEDICATION_SCHEMA_V1 = `
create table medication (
  userId text not null references account on delete cascade,
  id text not null,
  name text not null,
  form text not null,
  halfLifeH real not null check (halfLifeH > 0),
  intervalDays integer not null check (intervalDays > 0),
  weekdayIndex integer,
  minuteOfDay integer not null,
  stepsJson text not null,
  interruptionsJson text not null,
  trackedFromDate text not null,
  primary key (userId, id)
) strict;

create table dose (
  userId text not null references account on delete cascade,
  id text not null,
  medicationId text not null,
  atMs integer not null,
  utcOffsetMin integer not null,
  localDate text not null,
  status text not null,
  doseMg real not null check (doseMg > 0),
  site text,
  scheduledDate text,
  primary key (userId, id),
  foreign key (userId, medicationId) references medication (userId, id) on delete cascade
) strict;
create index doseByDate on dose (userId, medicationId, localDate, atMs);
create index doseByScheduledDate on dose (userId, medicationId, scheduledDate);
create index doseBySite on dose (userId, site, atMs);

create table missedDose (
  userId text not null references account on delete cascade,
  medicationId text not null,
  scheduledDate text not null,
  primary key (userId, medicationId, scheduledDate),
  foreign key (userId, medicationId) references medication (userId, id) on delete cascade
) strict, without rowid;

create table checkIn (
  userId text not null references account on delete cascade,
  localDate text not null,
  nausea integer not null,
  fatigue integer not null,
  lowAppetite integer not null,
  heartburn integer not null,
  constipation integer not null,
  diarrhoea integer not null,
  vomiting integer not null,
  note text not null,
  primary key (userId, localDate)
) strict, without rowid;
`;
