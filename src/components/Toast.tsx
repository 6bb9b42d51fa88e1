import { View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { create } from 'zustand';
import { createThemedStyles } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { FLOATING_BAR_HEIGHT } from './FloatingBar';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

interface Toast {
  id: number;
  message: string;
  detail?: string;
}

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));
let nextToastId = 0;

/** Shows a passing message. An open `Sheet` covers it, so sheets use `Notice`. */
export function showToast(message: string, detail?: string): void {
  useToastStore.setState({ toast: { id: nextToastId++, message, detail } });
}

export function ToastHost() {
  const styles = useStyles();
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
      wrapperStyle={styles.wrapper}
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
  wrapper: {
    bottom: FLOATING_BAR_HEIGHT + SPACING.md,
    maxWidth: 480,
    alignSelf: 'center',
  },
  toast: {
    marginHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.barBorder,
  },
}));
