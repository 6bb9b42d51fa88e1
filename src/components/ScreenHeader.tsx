import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorRole } from '../theme/colors';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title: string;
  color?: ColorRole;
  /** Shown after the title. */
  children?: ReactNode;
}

/** The Back button and title of a screen above the tabs. */
export function ScreenHeader({ title, color, children }: ScreenHeaderProps) {
  const navigation = useNavigation();
  const goBack = () => {
    // The first tap of a double tap moves the focus, so the second does nothing.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-back"
        label="Back"
        color={color}
        onPress={goBack}
      />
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
    gap: SPACING.xs,
    padding: 6,
    paddingRight: SPACING.md,
  },
  title: { flex: 1 },
});
