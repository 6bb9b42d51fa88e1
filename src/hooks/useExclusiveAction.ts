import { useRef, useState } from 'react';
import { toUserFacingError, type UserFacingError } from '../utils/errors';

/** Runs one asynchronous action at a time; a call made during another is ignored. */
export function useExclusiveAction() {
  // State alone would let through a second tap that arrives before the next render.
  const isRunningRef = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<UserFacingError | null>(null);

  async function runAction(
    failureHeadline: string,
    action: () => Promise<void>,
  ) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsBusy(true);
    setFailure(null);
    try {
      await action();
    } catch (error) {
      setFailure(toUserFacingError(error, failureHeadline));
    } finally {
      isRunningRef.current = false;
      setIsBusy(false);
    }
  }

  return { runAction, isBusy, failure, clearFailure: () => setFailure(null) };
}
