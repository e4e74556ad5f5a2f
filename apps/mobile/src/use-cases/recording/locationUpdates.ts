import type { Unsubscribe } from '@cycling/core/observable';
import type { LocationListener } from '../../services/location';
import type { Services } from '../../services/services';

/** `unavailable`: permitted, but the device's location services are off. */
export type LocationProblem = 'denied' | 'unavailable';

/** Asks for the permission once. After a problem, it tries again whenever the app returns to the foreground. */
export function startLocationUpdates(
  { locationSource, lifecycle }: Services,
  onFixes: LocationListener['onFixes'],
  onProblem: (problem: LocationProblem | null) => void,
): Unsubscribe {
  let problem: LocationProblem | null = null;
  let isStopped = false;

  function setProblem(value: LocationProblem | null): void {
    problem = value;
    onProblem(value);
  }

  async function attemptStart(mayRequestPermission: boolean): Promise<void> {
    try {
      let permission = await locationSource.getPermission();
      if (permission !== 'granted' && mayRequestPermission)
        permission = await locationSource.requestPermission();
      if (isStopped) return;
      if (permission !== 'granted') return setProblem('denied');
      await locationSource.startUpdates({ onFixes, onDenied: () => setProblem('denied') });
      setProblem(null);
    } catch (error) {
      console.warn(error);
      setProblem('unavailable');
    }
  }

  void attemptStart(true);
  const unsubscribe = lifecycle.onForeground(() => problem && void attemptStart(false));
  return () => {
    isStopped = true;
    unsubscribe();
    locationSource.stopUpdates().catch(console.warn);
  };
}
