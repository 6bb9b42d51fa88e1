import type { StyleProp, ViewStyle } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { useHaptics } from '../../hooks/useHaptics';
import type { Preset } from '../../presets/preset';
import { useSettings, useSettingsStore } from '../../providers/settingsContext';
import { useUpdateSettings } from '../useUpdateSettings';

interface FavoriteButtonProps {
  preset: Preset;
  style?: StyleProp<ViewStyle>;
}

export function FavoriteButton({ preset, style }: FavoriteButtonProps) {
  const settingsStore = useSettingsStore();
  const updateSettings = useUpdateSettings();
  const playFeedback = useHaptics();
  const isFavorite = useSettings(settings =>
    settings.favoritePresetIds.includes(preset.id),
  );

  const toggleFavorite = () => {
    playFeedback('add');
    const { favoritePresetIds } = settingsStore.getState();
    updateSettings({
      favoritePresetIds: favoritePresetIds.includes(preset.id)
        ? favoritePresetIds.filter(id => id !== preset.id)
        : [...favoritePresetIds, preset.id],
    });
  };

  return (
    <IconButton
      icon={isFavorite ? 'heart' : 'heart-outline'}
      color={isFavorite ? 'accentText' : 'textMuted'}
      label={
        isFavorite
          ? `Remove ${preset.name} from favourites`
          : `Add ${preset.name} to favourites`
      }
      onPress={toggleFavorite}
      style={style}
    />
  );
}
