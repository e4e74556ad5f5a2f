import { UserFacingError } from '@cycling/core/errors';
import { FTP_RANGE_W, isInRange } from '@cycling/core/limits';
import type { HealthSampleType } from '@cycling/core/recovery/healthSample';
import { createInstant } from '@cycling/core/time/instant';
import type { LocalDate } from '@cycling/core/time/localDate';
import { readSetting, writeSetting } from '../../storage/account/settingRepository';
import {
  hasHealthDays,
  listLatestHealthDays,
  listMeasurements,
} from '../../storage/recovery/healthDayRepository';
import { deleteChangeTokens } from '../../storage/recovery/syncStateRepository';
import type { RiderContext } from '../riderContext';
import type { RiderSession } from '../riderSession';
import { IS_HEALTH_CONNECTED } from './healthSync';
import { listSamples } from './readSamples';

/** `empty`: connected, but every read came back without samples. */
export type HealthConnection = 'unavailable' | 'disconnected' | 'empty' | 'connected';

export async function loadHealthConnection({
  store,
  services,
}: RiderContext): Promise<HealthConnection> {
  if (!services.healthSource) return 'unavailable';
  const isConnected = await readSetting(store, IS_HEALTH_CONNECTED);
  if (!isConnected || (await services.healthSource.getPermission()) !== 'granted')
    return 'disconnected';
  return (await hasHealthDays(store)) ? 'connected' : 'empty';
}

export async function loadLatestSampleDates({
  store,
}: RiderContext): Promise<Partial<Record<HealthSampleType, LocalDate>>> {
  const datesByType: Partial<Record<HealthSampleType, LocalDate>> = {};
  for (const { type, epochDay } of await listLatestHealthDays(store)) {
    datesByType[type] = (await listMeasurements(store, epochDay, epochDay, type))[type]
      ?.map(({ endAtMs, utcOffsetMin }) => createInstant(endAtMs, utcOffsetMin).localDate)
      .sort()
      .at(-1);
  }
  return datesByType;
}

/** Asks for access and starts a sync, without waiting for it. Requires a health source. */
export async function connectHealthStore({
  store,
  services,
  healthSync,
}: RiderSession): Promise<void> {
  const source = services.healthSource!;
  const status = await source.requestPermission();
  if (status !== 'granted') {
    throw new UserFacingError(
      `requestPermission returned ${status}`,
      `Access was not allowed. You can allow it in ${source.name}.`,
    );
  }
  await writeSetting(store, IS_HEALTH_CONNECTED, true);
  void healthSync.syncNow();
}

/** Keeps what was synced. Connecting again reads the whole year. */
export async function disconnectHealthStore({ store, healthSync }: RiderSession): Promise<void> {
  await writeSetting(store, IS_HEALTH_CONNECTED, false);
  healthSync.cancelSync();
  await deleteChangeTokens(store);
}

/** The newest FTP in the health store, in whole watts. */
export async function readHealthFtp(session: RiderSession): Promise<number> {
  await connectHealthStore(session);
  const source = session.services.healthSource!;
  const samples = await listSamples(
    { ...session, source, readableTypes: await source.listReadableTypes() },
    'ftp',
    { startAtMs: 0, endAtMs: session.services.clock.getNowMs() },
  );
  const ftpW = samples
    .map(({ value }) => Math.round(value))
    .filter((value) => isInRange(value, FTP_RANGE_W))
    .at(-1);
  if (ftpW !== undefined) return ftpW;
  throw new UserFacingError(
    `None of ${samples.length} ftp samples is within FTP_RANGE_W`,
    `${source.name} has no FTP, or the app may not read it. Enter yours by hand.`,
  );
}
