import { hideRouteEnds } from '@cycling/core/rides/hideRouteEnds';
import type { RideStreams } from '@cycling/core/rides/streams';
import { readSetting, type Setting, writeSetting } from '../../storage/account/settingRepository';
import { runTransaction, type Store } from '../../storage/store';
import { requeuePendingUploads } from '../../storage/uploads/uploadRepository';
import type { RiderContext } from '../riderContext';

export const HIDE_ROUTE_ENDS_SETTING: Setting<boolean> = {
  key: 'hidesRouteEnds',
  defaultValue: false,
};

/** Turning it on also replaces the files that are still waiting on the server. */
export function setRoutePrivacy({ store }: RiderContext, hidesRouteEnds: boolean): Promise<void> {
  return runTransaction(store, async (transaction) => {
    await writeSetting(transaction, HIDE_ROUTE_ENDS_SETTING, hidesRouteEnds);
    if (hidesRouteEnds) await requeuePendingUploads(transaction);
  });
}

/** `streams` as they may leave the device in an upload or an export. */
export async function applyRoutePrivacy(store: Store, streams: RideStreams): Promise<RideStreams> {
  return (await readSetting(store, HIDE_ROUTE_ENDS_SETTING)) ? hideRouteEnds(streams) : streams;
}
