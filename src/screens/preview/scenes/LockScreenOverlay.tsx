import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../../components/Icon';
import { createThemedStyles } from '../../../theme/theme';
import { SPACING } from '../../../theme/tokens';
import { getFreeRect, isLandscape } from '../previewLayout';
import { FLEX_ALIGNMENTS, type SceneOverlayProps } from './sceneProps';
import { MeasuredText, SceneText } from './SceneText';

const SHORTCUT_ICONS = ['flashlight', 'camera'] as const;
const SHORTCUT_SIZE = 50;
const MAX_CLOCK_FONT_SIZE = 150;

function formatClock(date: Date): string {
  const time = date.toLocaleTimeString([], {
    hour: 'numeric',
    minute: '2-digit',
  });
  // A lock screen follows the locale's hour cycle but omits the day period.
  return /\d+\D\d+/.exec(time)?.[0] ?? time;
}

export function LockScreenOverlay({
  size,
  alignment,
  color,
  onTextLayout,
}: SceneOverlayProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [now] = useState(() => new Date());
  const clockFontSize = Math.min(
    MAX_CLOCK_FONT_SIZE,
    0.25 * Math.min(size.width, size.height),
  );
  const freeRect = getFreeRect(size, insets);
  const clockStyle = {
    alignSelf: FLEX_ALIGNMENTS[alignment],
    alignItems: FLEX_ALIGNMENTS[alignment],
    marginTop: Math.max(0.13 * size.height, freeRect.y),
    marginHorizontal: freeRect.x + SPACING.md,
  };

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <MeasuredText onLayout={onTextLayout} style={clockStyle}>
        <SceneText
          variant="strong"
          fontSize={0.2 * clockFontSize}
          color={color}
        >
          {now.toLocaleDateString([], {
            weekday: 'long',
            day: 'numeric',
            month: 'long',
          })}
        </SceneText>
        <SceneText variant="clock" fontSize={clockFontSize} color={color}>
          {formatClock(now)}
        </SceneText>
      </MeasuredText>
      {!isLandscape(size) && (
        <View style={styles.shortcuts}>
          {SHORTCUT_ICONS.map(icon => (
            <View key={icon} style={styles.shortcut}>
              <Icon name={icon} size={22} color="artworkLight" />
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, justifyContent: 'space-between' },
  shortcuts: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginHorizontal: 46,
    marginBottom: SPACING.lg,
  },
  shortcut: {
    width: SHORTCUT_SIZE,
    height: SHORTCUT_SIZE,
    borderRadius: SHORTCUT_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.artworkOutline,
  },
}));
