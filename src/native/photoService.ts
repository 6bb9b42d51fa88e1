import { nativePhotoDecoder } from 'huefold-native';
import { Linking } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import type { PhotoPickResult, PhotoService } from '../services/photoService';
import { UserFacingError } from '../utils/errors';
import { deletePickedCopies } from './pickedCopies';
import { createReferenceCount } from './referenceCount';

async function pickPhoto(): Promise<PhotoPickResult> {
  // The picker must not resize or transcode, because the size limit applies to the original.
  const { didCancel, errorCode, errorMessage, assets } =
    await launchImageLibrary({
      mediaType: 'photo',
      assetRepresentationMode: 'current',
    });
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (errorCode === 'permission') {
    return { status: 'denied' };
  }
  const asset = assets?.[0];
  // For a photo that failed to load, iOS returns a URI with no file behind it.
  if (!asset?.uri || !asset.fileSize) {
    throw new UserFacingError(
      "Can't load this photo",
      'If it is stored in the cloud, download it to this device and try again.',
      { cause: errorMessage },
    );
  }
  const { uri, fileName = '', fileSize } = asset;
  return {
    status: 'picked',
    file: { uri, name: fileName, byteCount: fileSize },
  };
}

export const photoService: PhotoService = {
  pickPhoto,
  retainPickedPhotos: createReferenceCount(isRetained => {
    if (!isRetained) {
      deletePickedCopies();
    }
  }),
  openAccessSettings: () => Linking.openSettings(),
  measurePhoto: file => nativePhotoDecoder.measurePhoto(file.uri),

  async decodePhoto(file, maxLongEdge) {
    const { width, height, pixels } = await nativePhotoDecoder.decodePhoto(
      file.uri,
      maxLongEdge,
    );
    return { width, height, pixels: new Uint8Array(pixels) };
  },
};
