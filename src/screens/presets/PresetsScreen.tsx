import { useCallback, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { PageBackground } from '../../components/PageBackground';
import type { AspectRatio } from '../../document/aspectRatio';
import { useOpenNewProject } from '../../navigation/useOpenNewProject';
import { getPresets } from '../../presets/catalog';
import { createProjectFromPreset, type Preset } from '../../presets/preset';
import {
  filterPresets,
  pickRandomPreset,
  searchPresets,
  type PresetFilter,
} from '../../presets/search';
import { useSettings } from '../../providers/settingsContext';
import { LibraryHeader } from './LibraryHeader';
import { NoPresets } from './NoPresets';
import { PresetGrid } from './PresetGrid';
import { PresetPreviewSheet } from './PresetPreviewSheet';

export function PresetsScreen() {
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<PresetFilter>('All');
  const [previewedPreset, setPreviewedPreset] = useState<Preset | null>(null);
  const favoriteIds = useSettings(settings => settings.favoritePresetIds);
  const openNewProject = useOpenNewProject();

  const filteredPresets = useMemo(
    () => filterPresets(getPresets(), filter, favoriteIds),
    [filter, favoriteIds],
  );
  const results = useMemo(
    () => searchPresets(filteredPresets, query),
    [filteredPresets, query],
  );

  const openPreset = useCallback(
    (preset: Preset, aspectRatio?: AspectRatio) => {
      Keyboard.dismiss();
      setPreviewedPreset(null);
      openNewProject(createProjectFromPreset(preset, aspectRatio));
    },
    [openNewProject],
  );
  const previewPreset = useCallback((preset: Preset | null) => {
    Keyboard.dismiss();
    setPreviewedPreset(preset);
  }, []);
  const previewRandomPreset = () => {
    const candidates = results.length > 1 ? results : getPresets();
    previewPreset(pickRandomPreset(candidates, previewedPreset));
  };
  const showAllPresets = () => {
    setQuery('');
    setFilter('All');
  };

  return (
    <PageBackground>
      <PresetGrid
        presets={results}
        header={
          <LibraryHeader
            query={query}
            filter={filter}
            onQueryChange={setQuery}
            onFilterChange={setFilter}
            onSurprise={previewRandomPreset}
          />
        }
        emptyState={
          <NoPresets
            filter={filter}
            isSearchResult={filteredPresets.length > 0}
            onShowAll={showAllPresets}
          />
        }
        onOpen={openPreset}
        onPreview={previewPreset}
      />
      {previewedPreset && (
        <PresetPreviewSheet
          preset={previewedPreset}
          onOpen={openPreset}
          onSurprise={previewRandomPreset}
          onClose={() => setPreviewedPreset(null)}
        />
      )}
    </PageBackground>
  );
}
