import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../theme/theme';
import { SPACING } from '../theme/tokens';

export function Card({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createThemedStyles(({ surfaces }) => ({
  card: { ...surfaces.card, padding: SPACING.md, gap: 12 },
}));
