import { UserFacingError } from '@cycling/core/errors';
import type { Medication } from '@cycling/core/medication/medication';
import type { Store } from '../store';
import type { MedicationTables } from './schema';

export type MedicationRow = Omit<MedicationTables['medication'], 'userId'>;

export function parseMedicationRow({
  stepsJson,
  interruptionsJson,
  ...row
}: MedicationRow): Medication {
  return { ...row, steps: JSON.parse(stepsJson), interruptions: JSON.parse(interruptionsJson) };
}

/** The latest to start comes first. */
export async function listMedications({ db, userId }: Store): Promise<Medication[]> {
  const rows = await db
    .selectFrom('medication')
    .select(['id', 'name', 'form', 'halfLifeH', 'intervalDays', 'weekdayIndex', 'minuteOfDay'])
    .select(['trackedFromDate', 'stepsJson', 'interruptionsJson'])
    .where('userId', '=', userId)
    .execute();
  return rows
    .map(parseMedicationRow)
    .sort((first, second) => second.steps[0]!.fromDate.localeCompare(first.steps[0]!.fromDate));
}

export async function findMedication(
  store: Store,
  medicationId: string,
): Promise<Medication | null> {
  return (await listMedications(store)).find(({ id }) => id === medicationId) ?? null;
}

export async function getMedication(store: Store, medicationId: string): Promise<Medication> {
  const medication = await findMedication(store, medicationId);
  if (medication) return medication;
  throw new UserFacingError(
    `medicationId ${medicationId} does not exist`,
    'This medication has been deleted.',
  );
}

export async function upsertMedication(
  { db, userId }: Store,
  { steps, interruptions, ...fields }: Medication,
): Promise<void> {
  const row = {
    ...fields,
    stepsJson: JSON.stringify(steps),
    interruptionsJson: JSON.stringify(interruptions),
  };
  await db
    .insertInto('medication')
    .values({ ...row, userId })
    .onConflict((conflict) => conflict.columns(['userId', 'id']).doUpdateSet(row))
    .execute();
}

/** Its doses cascade. */
export async function deleteMedicationRow(
  { db, userId }: Store,
  medicationId: string,
): Promise<void> {
  await db
    .deleteFrom('medication')
    .where('userId', '=', userId)
    .where('id', '=', medicationId)
    .execute();
}
