import type { ThumbnailCache } from '../storage/thumbnails/thumbnailCache';
import { createRequiredContext } from '../utils/requiredContext';

export const [ThumbnailCacheContext, useThumbnailCache] =
  createRequiredContext<ThumbnailCache>('ThumbnailCacheContext');
