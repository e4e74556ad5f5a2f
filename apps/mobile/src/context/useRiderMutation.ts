import { getUserMessage } from '@cycling/core/errors';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useShowToast } from '../ui/Toast';
import type { UseCase } from './riderQueries';
import { useSession } from './runtimeContext';

interface RiderMutation<Args extends unknown[]> {
  readonly run: (...args: Args) => void;
  readonly isPending: boolean;
  readonly error: unknown;
}

/**
 * Runs `useCase(session, ...args)` for a button or switch, and shows a failure in a toast. A sheet
 * covers toasts, so render `error` there. Forms and `ConfirmDialog` call use cases directly.
 */
export function useRiderMutation<Args extends unknown[], Result>(
  runUseCase: UseCase<Args, Result>,
  onSuccess?: (result: Result) => void,
): RiderMutation<Args> {
  const session = useSession();
  const showToast = useShowToast();
  // useMutation reports isPending from a timer, which is too late for the second press of a double tap.
  const [pendingCount, setPendingCount] = useState(0);
  const { mutate, error } = useMutation({
    mutationFn: (args: Args) => runUseCase(session, ...args),
    onSuccess: (result) => onSuccess?.(result),
    onError: (failure) => showToast({ message: getUserMessage(failure) }),
    onSettled: () => setPendingCount((count) => count - 1),
  });
  return {
    run(...args) {
      setPendingCount((count) => count + 1);
      mutate(args);
    },
    isPending: pendingCount > 0,
    error,
  };
}
