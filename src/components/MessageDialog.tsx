import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFontScale } from '../hooks/useFontScale';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import type { IconName } from '../theme/iconName';
import { RADIUS, SPACING } from '../theme/tokens';
import { AppModal } from './AppModal';
import { AppText } from './AppText';
import { Button, type ButtonVariant } from './Button';
import { HintedScrollView } from './HintedScrollView';
import { IconBadge } from './IconBadge';
import { ModalPanel } from './overlay/ModalPanel';

/** Both are at the default text size. */
const DIALOG_WIDTH = 380;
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

/** A question or an error, visible while mounted on the focused screen, above any open `Sheet`. */
export function MessageDialog({
  icon,
  title,
  message,
  actions,
  onDismiss,
}: MessageDialogProps) {
  const fontScale = useFontScale();
  const hasIcon = !useIsShortWindow() || fontScale === 1;
  const insets = useSafeAreaInsets();
  const marginVertical = Math.max(insets.top, insets.bottom) + SPACING.md;
  const gridStyle = actions.length > 2 && {
    flexBasis: MIN_GRID_COLUMN_WIDTH * fontScale,
    paddingHorizontal: SPACING.xs,
  };

  return (
    <AppModal role="alertdialog" label={title} onClose={onDismiss}>
      <ModalPanel
        placement="center"
        onClose={onDismiss}
        style={[
          styles.dialog,
          { width: DIALOG_WIDTH * fontScale, marginVertical },
        ]}
      >
        <HintedScrollView contentContainerStyle={styles.content}>
          {hasIcon && <IconBadge icon={icon} size={44} />}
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
        </HintedScrollView>
      </ModalPanel>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    maxWidth: '88%',
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.sheet,
  },
  content: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
  },
  action: { flexGrow: 1 },
});
