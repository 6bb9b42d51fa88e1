import { useCallback, useEffect, useRef, useState } from 'react';
import {
  loadPhoto,
  UNREADABLE_IMAGE_MESSAGE,
  type Photo,
} from '../../photo/loadPhoto';
import { useServices } from '../../providers/servicesContext';
import type { ExternalFile } from '../../services/fileExchange';
import type { PhotoPickResult } from '../../services/photoService';
import { toUserFacingError, type UserFacingError } from '../../utils/errors';

export type PhotoSource = 'photos' | 'files';

export interface FailedStatus {
  kind: 'failed';
  error: UserFacingError;
  /** Absent when the picker itself failed, and empty when it gave no name. */
  fileName?: string;
}

export type ImportStatus =
  { kind: 'idle' | 'loading' | 'denied' } | FailedStatus;

function createFailedStatus(error: unknown, fileName?: string): FailedStatus {
  return {
    kind: 'failed',
    error: toUserFacingError(error, UNREADABLE_IMAGE_MESSAGE),
    fileName,
  };
}

/** Loads `incomingFile` or a picked image. A failure keeps the previous photo. */
export function usePhotoImport(incomingFile: ExternalFile | undefined) {
  const services = useServices();
  const [photo, setPhoto] = useState<Photo | null>(null);
  const [status, setStatus] = useState<ImportStatus>({ kind: 'idle' });
  const latestFile = useRef<ExternalFile>(null);
  const isPickerOpen = useRef(false);

  useEffect(() => services.photos.retainPickedPhotos?.(), [services]);

  const openFile = useCallback(
    async (file: ExternalFile) => {
      latestFile.current = file;
      setStatus({ kind: 'loading' });
      try {
        const loadedPhoto = await loadPhoto(services, file);
        if (latestFile.current === file) {
          setPhoto(loadedPhoto);
          setStatus({ kind: 'idle' });
        }
      } catch (error) {
        if (latestFile.current === file) {
          setStatus(createFailedStatus(error, file.name));
        }
      }
    },
    [services],
  );

  useEffect(() => {
    if (incomingFile) {
      void openFile(incomingFile);
    }
  }, [incomingFile, openFile]);

  const showPicker = async (source: PhotoSource): Promise<PhotoPickResult> => {
    if (source === 'photos') {
      return services.photos.pickPhoto();
    }
    const file = await services.fileExchange.pickImageFile();
    return file ? { status: 'picked', file } : { status: 'cancelled' };
  };

  const pickImage = async (source: PhotoSource) => {
    // A system picker rejects a second request, which a double tap would make.
    if (isPickerOpen.current) {
      return;
    }
    isPickerOpen.current = true;
    try {
      const result = await showPicker(source);
      if (result.status === 'picked') {
        void openFile(result.file);
      } else if (result.status === 'denied') {
        setStatus({ kind: 'denied' });
      }
    } catch (error) {
      setStatus(createFailedStatus(error));
    } finally {
      isPickerOpen.current = false;
    }
  };

  return { photo, status, pickImage };
}
