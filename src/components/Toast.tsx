import {
  AccessibilityInfo,
  Dimensions,
  Keyboard,
  Platform,
  View,
} from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { createThemedStyles } from '../theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { usePressStore } from './doubleTap/pressStore';
import { FLOATING_BAR_HEIGHT } from './FloatingBar';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;
/** Clears a screen's top bar. */
const TOP_OFFSET = MIN_TOUCH_SIZE + SPACING.xs;
const BOTTOM_OFFSET = FLOATING_BAR_HEIGHT + SPACING.md;

interface Toast {
  id: number;
  message: string;
  detail?: string;
  edge: 'top' | 'bottom';
}

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));
let nextToastId = 0;

/** Returns the window's edge that is farther from the last press and clear of the keyboard. */
function selectEdge(): Toast['edge'] {
  const position = usePressStore.getState().lastPressPosition;
  const isPressInTopHalf =
    position !== null && position.y < Dimensions.get('window').height / 2;
  return isPressInTopHalf && !Keyboard.isVisible() ? 'bottom' : 'top';
}

/** Shows a passing message above any sheet, away from the pressed control. It takes no touches. */
export function showToast(message: string, detail?: string): void {
  useToastStore.setState({
    toast: { id: nextToastId++, message, detail, edge: selectEdge() },
  });
  // iOS has no live regions.
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibility(
      detail ? `${message}. ${detail}` : message,
    );
  }
}

export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore(state => state.toast);
  if (!toast) {
    return null;
  }

  return (
    <Snackbar
      key={toast.id}
      visible
      duration={toast.detail ? LONG_DURATION_MS : SHORT_DURATION_MS}
      onDismiss={() => useToastStore.setState({ toast: null })}
      wrapperStyle={[
        styles.wrapper,
        toast.edge === 'top'
          ? { top: insets.top + TOP_OFFSET, bottom: 'auto' }
          : { bottom: BOTTOM_OFFSET },
      ]}
      contentStyle={styles.content}
      style={styles.toast}
    >
      <View role="status">
        <AppText variant="strong" color="onAccent">
          {toast.message}
        </AppText>
        {toast.detail !== undefined && (
          <AppText color="onBar">{toast.detail}</AppText>
        )}
      </View>
    </Snackbar>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // A negative `flex` fits the toast to its text, up to the wrapper's width.
  content: { flex: -1, pointerEvents: 'none' },
  wrapper: {
    maxWidth: 480,
    alignSelf: 'center',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
  },
  toast: {
    maxWidth: '100%',
    marginHorizontal: 0,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.barBorder,
  },
}));
