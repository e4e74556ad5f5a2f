import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useSession } from '../../context/runtimeContext';
import { useObservable } from '../../context/useObservable';
import { type ReadingProgress, takeMorningReading } from '../../use-cases/recovery/morningReading';
import type { SensorState } from '../../use-cases/sensors/sensorManager';

interface MorningReadingControls {
  /** The heart rate sensor, preferably a connected one. */
  readonly sensor: SensorState | undefined;
  /** Null unless a reading is running. */
  readonly progress: ReadingProgress | null;
  readonly error: unknown;
  readonly startReading: () => void;
  readonly cancelReading: () => void;
}

/** Keeps the heart rate sensors connected while mounted. Unmounting cancels a running reading. */
export function useMorningReading(): MorningReadingControls {
  const session = useSession();
  const hrSensors = useObservable(session.sensors.savedSensors).filter(
    ({ kind, isEnabled }) => kind === 'hr' && isEnabled,
  );
  const [progress, setProgress] = useState<ReadingProgress | null>(null);
  const abortController = useRef<AbortController>(null);
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: (signal: AbortSignal) =>
      takeMorningReading(session, { signal, onProgress: setProgress }),
  });
  useEffect(() => session.sensors.acquireSensors(['hr']), [session]);
  useEffect(() => () => abortController.current?.abort(), []);
  return {
    sensor: hrSensors.find(({ status }) => status === 'connected') ?? hrSensors[0],
    progress: isPending ? progress : null,
    error,
    startReading() {
      abortController.current = new AbortController();
      mutate(abortController.current.signal);
    },
    cancelReading() {
      abortController.current?.abort();
      reset();
    },
  };
}
