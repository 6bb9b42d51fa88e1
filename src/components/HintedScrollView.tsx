import { useRef, useState, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useServices } from '../providers/servicesContext';
import { useTheme } from '../theme/theme';
import { SPACING } from '../theme/tokens';
import { Icon } from './Icon';

/** Overflow up to this height past the padding is a control's own blank margin. */
const MAX_IGNORED_OVERFLOW = SPACING.xs;
const SCROLL_EVENT_INTERVAL_MS = 16;

interface HintedScrollViewProps {
  contentContainerStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

function getBottomPadding(style: StyleProp<ViewStyle>): number {
  const { paddingBottom, paddingVertical, padding } =
    StyleSheet.flatten(style) ?? {};
  return Number(paddingBottom ?? paddingVertical ?? padding ?? 0);
}

/** Scrolls on the panel colour. While content lies below, its lower edge fades behind a chevron. */
export function HintedScrollView({
  contentContainerStyle,
  children,
}: HintedScrollViewProps) {
  const { colors } = useTheme();
  const { LinearGradient } = useServices().views;
  const metrics = useRef({ contentHeight: 0, visibleHeight: 0, offset: 0 });
  const [isScrollable, setIsScrollable] = useState(false);
  const [hasContentBelow, setHasContentBelow] = useState(false);

  const updateMetrics = (changes: Partial<typeof metrics.current>) => {
    metrics.current = { ...metrics.current, ...changes };
    const { contentHeight, visibleHeight, offset } = metrics.current;
    setIsScrollable(contentHeight > visibleHeight);
    const contentBottom =
      contentHeight - getBottomPadding(contentContainerStyle);
    setHasContentBelow(
      contentBottom - visibleHeight - offset > MAX_IGNORED_OVERFLOW,
    );
  };

  return (
    <View style={styles.container}>
      <ScrollView
        tabIndex={isScrollable ? 0 : undefined}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onLayout={({ nativeEvent }) =>
          updateMetrics({ visibleHeight: nativeEvent.layout.height })
        }
        onContentSizeChange={(_width, contentHeight) =>
          updateMetrics({ contentHeight })
        }
        onScroll={({ nativeEvent }) =>
          updateMetrics({ offset: nativeEvent.contentOffset.y })
        }
        contentContainerStyle={contentContainerStyle}
      >
        {children}
      </ScrollView>
      {hasContentBelow && (
        <View style={styles.hint}>
          <LinearGradient
            colors={[
              colors.panelTransparent,
              colors.panel,
              colors.panel,
              colors.panel,
            ]}
            start={{ x: 0, y: 0 }}
            end={{ x: 0, y: 1 }}
            style={StyleSheet.absoluteFill}
          />
          <Icon name="chevron-down" size={14} color="textMuted" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, flexShrink: 1 },
  hint: {
    position: 'absolute',
    // Keeps clear of a centred panel's rounded corners.
    left: SPACING.sm,
    right: SPACING.sm,
    bottom: 0,
    height: 22,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
});
