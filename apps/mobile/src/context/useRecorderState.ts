import { useSelector } from '@xstate/react';
import { getRecorderState, type RecorderState } from '../use-cases/recording/recorder';
import { useSession } from './runtimeContext';

/** The state changes several times a second, so select only what the component shows. */
export function useRecorderState<T>(select: (state: RecorderState) => T): T {
  return useSelector(useSession().recorder.actor, (snapshot) => select(getRecorderState(snapshot)));
}
