import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useRef, useState } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PageBackground } from '../../components/PageBackground';
import { useCardGrid } from '../../components/useCardGrid';
import { useVisibleItems } from '../../hooks/useVisibleItems';
import { useServices } from '../../providers/servicesContext';
import type { ProjectSummary } from '../../services/projectRepository';
import { deleteOrphanThumbnails } from '../../storage/thumbnails/projectThumbnail';
import { toUserFacingError } from '../../utils/errors';
import { formatModifiedDate } from '../../utils/formatModifiedDate';
import { EmptyGallery } from './EmptyGallery';
import { GalleryHeader } from './GalleryHeader';
import { NewDesignSheet } from './NewDesignSheet';
import { ProjectCard } from './ProjectCard';
import { ProjectMenu } from './ProjectMenu';
import { useProjectList } from './useProjectList';
import { useProjectSearch } from './useProjectSearch';

function useThumbnailCleanup(isListLoaded: boolean): void {
  const services = useServices();
  useQuery({
    queryKey: ['thumbnailCleanup'],
    queryFn: () => deleteOrphanThumbnails(services).then(() => null),
    enabled: isListLoaded,
  });
}

export function GalleryScreen() {
  const navigation = useNavigation();
  const { columnCount, contentPadding } = useCardGrid();
  const { data: summaries, dataUpdatedAt, error, refetch } = useProjectList();
  useThumbnailCleanup(summaries !== undefined);
  const { isItemVisible, viewabilityProps } = useVisibleItems();
  const search = useProjectSearch(summaries);
  const [isNewSheetOpen, setIsNewSheetOpen] = useState(false);
  const [menuSummary, setMenuSummary] = useState<ProjectSummary | null>(null);
  const listRef = useRef<FlashListRef<ProjectSummary>>(null);
  useScrollToTop(listRef);

  const openProject = useCallback(
    ({ id }: ProjectSummary) => {
      if (navigation.isFocused()) {
        navigation.navigate('Editor', { projectId: id });
      }
    },
    [navigation],
  );

  function renderEmptyList() {
    if (error) {
      const failure = toUserFacingError(error, "Can't load your designs");
      return (
        <EmptyState
          icon="alert-circle"
          title={failure.message}
          message={failure.detail}
          action={
            <Button
              label="Try again"
              icon="refresh"
              onPress={() => void refetch()}
            />
          }
        />
      );
    }
    if (!summaries) {
      return null;
    }
    return summaries.length === 0 ? (
      <EmptyGallery />
    ) : (
      <EmptyState
        icon="search"
        title="No matches"
        message="No design has that in its name. Try fewer letters."
      />
    );
  }

  return (
    <PageBackground>
      <FlashList
        ref={listRef}
        data={error ? [] : search.matches}
        {...viewabilityProps}
        numColumns={columnCount}
        keyExtractor={summary => summary.id}
        renderItem={({ item }) => (
          <ProjectCard
            summary={item}
            caption={formatModifiedDate(
              item.updatedAt,
              new Date(dataUpdatedAt),
            )}
            isItemVisible={isItemVisible}
            onOpen={openProject}
            onShowMenu={setMenuSummary}
          />
        )}
        ListHeaderComponent={
          <GalleryHeader
            projectCount={summaries?.length ?? 0}
            searchQuery={search.query}
            onSearch={search.setQuery}
            onNew={() => setIsNewSheetOpen(true)}
          />
        }
        ListEmptyComponent={renderEmptyList()}
        // A saved design moves to the top; anchoring would scroll it out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        contentContainerStyle={contentPadding}
      />
      {isNewSheetOpen && (
        <NewDesignSheet onClose={() => setIsNewSheetOpen(false)} />
      )}
      {menuSummary && (
        <ProjectMenu
          summary={menuSummary}
          onClose={() => setMenuSummary(null)}
        />
      )}
    </PageBackground>
  );
}
