import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { FileAccess } from './types';

function getPersistedDirectory(): Directory {
  return new Directory(Paths.document, 'pending-uploads');
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

export const expoFileAccess: FileAccess = {
  getFileSize: async (uri) => new File(uri).size,

  createUploadPart: async (uri) => ({ uri, name: 'photo.jpg', type: 'image/jpeg' }),

  async persistFile(uri) {
    const directory = getPersistedDirectory();
    const key = `${randomUUID()}.jpg`;
    directory.create({ idempotent: true });
    await new File(uri).copy(new File(directory, key));
    return key;
  },

  getPersistedFileUri: (key) => new File(getPersistedDirectory(), key).uri,

  deletePersistedFile: async (key) => deleteIfPresent(new File(getPersistedDirectory(), key)),

  async deleteAccountFiles() {
    deleteIfPresent(getPersistedDirectory());
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
