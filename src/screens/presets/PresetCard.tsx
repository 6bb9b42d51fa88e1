import { memo } from 'react';
import { PixelRatio, View } from 'react-native';
import { ArtworkCard } from '../../components/ArtworkCard';
import { GRID_GUTTER } from '../../components/useCardGrid';
import type { LibraryView } from '../../presets/libraryView';
import type { Preset } from '../../presets/preset';
import { selectShortEdge } from '../../presets/presetThumbnail';
import type { Size } from '../../utils/geometry';
import { FavoriteButton } from './FavoriteButton';
import { PresetThumbnail } from './PresetThumbnail';

interface PresetCardProps {
  preset: Preset;
  view: LibraryView;
  /** In points. */
  pictureSize: Size;
  rowKey: string;
  isItemVisible: (rowKey: string) => boolean;
  onOpen: (preset: Preset) => void;
  onPreview: (preset: Preset) => void;
}

export const PresetCard = memo(function PresetCard({
  preset,
  view,
  pictureSize: { width, height },
  rowKey,
  isItemVisible,
  onOpen,
  onPreview,
}: PresetCardProps) {
  const { motion } = preset.projectTemplate;
  const shortEdge = selectShortEdge(Math.min(width, height) * PixelRatio.get());
  return (
    <View style={{ width: width + GRID_GUTTER }}>
      <ArtworkCard
        title={preset.name}
        picture={
          <PresetThumbnail
            preset={preset}
            view={view}
            shortEdge={shortEdge}
            isVisible={() => isItemVisible(rowKey)}
          />
        }
        pictureAspect={width / height}
        loopDurationSec={motion.enabled ? motion.durationSec : null}
        accessory={<FavoriteButton preset={preset} />}
        longPressLabel="Preview"
        onPress={() => onOpen(preset)}
        onLongPress={() => onPreview(preset)}
      />
    </View>
  );
});
