import {
  describeError,
  getErrorMessage,
  type UserFacingError,
} from '../../src/utils/errors';

/** Returns the app's text for `error`, with the technical cause where the app shows none. */
export function getToolErrorText({ message, detail, cause }: UserFacingError) {
  return {
    message,
    detail: cause ? describeError(cause, getErrorMessage(cause)) : detail,
  };
}
