import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { getPresets } from '../../presets/catalog';
import {
  createThumbnailCache,
  type ThumbnailCache,
} from '../../presets/thumbnailCache';
import { useServices } from '../../providers/servicesContext';

/** Returns the screen's cache, and removes the files of earlier releases from it. */
export function useThumbnailCache(): ThumbnailCache {
  const services = useServices();
  const [cache] = useState(() => createThumbnailCache(services));
  // A failed clean-up only costs storage, and the next launch repeats it.
  const { mutate: deleteOutdatedFiles } = useMutation({
    mutationFn: () => cache.deleteOutdatedFiles(getPresets()),
  });
  useEffect(() => deleteOutdatedFiles(), [deleteOutdatedFiles]);
  return cache;
}
