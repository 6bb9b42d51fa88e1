import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FloatingBar } from '../../components/FloatingBar';
import { IconButton } from '../../components/IconButton';
import { createThemedStyles } from '../../theme/theme';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { SCENE_KEYS, SCENES, type SceneKey } from './scenes/registry';

const SCENE_ITEMS = SCENE_KEYS.map(key => ({ key, ...SCENES[key] }));
const CONTROL_WIDTH = 380;

interface PreviewControlsProps {
  isLandscape: boolean;
  sceneKey: SceneKey;
  onSceneChange: (sceneKey: SceneKey) => void;
  /** Null for a still design. */
  isPlaying: boolean | null;
  onPlayingChange: (isPlaying: boolean) => void;
  alignmentPicker: ReactNode;
  contrastCard: ReactNode;
  onClose: () => void;
}

export function PreviewControls({
  isLandscape,
  sceneKey,
  onSceneChange,
  isPlaying,
  onPlayingChange,
  alignmentPicker,
  contrastCard,
  onClose,
}: PreviewControlsProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.container, insets]}>
      <View style={styles.topRow}>
        <IconButton
          icon="close"
          label="Close"
          color="onStage"
          onPress={onClose}
          style={styles.cornerButton}
        />
        <View style={isLandscape ? styles.belowClose : styles.topCenter}>
          {alignmentPicker}
        </View>
        {isPlaying !== null && (
          <IconButton
            icon={isPlaying ? 'pause' : 'play'}
            label={isPlaying ? 'Pause' : 'Play'}
            color="onStage"
            isRepeatable
            onPress={() => onPlayingChange(!isPlaying)}
            style={styles.cornerButton}
          />
        )}
      </View>
      <View style={[styles.bottomGroup, isLandscape && styles.bottomRow]}>
        {contrastCard && (
          <View style={[styles.control, isLandscape && styles.leadingControl]}>
            {contrastCard}
          </View>
        )}
        <FloatingBar
          items={SCENE_ITEMS}
          activeKey={sceneKey}
          onSelect={onSceneChange}
          style={styles.control}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    justifyContent: 'space-between',
    padding: SPACING.md,
    pointerEvents: 'box-none',
  },
  topRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  topCenter: {
    position: 'absolute',
    left: MIN_TOUCH_SIZE,
    right: MIN_TOUCH_SIZE,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  belowClose: {
    marginTop: MIN_TOUCH_SIZE + SPACING.sm,
    marginLeft: -MIN_TOUCH_SIZE,
    marginRight: 'auto',
  },
  cornerButton: {
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.barBorder,
    backgroundColor: colors.stageControl,
  },
  bottomGroup: {
    alignItems: 'center',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  // The bar keeps to one side, so that it does not move when the card appears.
  bottomRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
  },
  leadingControl: { marginRight: 'auto' },
  control: { flexShrink: 1, width: CONTROL_WIDTH, maxWidth: '100%' },
}));
