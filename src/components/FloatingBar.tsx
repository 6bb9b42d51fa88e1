import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import type { IconName } from '../theme/iconName';
import { createThemedStyles } from '../theme/theme';
import { RADIUS } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

/** The bar is lower than this in a short window. */
export const FLOATING_BAR_HEIGHT = 66;
const REGULAR_METRICS = { height: FLOATING_BAR_HEIGHT, padding: 6 };
const SHORT_METRICS = { height: 54, padding: 3 };
const ITEM_RADIUS = RADIUS.bar - REGULAR_METRICS.padding;
/** Five labels must fit across a 320 pt window. */
const MAX_LABEL_SCALE = 1.1;

export interface FloatingBarItem<Key extends string> {
  key: Key;
  label: string;
  icon: IconName;
}

interface FloatingBarProps<Key extends string> {
  items: FloatingBarItem<Key>[];
  activeKey: string | null;
  onSelect: (key: Key) => void;
  style?: StyleProp<ViewStyle>;
}

export function useFloatingBarMetrics() {
  return useIsShortWindow() ? SHORT_METRICS : REGULAR_METRICS;
}

/** The dark bar shared by the home tabs and the Editor's tools. */
export function FloatingBar<Key extends string>({
  items,
  activeKey,
  onSelect,
  style,
}: FloatingBarProps<Key>) {
  const styles = useStyles();
  const metrics = useFloatingBarMetrics();
  const borderRadius = ITEM_RADIUS + metrics.padding;
  return (
    <View role="tablist" style={[styles.bar, metrics, { borderRadius }, style]}>
      {items.map(({ key, label, icon }) => {
        const isActive = key === activeKey;
        const color = isActive ? 'onAccent' : 'onBar';
        return (
          <PressableScale
            key={key}
            role="tab"
            aria-label={label}
            aria-selected={isActive}
            onPress={() => onSelect(key)}
            style={[styles.item, isActive && styles.activeItem]}
          >
            <Icon name={icon} color={color} />
            <AppText
              variant="captionStrong"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {label}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  bar: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.barBorder,
    backgroundColor: colors.bar,
    boxShadow: shadows.bar,
  },
  item: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: ITEM_RADIUS,
  },
  activeItem: { backgroundColor: colors.accent },
}));
