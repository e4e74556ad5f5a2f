import { createObservable, type WritableObservable } from '@cycling/core/observable';

/** The state of a stand-in. In a browser it survives a reload, as the thing that it stands in for would. */
export function createPersistentState<T>(name: string, initialValue: T): WritableObservable<T> {
  const storage: Storage | undefined = globalThis.localStorage;
  const key = `simulator.${name}`;
  const storedJson = storage?.getItem(key);
  const state = createObservable<T>(storedJson ? JSON.parse(storedJson) : initialValue);
  state.subscribe((value) => storage?.setItem(key, JSON.stringify(value)));
  return state;
}
