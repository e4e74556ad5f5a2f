import { useCallback, useSyncExternalStore } from 'react';
import { useSession } from '../../context/runtimeContext';

/** The whole seconds since `sinceMs`, negative before it. It follows the clock, never a tick count. */
export function useElapsedSec(sinceMs: number): number {
  const { clock } = useSession().services;
  const subscribe = useCallback(
    (listener: () => void) => {
      let cancelTimer = clock.startTimer(handleTick, 0);
      function handleTick(): void {
        const elapsedMs = clock.getNowMs() - sinceMs;
        cancelTimer = clock.startTimer(
          handleTick,
          (Math.floor(elapsedMs / 1000) + 1) * 1000 - elapsedMs,
        );
        listener();
      }
      return () => cancelTimer();
    },
    [clock, sinceMs],
  );
  return useSyncExternalStore(subscribe, () => Math.floor((clock.getNowMs() - sinceMs) / 1000));
}
