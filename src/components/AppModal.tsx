import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

interface AppModalProps {
  /** Read by screen readers. */
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A transparent full-window layer, visible while mounted on the focused screen.
 * iOS cannot present a modal while another is closing, so a flow of several
 * steps keeps one mounted and changes its children.
 */
export function AppModal({ label, onClose, children }: AppModalProps) {
  // An incoming file opens another screen, which the modal would cover.
  const isFocused = useIsFocused();
  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>{children}</GestureHandlerRootView>
    </Modal>
  );
}
