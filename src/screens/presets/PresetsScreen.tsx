import { useCallback, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { PageBackground } from '../../components/PageBackground';
import type { AspectRatio } from '../../document/aspectRatio';
import { getPresets } from '../../presets/catalog';
import {
  applyLibraryView,
  DEFAULT_LIBRARY_VIEW,
} from '../../presets/libraryView';
import { createProjectFromPreset, type Preset } from '../../presets/preset';
import { pickRandomPreset } from '../../presets/search';
import { selectSections, type PresetFilter } from '../../presets/sections';
import { useSettings } from '../../providers/settingsContext';
import { useOpenNewProject } from '../useOpenNewProject';
import { LibraryHeader } from './LibraryHeader';
import { NoPresets } from './NoPresets';
import { PresetGrid } from './PresetGrid';
import { PresetPreviewSheet } from './PresetPreviewSheet';

export function PresetsScreen() {
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<PresetFilter>('All');
  const [view, setView] = useState(DEFAULT_LIBRARY_VIEW);
  const [previewedPreset, setPreviewedPreset] = useState<Preset | null>(null);
  const favoriteIds = useSettings(settings => settings.favoritePresetIds);
  const openNewProject = useOpenNewProject();

  const sections = useMemo(
    () => selectSections(getPresets(), { filter, query, favoriteIds }),
    [filter, query, favoriteIds],
  );

  const openPreset = useCallback(
    (preset: Preset, aspectRatio?: AspectRatio) => {
      Keyboard.dismiss();
      setPreviewedPreset(null);
      openNewProject(
        createProjectFromPreset(applyLibraryView(preset, view), aspectRatio),
      );
    },
    [openNewProject, view],
  );
  const previewPreset = useCallback((preset: Preset | null) => {
    Keyboard.dismiss();
    setPreviewedPreset(preset);
  }, []);
  const previewRandomPreset = () => {
    const matches = sections.flatMap(section => section.presets);
    const candidates = matches.length > 1 ? matches : getPresets();
    previewPreset(pickRandomPreset(candidates, previewedPreset));
  };
  const showAllPresets = () => {
    setQuery('');
    setFilter('All');
  };

  return (
    <PageBackground>
      <PresetGrid
        sections={sections}
        view={view}
        header={
          <LibraryHeader
            query={query}
            filter={filter}
            view={view}
            onQueryChange={setQuery}
            onFilterChange={setFilter}
            onViewChange={setView}
            onSurprise={previewRandomPreset}
          />
        }
        emptyState={
          <NoPresets filter={filter} query={query} onShowAll={showAllPresets} />
        }
        onOpen={openPreset}
        onPreview={previewPreset}
      />
      {previewedPreset && (
        <PresetPreviewSheet
          preset={previewedPreset}
          view={view}
          onOpen={openPreset}
          onSurprise={previewRandomPreset}
          onClose={() => setPreviewedPreset(null)}
        />
      )}
    </PageBackground>
  );
}
