import { ACCOUNT_SCHEMA_V1, type AccountTables } from './account/schema';
import { MEDICATION_SCHEMA_V1, type MedicationTables } from './medication/schema';
import { RECORDING_SCHEMA_V1, type RecordingTables } from './recording/schema';
import { RECOVERY_SCHEMA_V1, type RecoveryTables } from './recovery/schema';
import { RIDE_SCHEMA_V1, type RideTables } from './rides/schema';
import { SENSOR_SCHEMA_V1, type SensorTables } from './sensors/schema';
import { STRENGTH_SCHEMA_V1, type StrengthTables } from './strength/schema';
import { UPLOAD_SCHEMA_V1, type UploadTables } from './uploads/schema';
import { WEIGHT_SCHEMA_V1, type WeightTables } from './weight/schema';
import { WORKOUT_SCHEMA_V1, type WorkoutTables } from './workouts/schema';

export type DeviceDatabase = AccountTables &
  MedicationTables &
  RecordingTables &
  RecoveryTables &
  RideTables &
  SensorTables &
  StrengthTables &
  WeightTables &
  UploadTables &
  WorkoutTables;

/** The scripts at index N take the database from `user_version` N to N + 1. Never edit a released one. */
export const MIGRATIONS: readonly (readonly string[])[] = [
  [
    ACCOUNT_SCHEMA_V1,
    MEDICATION_SCHEMA_V1,
    RECORDING_SCHEMA_V1,
    RECOVERY_SCHEMA_V1,
    RIDE_SCHEMA_V1,
    SENSOR_SCHEMA_V1,
    STRENGTH_SCHEMA_V1,
    WEIGHT_SCHEMA_V1,
    WORKOUT_SCHEMA_V1,
    UPLOAD_SCHEMA_V1,
  ],
];
