import { StyleSheet } from 'react-native';
import { SPACING } from '../theme/tokens';

/** Two buttons in equal halves. Large text widens one, or stacks them, before it wraps. */
export const buttonPairStyles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
