import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { RADIUS, SPACING } from '../theme/tokens';
import { AppModal } from './AppModal';
import { HintedScrollView } from './HintedScrollView';
import { IconButton } from './IconButton';
import { NameText } from './NameText';
import { ModalPanel } from './overlay/ModalPanel';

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
  const insets = useSafeAreaInsets();
  const windowWidth = useWindowDimensions().width;
  const isWide = useIsWideLayout();
  const bottomInset = Math.max(insets.bottom, SPACING.md);
  const sideInset = Math.max(insets.left, insets.right, SPACING.xl);
  const width = Math.min(panelWidth, windowWidth - 2 * sideInset);
  const placementStyle = isWide
    ? [styles.centeredPanel, { width, marginBottom: bottomInset }]
    : { paddingBottom: bottomInset };

  return (
    <AppModal label={title} onClose={onClose}>
      <ModalPanel
        placement={isWide ? 'center' : 'bottom'}
        onClose={onClose}
        style={[
          styles.panel,
          placementStyle,
          { marginTop: insets.top + SPACING.md },
        ]}
      >
        <View style={styles.header}>
          <NameText
            name={title}
            role="heading"
            variant="title"
            numberOfLines={isWide ? 1 : 2}
            style={styles.title}
          />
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
      </ModalPanel>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  panel: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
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
});
