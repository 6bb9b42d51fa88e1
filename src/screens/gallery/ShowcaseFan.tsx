import { Image, View } from 'react-native';
import centerImage from '../../assets/showcase/center.webp';
import leftImage from '../../assets/showcase/left.webp';
import rightImage from '../../assets/showcase/right.webp';
import { createThemedStyles } from '../../theme/theme';

const CARD_ASPECT = 3 / 4;

/** Back to front. Offsets are fractions of the fan's height. */
const CARDS = [
  { image: leftImage, offset: -0.44, rotate: '-9deg', scale: 0.8 },
  { image: rightImage, offset: 0.44, rotate: '9deg', scale: 0.8 },
  { image: centerImage, offset: 0, rotate: '0deg', scale: 1 },
];

/** The fan's width divided by its height. */
export const SHOWCASE_ASPECT = 1.65;

/** Three finished pieces, overlapping. */
export function ShowcaseFan({ height }: { height: number }) {
  const styles = useStyles();
  const shape = {
    width: height * CARD_ASPECT,
    height,
    borderRadius: height / 10,
  };
  return (
    <View aria-hidden style={[styles.fan, { height }]}>
      {CARDS.map(({ image, offset, rotate, scale }) => (
        <View
          key={offset}
          style={[
            styles.card,
            shape,
            {
              transform: [
                { translateX: offset * height },
                { rotate },
                { scale },
              ],
            },
          ]}
        >
          <Image source={image} style={shape} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  fan: { alignSelf: 'stretch', alignItems: 'center' },
  card: {
    position: 'absolute',
    backgroundColor: colors.track,
    boxShadow: shadows.bar,
  },
}));
