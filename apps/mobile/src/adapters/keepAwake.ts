import type { Unsubscribe } from '@cycling/core/observable';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lifecycle } from './lifecycle';

let lockCount = 0;

export function keepScreenAwake(): Unsubscribe {
  const tag = `screen-${++lockCount}`;
  // The request is refused in the background, in battery saver and in browsers without the API.
  const requestLock = (): Promise<void> => activateKeepAwakeAsync(tag).catch(console.warn);
  let activation = requestLock();
  // A browser releases the lock whenever its page is hidden.
  const unsubscribe = lifecycle.onForeground(() => void (activation = requestLock()));
  return () => {
    unsubscribe();
    activation.then(() => deactivateKeepAwake(tag)).catch(console.warn);
  };
}
