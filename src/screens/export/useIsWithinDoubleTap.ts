import { useEffect, useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 350;

/**
 * Returns whether a second tap could still belong to the last one, and the
 * function that records a tap. A button that replaces the tapped one is
 * disabled meanwhile.
 */
export function useIsWithinDoubleTap(): [boolean, () => void] {
  const [isWithinDoubleTap, setIsWithinDoubleTap] = useState(false);

  useEffect(() => {
    if (isWithinDoubleTap) {
      const timer = setTimeout(
        () => setIsWithinDoubleTap(false),
        DOUBLE_TAP_INTERVAL_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [isWithinDoubleTap]);

  return [isWithinDoubleTap, () => setIsWithinDoubleTap(true)];
}
