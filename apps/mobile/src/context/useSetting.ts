import { readSetting, type Setting, writeSetting } from '../storage/account/settingRepository';
import type { RiderContext } from '../use-cases/riderContext';
import { useRiderMutation } from './useRiderMutation';
import { useRiderQuery } from './useRiderQuery';

function loadSetting<T>({ store }: RiderContext, setting: Setting<T>): Promise<T> {
  return readSetting(store, setting);
}

/** The value is undefined until it has loaded. */
export function useSetting<T>(
  setting: Setting<T>,
): [value: T | undefined, setValue: (value: T) => void] {
  const { data } = useRiderQuery(loadSetting<T>, [setting]);
  const { run } = useRiderMutation(({ store }, value: T) => writeSetting(store, setting, value));
  return [data, run];
}
