/** An expected failure. `message` is for logs and bug reports; `userMessage` is shown to the rider. */
export class UserFacingError extends Error {
  readonly userMessage: string;

  constructor(message: string, userMessage: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'UserFacingError';
    this.userMessage = userMessage;
  }
}

export function getUserMessage(error: unknown): string {
  if (error instanceof UserFacingError) return error.userMessage;
  // Expo rejects `import()` with this name when a chunk of the web app fails to download.
  return error instanceof Error && error.name === 'AsyncRequireError'
    ? 'This part of the app could not be downloaded. Check your connection and try again.'
    : 'Something went wrong. Please try again.';
}
