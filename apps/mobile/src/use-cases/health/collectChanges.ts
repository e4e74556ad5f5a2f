import type { HealthSampleType } from '@cycling/core/recovery/healthSample';
import type { TimeInterval } from '@cycling/core/time/intervals';
import { MS_PER_DAY } from '@cycling/core/time/localDate';
import { SYNC_DAY_COUNT } from '../../services/health';
import type { Services } from '../../services/services';
import {
  findDaysWithIdHashes,
  hashSampleId,
  listLatestHealthDays,
} from '../../storage/recovery/healthDayRepository';
import { PENDING_CAUSES, type PendingHealthDay } from '../../storage/recovery/schema';
import {
  addPendingDays,
  filterReadWeightIds,
  listChangeTokens,
  saveChangeToken,
} from '../../storage/recovery/syncStateRepository';
import { runTransaction } from '../../storage/store';
import { listMissingHealthWeightIds, removeHealthWeights } from '../weight/healthWeights';
import { createHealthWeight, getUtcDay, listSamples, type SyncContext } from './readSamples';

const INSTALLATION_ID_KEY = 'health.installationId';

/** These are read for one ride at a time, and never copied by the day. */
export const RIDE_ONLY_TYPES: readonly HealthSampleType[] = ['power', 'distance'];
const UNWATCHED_TYPES: readonly HealthSampleType[] = ['ftp', 'distance'];

interface Changes {
  readonly token: string;
  readonly days: readonly PendingHealthDay[];
  readonly deletedWeightIds?: readonly string[];
}

/** A token means nothing to another phone's store, so each is saved with this id. */
async function getInstallationId({ preferences, generateId }: Services): Promise<string> {
  const storedId = await preferences.getItem(INSTALLATION_ID_KEY);
  if (storedId) return storedId;
  const installationId = generateId();
  await preferences.setItem(INSTALLATION_ID_KEY, installationId);
  return installationId;
}

export function getFirstSyncedDay({ services }: SyncContext): number {
  return getUtcDay(services.clock.getNowMs()) - SYNC_DAY_COUNT;
}

function getSyncedInterval(context: SyncContext): TimeInterval {
  return {
    startAtMs: getFirstSyncedDay(context) * MS_PER_DAY,
    endAtMs: context.services.clock.getNowMs(),
  };
}

/** The token comes first, so that a change during the read is reported afterwards. */
async function startFullRead(
  context: SyncContext,
  type: HealthSampleType,
  cause: number,
): Promise<Changes> {
  const firstDay = getFirstSyncedDay(context);
  return {
    token: await context.source.createChangeToken(type),
    // Through tomorrow: meals can be logged ahead of their time.
    days: Array.from({ length: SYNC_DAY_COUNT + 2 }, (_, index) => ({
      type,
      epochDay: firstDay + index,
      cause,
    })),
  };
}

/** Deletions since the expired token are never reported, so weight entries are compared with the store. */
async function replaceExpiredToken(context: SyncContext, type: HealthSampleType): Promise<Changes> {
  const changes = await startFullRead(context, type, PENDING_CAUSES.expiredToken);
  if (type !== 'weight') return changes;
  const interval = getSyncedInterval(context);
  const weights = (await listSamples(context, type, interval)).map((sample) =>
    createHealthWeight(sample, context.services.clock),
  );
  const missingIds = await listMissingHealthWeightIds(context.store, weights, interval.endAtMs);
  return { ...changes, deletedWeightIds: await filterReadWeightIds(context.store, missingIds) };
}

async function readChanges(
  context: SyncContext,
  type: HealthSampleType,
  firstToken: string,
): Promise<Changes> {
  const addedDays = new Set<number>();
  /** Added ids count too, because a replaced record may have left another day. */
  const changedIdHashes = new Set<number>();
  const deletedWeightIds: string[] = [];
  let token = firstToken;
  for (let hasMore = true; hasMore;) {
    const page = await context.source.readChanges(type, token);
    if (page === 'expired') return replaceExpiredToken(context, type);
    for (const { id, startAtMs } of page.samples) {
      addedDays.add(getUtcDay(startAtMs));
      changedIdHashes.add(hashSampleId(id));
    }
    for (const id of page.deletedIds) changedIdHashes.add(hashSampleId(id));
    if (type === 'weight') deletedWeightIds.push(...page.deletedIds);
    ({ nextToken: token, hasMore } = page);
  }
  const reducedDays = await findDaysWithIdHashes(context.store, type, changedIdHashes);
  const days = [
    ...[...addedDays].map((epochDay) => ({ type, epochDay, cause: PENDING_CAUSES.addition })),
    ...reducedDays.map((epochDay) => ({ type, epochDay, cause: PENDING_CAUSES.deletion })),
  ];
  return { token, days, deletedWeightIds };
}

/** HealthKit may report no change when the rider allows a type later, so an empty type is probed. */
async function hasSamples(context: SyncContext, type: HealthSampleType): Promise<boolean> {
  const { samples } = await context.source.readSamples(type, getSyncedInterval(context), null);
  return samples.some(({ value }) => value > 0);
}

/** Marks the days that changed in the store as pending, in the transaction that advances each token. */
export async function collectChanges(context: SyncContext): Promise<void> {
  const { store, services, readableTypes } = context;
  const installationId = await getInstallationId(services);
  const tokens = await listChangeTokens(store, installationId);
  const knownTypes = [
    ...RIDE_ONLY_TYPES,
    ...(await listLatestHealthDays(store)).map(({ type }) => type),
  ];
  const changesByType = new Map<HealthSampleType, Changes>();
  for (const type of readableTypes) {
    if (UNWATCHED_TYPES.includes(type)) continue;
    const storedToken = tokens.get(type);
    const needsFullRead =
      !storedToken || (!knownTypes.includes(type) && (await hasSamples(context, type)));
    const changes = needsFullRead
      ? await startFullRead(context, type, PENDING_CAUSES.addition)
      : await readChanges(context, type, storedToken);
    if (changes.token !== storedToken || changes.days.length > 0) changesByType.set(type, changes);
  }
  await runTransaction(store, async (transaction) => {
    for (const [type, { token, days, deletedWeightIds = [] }] of changesByType) {
      await addPendingDays(transaction, days);
      await removeHealthWeights(transaction, deletedWeightIds);
      await saveChangeToken(transaction, { installationId, type, token });
    }
  });
}
