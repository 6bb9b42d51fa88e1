import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import type { IconName } from '../../../theme/iconName';
import { createThemedStyles } from '../../../theme/theme';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/tokens';

const PILL_HEIGHT = 36;
const CORNER_INSET = { side: 10, bottom: 4 };

interface StageButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  readout?: string;
  corner: 'left' | 'right';
  onPress: () => void;
}

/** A pill in a bottom corner of the stage, legible over any artwork. */
export function StageButton({
  icon,
  label,
  readout,
  corner,
  onPress,
}: StageButtonProps) {
  const styles = useStyles();
  return (
    <PressableScale
      aria-label={readout === undefined ? label : `${label}, ${readout}`}
      onPress={onPress}
      style={[styles.target, styles[corner]]}
    >
      <View style={styles.pill}>
        <Icon name={icon} size={18} color="onStage" />
        {readout !== undefined && (
          <AppText variant="readout" color="onStage" style={styles.readout}>
            {readout}
          </AppText>
        )}
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    position: 'absolute',
    bottom: CORNER_INSET.bottom,
    padding: (MIN_TOUCH_SIZE - PILL_HEIGHT) / 2,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  left: { left: CORNER_INSET.side },
  right: { right: CORNER_INSET.side },
  pill: {
    minHeight: PILL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: PILL_HEIGHT / 2,
    borderWidth: 1,
    borderColor: colors.barBorder,
    backgroundColor: colors.stageControl,
  },
  readout: { marginHorizontal: SPACING.xs },
}));
