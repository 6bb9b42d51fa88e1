import { useEffect, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { createThemedStyles } from '../theme/theme';
import { DURATION_MS, RADIUS, SPACING } from '../theme/tokens';
import { AppModal } from './AppModal';
import { AppText } from './AppText';
import { HintedScrollView } from './HintedScrollView';
import { IconButton } from './IconButton';

const RISE_DISTANCE = 48;

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** Width of the centred panel in a wide window. */
  panelWidth?: number;
}

/** A bottom sheet on phones and a centred panel on tablets, visible while mounted. */
export function Sheet({
  title,
  onClose,
  children,
  footer,
  panelWidth = 480,
}: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowWidth = useWindowDimensions().width;
  const isWide = useIsWideLayout();
  const entrance = useSharedValue(0);

  useEffect(() => {
    entrance.set(
      withTiming(1, {
        duration: DURATION_MS.enter,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [entrance]);

  const fadeStyle = useAnimatedStyle(() => ({ opacity: entrance.get() }));
  const riseStyle = useAnimatedStyle(() => ({
    opacity: entrance.get(),
    transform: [{ translateY: (1 - entrance.get()) * RISE_DISTANCE }],
  }));
  const bottomInset = Math.max(insets.bottom, SPACING.md);
  const sideInset = Math.max(insets.left, insets.right, SPACING.xl);
  const width = Math.min(panelWidth, windowWidth - 2 * sideInset);
  const placementStyle = isWide
    ? [styles.centeredPanel, { width, marginBottom: bottomInset }]
    : { paddingBottom: bottomInset };

  return (
    <AppModal label={title} onClose={onClose}>
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.backdrop, fadeStyle]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, isWide && styles.centeredContainer]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            placementStyle,
            { marginTop: insets.top + SPACING.md },
            riseStyle,
          ]}
        >
          <View style={styles.header}>
            <AppText
              role="heading"
              variant="title"
              numberOfLines={1}
              style={styles.title}
            >
              {title}
            </AppText>
            <IconButton
              icon="close"
              label="Close"
              color="textMuted"
              onPress={onClose}
            />
          </View>
          <HintedScrollView contentContainerStyle={styles.content}>
            {children}
          </HintedScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </AppModal>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: 'flex-end' },
  centeredContainer: { justifyContent: 'center', alignItems: 'center' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.panel,
    boxShadow: shadows.bar,
  },
  centeredPanel: {
    borderRadius: RADIUS.sheet,
    paddingBottom: SPACING.md,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    paddingTop: 10,
  },
  title: { flex: 1 },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
  },
}));
