import { hideRouteEnds } from '@cycling/core/rides/hideRouteEnds';
import type { RideStreams } from '@cycling/core/rides/streams';
import { readSetting, type Setting } from '../../storage/account/settingRepository';
import type { Store } from '../../storage/store';

export const HIDE_ROUTE_ENDS_SETTING: Setting<boolean> = {
  key: 'hidesRouteEnds',
  defaultValue: false,
};

/** `streams` as they may leave the device in an upload or an export. */
export async function applyRoutePrivacy(store: Store, streams: RideStreams): Promise<RideStreams> {
  return (await readSetting(store, HIDE_ROUTE_ENDS_SETTING)) ? hideRouteEnds(streams) : streams;
}
