import {
  useEffect,
  useRef,
  type ComponentPropsWithRef,
  type ComponentRef,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { CoveredContext } from '../../providers/coveredContext';
import { useServices } from '../../providers/servicesContext';
import { DoubleTapShield } from '../doubleTap/DoubleTapShield';
import { ToastHost } from '../Toast';
import { closeTopOverlay, useOverlayStore, type Overlay } from './overlayStore';
import { useFocusRestoration } from './useFocusRestoration';

/** Fills the window. While covered it is hidden from screen readers, Tab and Android's Back. */
function Layer({
  isCovered,
  children,
  ...viewProps
}: ComponentPropsWithRef<typeof View> & { isCovered: boolean }) {
  return (
    <View
      {...viewProps}
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={StyleSheet.absoluteFill}
    >
      <CoveredContext value={isCovered}>{children}</CoveredContext>
    </View>
  );
}

function OverlayLayer({
  overlay,
  isTop,
}: {
  overlay: Overlay;
  isTop: boolean;
}) {
  const { desktopInput } = useServices();
  const viewRef = useRef<ComponentRef<typeof View>>(null);
  useAndroidBack(isTop ? closeTopOverlay : undefined);

  useEffect(() => {
    const view = viewRef.current;
    if (!isTop || !view) {
      return;
    }
    if (desktopInput) {
      return desktopInput.trapFocus(view, closeTopOverlay);
    }
    AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
  }, [desktopInput, isTop]);

  return (
    <Layer
      ref={viewRef}
      isCovered={!isTop}
      role={overlay.role}
      aria-label={overlay.label}
      aria-modal={isTop}
      onAccessibilityEscape={overlay.onClose}
    >
      {overlay.content}
    </Layer>
  );
}

/**
 * Stacks the whole interface in one window: `children`, then each `AppModal` in
 * the order of opening, then the toast, then the double-tap shield.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const overlays = useOverlayStore(state => state.overlays);
  useFocusRestoration(overlays.length);
  return (
    <>
      <Layer isCovered={overlays.length > 0}>{children}</Layer>
      {overlays.map(overlay => (
        <OverlayLayer
          key={overlay.id}
          overlay={overlay}
          isTop={overlay === overlays.at(-1)}
        />
      ))}
      <ToastHost />
      <DoubleTapShield />
    </>
  );
}
