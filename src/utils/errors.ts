const UNKNOWN_CAUSE =
  'Something unexpected went wrong. Try again, or restart Huefold.';

export interface ErrorOptions {
  cause?: unknown;
}

/**
 * An error of a known cause, which `detail` states in the user's words. Adapters
 * convert their platform's errors to its subclasses.
 */
export class ClassifiedError extends Error {
  readonly detail: string;

  constructor(message: string, detail: string, options?: ErrorOptions) {
    super(message);
    this.detail = detail;
    // React Native's typings lack the `options` parameter of `Error`.
    Object.assign(this, options);
  }
}

/** A `ClassifiedError` whose `message` is a headline for the user. */
export class UserFacingError extends ClassifiedError {}

/** Returns technical text for adapters and tools. Screens use `describeError`. */
export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Returns the cause of `error` for a screen, or `fallback` when it is not classified. */
export function describeError(
  error: unknown,
  fallback = UNKNOWN_CAUSE,
): string {
  return error instanceof ClassifiedError ? error.detail : fallback;
}

/** Passes a `UserFacingError` through, and describes any other under `headline`. */
export function toUserFacingError(
  error: unknown,
  headline: string,
): UserFacingError {
  return error instanceof UserFacingError
    ? error
    : new UserFacingError(headline, describeError(error), { cause: error });
}
