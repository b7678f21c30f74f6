import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';

import type { FileAccess } from '../../services/device/types';

const MAXIMUM_LONG_EDGE = 2048;
const FILE_SIZE_LIMIT_BYTES = 2_000_000;
const QUALITY_LEVELS = [0.85, 0.7, 0.5, 0.3, 0.1];
const TRANSPARENT_MIME_TYPE_PATTERN = /png|webp|gif/;

export interface LocalPhoto {
  uri: string;
  width: number;
  height: number;
}

async function renderDownscaled(uri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // The picker's own dimensions can be zero, or ignore the EXIF orientation.
    const original = await context.renderAsync();
    const longEdge = original.width >= original.height ? 'width' : 'height';
    if (original[longEdge] <= MAXIMUM_LONG_EDGE) {
      return original;
    }
    original.release();
    return await context.resize({ [longEdge]: MAXIMUM_LONG_EDGE }).renderAsync();
  } finally {
    context.release();
  }
}

/** Re-encodes a picked photo to at most 2048 px on its long edge and under 2 MB. */
export async function compressPhoto(
  files: FileAccess,
  { uri, mimeType = '' }: Pick<ImagePickerAsset, 'uri' | 'mimeType'>,
): Promise<LocalPhoto> {
  // JPEG would turn a drawing's transparent background black.
  const format = TRANSPARENT_MIME_TYPE_PATTERN.test(mimeType) ? SaveFormat.WEBP : SaveFormat.JPEG;
  const image = await renderDownscaled(uri);
  try {
    for (const quality of QUALITY_LEVELS) {
      const photo = await image.saveAsync({ format, compress: quality });
      if ((await files.getFileSize(photo.uri)) < FILE_SIZE_LIMIT_BYTES) {
        return { uri: photo.uri, width: photo.width, height: photo.height };
      }
    }
    throw new Error(`no quality level gives a file under ${FILE_SIZE_LIMIT_BYTES} bytes`);
  } finally {
    image.release();
  }
}
