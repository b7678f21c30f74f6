import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';

import type { LocalPhoto } from './compressPhoto';
import { type PhotoPicker, usePhotoPicker } from './usePhotoPicker';
import { useDevice } from '../../context/ServicesContext';
import type { MediaPurpose, StoredImage } from '../../services/api/generated';
import { uploadImage } from '../../services/api/uploadImage';
import { resolveApiUrl } from '../../services/api/urls';

type UploadState =
  | { status: 'uploading'; progress: number }
  | { status: 'failed'; error: unknown }
  | { status: 'uploaded'; path: string };

interface PhotoIdentity {
  id: string;
  uri: string;
}

export type PhotoUpload = PhotoIdentity & UploadState;

interface PhotoUploadsOptions {
  purpose: MediaPurpose;
  maximumCount: number;
  initialImages?: StoredImage[];
}

export interface PhotoUploads {
  photos: PhotoUpload[];
  /** The server's paths of the uploaded photos, in display order. */
  paths: string[];
  /** `uploaded` only if no photo has failed or is still being compressed or uploaded. */
  status: UploadState['status'];
  /** True if the photos or their order differ from `initialImages`. */
  isDirty: boolean;
  maximumCount: number;
  picker: PhotoPicker;
  retryUpload(photo: PhotoUpload): void;
  removePhoto(photo: PhotoUpload): void;
  moveToFront(photo: PhotoUpload): void;
}

function createUploadedPhoto({ path, thumbnailUrl }: StoredImage): PhotoUpload {
  return { id: path, uri: resolveApiUrl(thumbnailUrl), status: 'uploaded', path };
}

function getOverallStatus(photos: PhotoUpload[], isPreparing: boolean): UploadState['status'] {
  const statuses = photos.map((photo) => photo.status);
  if (statuses.includes('failed')) {
    return 'failed';
  }
  return isPreparing || statuses.includes('uploading') ? 'uploading' : 'uploaded';
}

/** A form's photos. Each one is uploaded as soon as it is picked. Show them with PhotoGrid. */
export function usePhotoUploads({
  purpose,
  maximumCount,
  initialImages = [],
}: PhotoUploadsOptions): PhotoUploads {
  const { files } = useDevice();
  const [photos, setPhotos] = useState(() => initialImages.map(createUploadedPhoto));
  const [abortControllers] = useState(() => new Map<string, AbortController>());
  // Sequential, so that on a slow connection the uploads do not all time out together.
  const uploadQueue = useRef(Promise.resolve());

  useEffect(
    () => () => abortControllers.forEach((controller) => controller.abort()),
    [abortControllers],
  );

  function enqueueUpload({ id, uri }: PhotoIdentity): void {
    const setUploadState = (state: UploadState): void =>
      setPhotos((current) =>
        current.map((item) => (item.id === id ? { id, uri, ...state } : item)),
      );
    const onProgress = (progress: number): void =>
      setUploadState({ status: 'uploading', progress });
    const controller = new AbortController();
    abortControllers.set(id, controller);
    onProgress(0);
    uploadQueue.current = uploadQueue.current
      .then(() => uploadImage(files, uri, purpose, { onProgress, signal: controller.signal }))
      .then(({ path }) => setUploadState({ status: 'uploaded', path }))
      .catch((error: unknown) => setUploadState({ status: 'failed', error }));
  }

  function addPhoto({ uri }: LocalPhoto): void {
    const photo: PhotoUpload = { id: randomUUID(), uri, status: 'uploading', progress: 0 };
    setPhotos((current) => [...current, photo]);
    enqueueUpload(photo);
  }

  const picker = usePhotoPicker({
    purpose,
    selectionLimit: maximumCount - photos.length,
    onPick: (pickedPhotos) => pickedPhotos.forEach(addPhoto),
  });

  return {
    photos,
    paths: photos.flatMap((photo) => (photo.status === 'uploaded' ? photo.path : [])),
    status: getOverallStatus(photos, picker.isPreparing),
    isDirty: photos.map(({ id }) => id).join() !== initialImages.map(({ path }) => path).join(),
    maximumCount,
    picker,
    retryUpload: enqueueUpload,
    removePhoto({ id }) {
      abortControllers.get(id)?.abort();
      setPhotos((current) => current.filter((photo) => photo.id !== id));
    },
    moveToFront({ id }) {
      setPhotos((current) => [
        ...current.filter((photo) => photo.id === id),
        ...current.filter((photo) => photo.id !== id),
      ]);
    },
  };
}
