import type { PhotoService } from '../../src/services/photoService';

// SCAFFOLD(color)
export function createBrowserPhotoService(): PhotoService {
  return {} as PhotoService;
}
