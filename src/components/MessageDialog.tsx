import { useIsFocused } from '@react-navigation/native';
import { ScrollView, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useFontScale } from '../hooks/useFontScale';
import type { IconName } from '../theme/iconName';
import { createThemedStyles } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Button, type ButtonVariant } from './Button';
import { IconBadge } from './IconBadge';

/** At the default text size. */
const MIN_GRID_COLUMN_WIDTH = 140;

interface DialogAction {
  label: string;
  variant?: ButtonVariant;
  onPress: () => void;
}

interface MessageDialogProps {
  icon: IconName;
  title: string;
  message: string;
  actions: DialogAction[];
  onDismiss: () => void;
}

/**
 * A question or an error, visible while mounted on the focused screen. It is not
 * a native modal, so it can appear as a `Sheet` closes, but never above an open one.
 */
export function MessageDialog({
  icon,
  title,
  message,
  actions,
  onDismiss,
}: MessageDialogProps) {
  const styles = useStyles();
  const fontScale = useFontScale();
  const isFocused = useIsFocused();
  if (!isFocused) {
    return null;
  }

  const gridStyle = actions.length > 2 && {
    flexBasis: MIN_GRID_COLUMN_WIDTH * fontScale,
    paddingHorizontal: SPACING.xs,
  };

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel="Dismiss"
        contentContainerStyle={styles.dialog}
      >
        <ScrollView
          role="alertdialog"
          aria-label={title}
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <IconBadge icon={icon} size={44} />
          <AppText role="heading" variant="title" numberOfLines={3}>
            {title}
          </AppText>
          <AppText color="textMuted">{message}</AppText>
          <View style={styles.actions}>
            {actions.map(action => (
              <Button
                key={action.label}
                {...action}
                style={[styles.action, gridStyle]}
              />
            ))}
          </View>
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dialog: {
    alignSelf: 'center',
    width: 380,
    maxWidth: '88%',
    maxHeight: '92%',
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.panel,
  },
  content: { gap: SPACING.sm, padding: SPACING.lg },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
  },
  action: { flexGrow: 1 },
}));
