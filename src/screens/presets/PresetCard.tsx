import { memo } from 'react';
import { ArtworkCard } from '../../components/ArtworkCard';
import type { Preset } from '../../presets/preset';
import { FavoriteButton } from './FavoriteButton';
import { PresetThumbnail } from './PresetThumbnail';

interface PresetCardProps {
  preset: Preset;
  pictureAspect: number;
  isItemVisible: (presetId: string) => boolean;
  onOpen: (preset: Preset) => void;
  onPreview: (preset: Preset) => void;
}

export const PresetCard = memo(function PresetCard({
  preset,
  pictureAspect,
  isItemVisible,
  onOpen,
  onPreview,
}: PresetCardProps) {
  const { motion } = preset.projectTemplate;
  return (
    <ArtworkCard
      title={preset.name}
      picture={
        <PresetThumbnail
          preset={preset}
          isVisible={() => isItemVisible(preset.id)}
        />
      }
      pictureAspect={pictureAspect}
      loopDurationSec={motion.enabled ? motion.durationSec : null}
      accessory={<FavoriteButton preset={preset} />}
      longPressLabel="Preview"
      onPress={() => onOpen(preset)}
      onLongPress={() => onPreview(preset)}
    />
  );
});
