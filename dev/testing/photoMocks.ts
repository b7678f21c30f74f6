/** Fakes of expo-image-picker and expo-image-manipulator. */
import type { SaveOptions } from 'expo-image-manipulator';
import type { ImagePickerAsset, ImagePickerResult } from 'expo-image-picker';

interface Size {
  width: number;
  height: number;
}

export function createPickerResult(...uris: string[]): ImagePickerResult {
  const assets = uris.map((uri): ImagePickerAsset => ({ uri, width: 4000, height: 3000 }));
  return { canceled: false, assets };
}

/** Each picker returns one photo unless a test calls `mockResolvedValueOnce`. */
export const fakeImagePicker = {
  launchCameraAsync: jest.fn(async () => createPickerResult('file:///camera.jpg')),
  launchImageLibraryAsync: jest.fn(async () => createPickerResult('file:///library.jpg')),
  getPendingResultAsync: jest.fn(async (): Promise<ImagePickerResult | null> => null),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: true })),
};

export const decodeFakeImage = jest.fn(async (): Promise<Size> => ({ width: 4000, height: 3000 }));
export const saveFakeImage = jest.fn<void, [SaveOptions]>();

function createFakeContext(uri: string): object {
  const decoding = decodeFakeImage();
  let target: Partial<Size> = {};
  const context = {
    release() {},
    resize(size: Partial<Size>) {
      target = size;
      return context;
    },
    async renderAsync() {
      const source = await decoding;
      const scale = target.width
        ? target.width / source.width
        : (target.height ?? source.height) / source.height;
      const size = { width: source.width * scale, height: source.height * scale };
      return {
        ...size,
        release() {},
        async saveAsync(options: SaveOptions) {
          saveFakeImage(options);
          return { uri, ...size };
        },
      };
    },
  };
  return context;
}

/** A compressed photo keeps the URI of its source. */
export const fakeImageManipulator = {
  SaveFormat: { JPEG: 'jpeg', WEBP: 'webp' },
  ImageManipulator: { manipulate: createFakeContext },
};
