import { type MediaPurpose, type StoredImage, uploadMedia } from './generated';
import type { FileAccess } from '../device/types';

// Enough for 2 MB at about 140 kbit/s.
const UPLOAD_TIMEOUT_MS = 120_000;

interface UploadOptions {
  /** `progress` runs from 0 to 1. */
  onProgress?(progress: number): void;
  signal?: AbortSignal;
}

/** Uploads the compressed photo at the local `uri`. */
export async function uploadImage(
  files: FileAccess,
  uri: string,
  purpose: MediaPurpose,
  { onProgress, signal }: UploadOptions = {},
): Promise<StoredImage> {
  // React Native's FormData takes a file reference where the DOM types expect a Blob.
  const file = (await files.createUploadPart(uri)) as Blob;
  const { data } = await uploadMedia({
    body: { file, purpose },
    // The generated serializer would send that reference as a JSON string.
    bodySerializer() {
      const form = new FormData();
      form.append('purpose', purpose);
      form.append('file', file);
      return form;
    },
    timeout: UPLOAD_TIMEOUT_MS,
    signal,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(Math.min(progress, 1)),
  });
  return data;
}
