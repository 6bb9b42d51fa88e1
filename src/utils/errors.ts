/** A failure with text for the user: `message` is the headline, `detail` the cause. */
export class UserFacingError extends Error {
  readonly detail: string;

  constructor(message: string, detail: string) {
    super(message);
    this.detail = detail;
  }
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Passes a `UserFacingError` through, and wraps any other under `headline`. */
export function toUserFacingError(
  error: unknown,
  headline: string,
): UserFacingError {
  return error instanceof UserFacingError
    ? error
    : new UserFacingError(headline, getErrorMessage(error));
}
