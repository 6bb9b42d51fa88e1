import {
  Image,
  StyleSheet,
  View,
  type ImageSourcePropType,
} from 'react-native';
import { useIsLandscapePhone } from '../hooks/useIsLandscapePhone';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { createThemedStyles } from '../theme/theme';
import { RADIUS } from '../theme/tokens';
import { AppText } from './AppText';

/** Larger text would reach the light part of the picture. */
const MAX_TEXT_SCALE = 1.15;

interface BannerProps {
  title: string;
  subtitle: string;
  /** Stretched to the banner, and dark behind the text. */
  image: ImageSourcePropType;
}

export function Banner({ title, subtitle, image }: BannerProps) {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  const hasSubtitle = !useIsLandscapePhone();

  return (
    <View
      style={[
        styles.banner,
        isShortWindow && styles.shortBanner,
        !hasSubtitle && styles.titleBanner,
      ]}
    >
      <Image
        aria-hidden
        source={image}
        resizeMode="stretch"
        style={styles.image}
      />
      <AppText
        role="heading"
        variant="display"
        color="artworkLight"
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
      >
        {title}
      </AppText>
      {hasSubtitle && (
        <AppText
          variant="label"
          color="artworkLight"
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    minHeight: 136,
    justifyContent: 'flex-end',
    paddingHorizontal: 18,
    paddingVertical: 15,
    borderRadius: RADIUS.sheet,
    overflow: 'hidden',
    backgroundColor: colors.bar,
  },
  shortBanner: { minHeight: 0 },
  titleBanner: { paddingVertical: 9 },
  image: { ...StyleSheet.absoluteFill, width: 'auto', height: 'auto' },
}));
