import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PressableScale } from '../../components/PressableScale';
import { createThemedStyles } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';

/** A pill in the top right corner of the banner. */
export function SurpriseButton({ onPress }: { onPress: () => void }) {
  const styles = useStyles();
  return (
    <PressableScale
      aria-label="Surprise me"
      onPress={onPress}
      style={styles.target}
    >
      <View style={styles.pill}>
        <Icon name="dice-outline" size={17} color="artworkLight" />
        <AppText variant="captionStrong" color="artworkLight" isCompact>
          Surprise me
        </AppText>
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { position: 'absolute', top: 0, right: 0, padding: SPACING.sm },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 34,
    paddingHorizontal: 12,
    borderRadius: RADIUS.card,
    backgroundColor: colors.artworkScrim,
  },
}));
