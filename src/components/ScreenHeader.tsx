import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorRole } from '../theme/colors';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { BackButton } from './BackButton';

interface ScreenHeaderProps {
  title: string;
  color?: ColorRole;
  /** Shown after the title. */
  children?: ReactNode;
}

/** The Back button and title of a screen above the tabs. */
export function ScreenHeader({ title, color, children }: ScreenHeaderProps) {
  return (
    <View style={styles.header}>
      <BackButton color={color} />
      <AppText
        role="heading"
        variant="title"
        color={color}
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 6,
    paddingRight: SPACING.md,
  },
  title: { flex: 1 },
});
