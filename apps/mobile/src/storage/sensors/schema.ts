export const SENSOR_KINDS = ['hr', 'power', 'cadence', 'trainer'] as const;
/** `cadence` is any Speed and Cadence sensor, whichever of the two it measures. */
export type SensorKind = (typeof SENSOR_KINDS)[number];

export interface SavedSensor {
  readonly id: string;
  readonly name: string;
  /** Null until a sensor that advertised no service has connected. */
  readonly kind: SensorKind | null;
  readonly isEnabled: 0 | 1;
  readonly lastSeenAtMs: number;
}

export interface SensorTables {
  sensor: SavedSensor & { userId: string };
}

export const SENSOR_SCHEMA_V1 = `
create table sensor (
  userId text not null references account on delete cascade,
  id text not null,
  name text not null,
  kind text,
  isEnabled integer not null,
  lastSeenAtMs integer not null,
  primary key (userId, id)
) strict, without rowid;
`;
