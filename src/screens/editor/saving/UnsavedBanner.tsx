import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { createThemedStyles } from '../../../theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../theme/tokens';

/** One line high, since it takes its space from the stage. */
export function UnsavedBanner({ onRetry }: { onRetry: () => void }) {
  const styles = useStyles();
  return (
    <View role="alert" aria-live="polite" style={styles.banner}>
      <Icon name="warning" size={18} color="warning" />
      <AppText
        variant="strong"
        isCompact
        color="warning"
        style={styles.message}
      >
        Changes not saved
      </AppText>
      <PressableScale aria-label="Retry" onPress={onRetry} style={styles.retry}>
        <AppText variant="strong" isCompact>
          Retry
        </AppText>
      </PressableScale>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
    marginHorizontal: SPACING.md,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.warningTint,
  },
  message: { flex: 1 },
  retry: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
}));
