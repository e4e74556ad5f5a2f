import { UserFacingError } from '@cycling/core/errors';

export function createDamagedBackupError(message: string, cause?: unknown): UserFacingError {
  return new UserFacingError(
    message,
    'This backup is damaged or incomplete, so nothing was restored. Try another copy of it.',
    { cause },
  );
}
