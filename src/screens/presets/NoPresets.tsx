import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { PresetFilter } from '../../presets/sections';

interface NoPresetsProps {
  filter: PresetFilter;
  query: string;
  onShowAll: () => void;
}

export function NoPresets({ filter, query, onShowAll }: NoPresetsProps) {
  const action = (
    <Button label="Show all presets" icon="grid-outline" onPress={onShowAll} />
  );
  return query.trim() !== '' ? (
    <EmptyState
      icon="search"
      title={
        filter === 'All' ? 'No presets found' : `Nothing found in ${filter}`
      }
      message="Try a colour such as light blue, a look such as silk, or a use such as wallpaper."
      action={action}
    />
  ) : (
    <EmptyState
      icon="heart"
      title="No favourites yet"
      message="Tap the heart on a preset to keep it here."
      action={action}
    />
  );
}
