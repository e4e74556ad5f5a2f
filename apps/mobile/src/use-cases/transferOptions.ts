import { UserFacingError } from '@cycling/core/errors';

/** The controls of an import, backup or restore. */
export interface TransferOptions {
  readonly signal?: AbortSignal;
  /** `fraction` rises from 0 to 1. */
  readonly onProgress?: (fraction: number) => void;
}

/** Call it inside the transfer's transaction, so that the error rolls it back. */
export function assertNotAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted)
    throw new UserFacingError('signal is aborted', 'Cancelled. Nothing was changed.');
}
