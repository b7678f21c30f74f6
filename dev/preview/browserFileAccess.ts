import type { FileAccess } from '../../src/services/device/types';

const KEY_PREFIX = 'file.';

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function encodeDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Persists files as data URLs in localStorage, so that they survive a reload. */
export const browserFileAccess: FileAccess = {
  getFileSize: async (uri) => (await readBlob(uri)).size,
  createUploadPart: readBlob,
  async persistFile(uri) {
    const key = `${KEY_PREFIX}${crypto.randomUUID()}`;
    localStorage.setItem(key, await encodeDataUrl(await readBlob(uri)));
    return key;
  },
  getPersistedFileUri: (key) => localStorage.getItem(key) ?? '',
  deletePersistedFile: async (key) => localStorage.removeItem(key),
  async deleteAccountFiles() {
    const keys = Object.keys(localStorage).filter((key) => key.startsWith(KEY_PREFIX));
    keys.forEach((key) => localStorage.removeItem(key));
  },
};
