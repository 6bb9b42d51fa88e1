import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { PressableScale } from '../../../components/PressableScale';
import { SWATCH_COUNT_RANGE } from '../../../document/limits';
import { removeSwatch, toggleSwatchLock } from '../../../edits/palette';
import { createThemedStyles } from '../../../theme/theme';
import { MIN_TOUCH_SIZE } from '../../../theme/tokens';
import { useEditor, useEditorState } from '../editorContext';

interface LockSwatchButtonProps {
  swatchIndex: number;
  isLocked: boolean;
}

export function LockSwatchButton({
  swatchIndex,
  isLocked,
}: LockSwatchButtonProps) {
  const styles = useStyles();
  const { applyEdit } = useEditor();
  return (
    <PressableScale
      role="switch"
      aria-label={`Lock swatch ${swatchIndex + 1}`}
      aria-checked={isLocked}
      onPress={() =>
        applyEdit(isLocked ? 'Unlock swatch' : 'Lock swatch', project =>
          toggleSwatchLock(project, swatchIndex),
        )
      }
      style={styles.button}
    >
      <View style={[styles.badge, isLocked && styles.lockedBadge]}>
        <Icon
          name={isLocked ? 'lock-closed' : 'lock-open-outline'}
          size={16}
          color={isLocked ? 'accentText' : 'textMuted'}
        />
      </View>
    </PressableScale>
  );
}

export function RemoveSwatchButton({ swatchIndex }: { swatchIndex: number }) {
  const { applyEdit } = useEditor();
  const swatchCount = useEditorState(state => state.project.palette.length);
  return (
    <IconButton
      icon="remove-circle-outline"
      label={`Remove swatch ${swatchIndex + 1}`}
      color="danger"
      disabled={swatchCount <= SWATCH_COUNT_RANGE.min}
      onPress={() =>
        applyEdit('Remove swatch', project =>
          removeSwatch(project, swatchIndex),
        )
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    width: 30,
    height: 30,
    borderRadius: 15,
    alignItems: 'center',
    justifyContent: 'center',
  },
  lockedBadge: { backgroundColor: colors.accentTint },
}));
