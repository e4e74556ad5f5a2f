import type { Observable } from '@cycling/core/observable';
import { useSyncExternalStore } from 'react';

export function useObservable<T>({ subscribe, getSnapshot }: Observable<T>): T {
  return useSyncExternalStore(subscribe, getSnapshot);
}
