import { useIsFocused } from '@react-navigation/native';
import { useId, useLayoutEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Keyboard } from 'react-native';
import {
  putOverlay,
  removeOverlay,
  type Overlay,
} from './overlay/overlayStore';
import { useContextBridge } from './overlay/useContextBridge';

interface AppModalProps extends Pick<Overlay, 'label' | 'onClose'> {
  role?: Overlay['role'];
  children: ReactNode;
}

function OverlayPortal({
  role = 'dialog',
  label,
  onClose,
  children,
}: AppModalProps) {
  const id = useId();
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);
  const content = useContextBridge(
    <ErrorBoundary fallback={null} onError={error => setFailure({ error })}>
      {children}
    </ErrorBoundary>,
  );

  useLayoutEffect(() => {
    // Runs before `children` mount, so it blurs only a field that they cover.
    Keyboard.dismiss();
    return () => removeOverlay(id);
  }, [id]);

  useLayoutEffect(() => putOverlay({ id, role, label, content, onClose }));

  if (failure) {
    // Passes a rendering error in `children` to the boundary of their own screen.
    throw failure.error;
  }
  return null;
}

/**
 * A transparent full-window layer in `OverlayHost`, visible while mounted on the
 * focused screen. React Native's `Modal` is unsuitable: no view can be drawn above
 * it, react-native-share can dismiss its view controller on iOS, and on Android it
 * attaches an `autoFocus` field while its window cannot take the keyboard.
 */
export function AppModal(props: AppModalProps) {
  // An incoming file opens another screen, which the layer would cover.
  return useIsFocused() && <OverlayPortal {...props} />;
}
