import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import type { IconName } from '../theme/iconName';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { IconBadge } from './IconBadge';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The next step that the user can take. */
  action?: ReactNode;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  const isShortWindow = useIsShortWindow();
  return (
    <View style={[styles.container, isShortWindow && styles.shortContainer]}>
      {!isShortWindow && <IconBadge icon={icon} size={56} />}
      <AppText role="heading" variant="title" style={styles.text}>
        {title}
      </AppText>
      <AppText color="textMuted" style={styles.text}>
        {message}
      </AppText>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.xl },
  shortContainer: { paddingVertical: SPACING.md },
  text: { maxWidth: 360, textAlign: 'center' },
  action: { marginTop: SPACING.sm },
});
