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
  return error instanceof UserFacingError
    ? error.userMessage
    : 'Something went wrong. Please try again.';
}
