import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { compareLightness } from '../../color/distance';
import { formatViewColor } from '../../color/viewColor';
import { ASPECT_RATIO_VALUES } from '../../document/aspectRatio';
import { createBlankProject } from '../../document/blankProject';
import { useServices } from '../../providers/servicesContext';
import { createThemedStyles } from '../../theme/theme';
import { RADIUS } from '../../theme/tokens';
import { fitAspectInside, type Size } from '../../utils/geometry';
import { getItem } from '../../utils/getItem';
import { GradientPreview } from './GradientPreview';

const PREVIEW_LONG_EDGE = 500;

/** A drawn sunset, and beside it a gradient in the same colours. */
export function ImportIllustration({ bounds }: { bounds: Size }) {
  const styles = useStyles();
  const { LinearGradient } = useServices().views;
  const [design] = useState(createBlankProject);
  const shades = [...design.palette]
    .sort(compareLightness)
    .map(formatViewColor);
  const getShade = (lightness: number) =>
    getItem(shades, Math.round(lightness * (shades.length - 1)));
  const size = fitAspectInside(ASPECT_RATIO_VALUES[design.aspectRatio], {
    width: bounds.width * 0.46,
    height: bounds.height * 0.8,
  });

  return (
    <View aria-hidden style={styles.cards}>
      <View style={[styles.card, styles.photoCard, size]}>
        <LinearGradient
          colors={[0.2, 0.5, 0.8, 1].map(getShade)}
          start={{ x: 0, y: 0 }}
          end={{ x: 0, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.sun, { backgroundColor: getShade(1) }]} />
        <View
          style={[
            styles.hill,
            styles.farHill,
            { backgroundColor: getShade(0.2) },
          ]}
        />
        <View
          style={[
            styles.hill,
            styles.nearHill,
            { backgroundColor: getShade(0) },
          ]}
        />
      </View>
      <GradientPreview
        design={design}
        longEdge={PREVIEW_LONG_EDGE}
        style={[styles.card, styles.gradientCard, size]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  cards: { flexDirection: 'row' },
  card: {
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    boxShadow: shadows.bar,
  },
  photoCard: { transform: [{ translateX: 10 }, { rotate: '-7deg' }] },
  gradientCard: { transform: [{ translateX: -10 }, { rotate: '6deg' }] },
  sun: {
    position: 'absolute',
    left: '38%',
    top: '36%',
    width: '30%',
    aspectRatio: 1,
    borderRadius: '50%',
  },
  hill: {
    position: 'absolute',
    width: '100%',
    aspectRatio: 1,
    borderRadius: RADIUS.control,
    transform: [{ scaleY: 0.8 }, { rotate: '45deg' }],
  },
  farHill: { left: '26%', top: '64%' },
  nearHill: { left: '-26%', top: '60%' },
}));
