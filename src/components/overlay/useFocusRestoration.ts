import { useEffect, useRef } from 'react';
import { AccessibilityInfo, type HostInstance } from 'react-native';
import { useServices } from '../../providers/servicesContext';
import { usePressStore } from '../doubleTap/pressStore';

/**
 * Returns the screen reader's focus to the control that opened an overlay when
 * that overlay closes. An overlay that replaces another inherits its opener.
 */
export function useFocusRestoration(overlayCount: number): void {
  const { desktopInput } = useServices();
  const openers = useRef<(HostInstance | null)[]>([]);

  useEffect(() => {
    while (openers.current.length < overlayCount) {
      openers.current.push(usePressStore.getState().lastPressedView);
    }
    const [opener] = openers.current.splice(overlayCount);
    // With `desktopInput`, releasing its focus trap restores the focus.
    if (opener?.isConnected && !desktopInput) {
      AccessibilityInfo.sendAccessibilityEvent(opener, 'focus');
    }
  }, [desktopInput, overlayCount]);
}
