import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconBadge } from '../../../components/IconBadge';
import { IconButton } from '../../../components/IconButton';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import type { IconName } from '../../../theme/iconName';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/tokens';
import { usePanelShape } from '../usePanelShape';

interface PanelHeaderProps {
  /** Omitted where `children` start with tabs. */
  title?: string;
  /** Shown in a tablet's inspector. */
  icon: IconName;
  /** Shows a button that returns to the layer list. */
  onBack?: () => void;
  /** Controls at the end of the row. */
  children?: ReactNode;
}

export function PanelHeader({
  title,
  icon,
  onBack,
  children,
}: PanelHeaderProps) {
  const { isTall } = usePanelShape();
  useAndroidBack(onBack);
  return (
    <View style={[styles.header, !title && !isTall && styles.tabHeader]}>
      {isTall && !onBack && (
        <View style={styles.badge}>
          <IconBadge icon={icon} />
        </View>
      )}
      {onBack && (
        <IconButton
          icon="chevron-back"
          label="All layers"
          onPress={onBack}
          style={styles.backButton}
        />
      )}
      {title && (
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={1}
          isCompact
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.md,
    marginTop: SPACING.sm,
  },
  tabHeader: { marginTop: 0 },
  badge: { marginRight: SPACING.sm },
  backButton: { marginLeft: -12, marginRight: -SPACING.xs },
  title: { flex: 1 },
});
