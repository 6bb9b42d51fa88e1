import { PixelRatio, StyleSheet, View } from 'react-native';
import { DesignImage } from '../../../../components/DesignImage';
import { PressableScale } from '../../../../components/PressableScale';
import type { Project } from '../../../../document/types';
import { RADIUS } from '../../../../theme/tokens';
import { TILE_GAP, type ExploreLayout } from './useExploreLayout';

/** Gradients gain nothing visible from a denser render. */
const MAX_PIXEL_RATIO = 2;

interface CandidateGridProps {
  candidates: Project[];
  layout: ExploreLayout;
  onSelect: (candidate: Project) => void;
}

export function CandidateGrid({
  candidates,
  layout: { tileSize, gridWidth },
  onSelect,
}: CandidateGridProps) {
  const pixelRatio = Math.min(PixelRatio.get(), MAX_PIXEL_RATIO);
  const pixelSize = {
    width: Math.round(tileSize.width * pixelRatio),
    height: Math.round(tileSize.height * pixelRatio),
  };

  return (
    <View style={[styles.grid, { width: gridWidth }]}>
      {candidates.map((candidate, index) => (
        <PressableScale
          key={index}
          aria-label={`Candidate ${index + 1}`}
          onPress={() => onSelect(candidate)}
          style={styles.tile}
        >
          <DesignImage
            design={candidate}
            pixelSize={pixelSize}
            style={[styles.tile, tileSize]}
          />
        </PressableScale>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: TILE_GAP,
  },
  tile: { borderRadius: RADIUS.control },
});
