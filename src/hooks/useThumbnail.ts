import { useQuery } from '@tanstack/react-query';
import { useThumbnailCache } from '../providers/thumbnailCacheContext';
import type { Thumbnail } from '../storage/thumbnails/thumbnailCache';

/**
 * Loads the URI of `thumbnail`, ahead of others while `isVisible` returns true.
 * Unmounting, or a change of `thumbnail.path`, drops a render that has not started.
 */
export function useThumbnail(thumbnail: Thumbnail, isVisible: () => boolean) {
  const cache = useThumbnailCache();
  return useQuery({
    queryKey: ['thumbnail', thumbnail.path],
    queryFn: ({ signal }) =>
      cache.loadUri(thumbnail, { signal, isUrgent: isVisible }),
    // Eviction or the system may delete the file, so each cell that shows it checks it.
    staleTime: 0,
    refetchOnWindowFocus: false,
  });
}
