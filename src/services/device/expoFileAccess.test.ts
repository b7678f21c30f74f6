import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { expoFileAccess } from './expoFileAccess';

jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

async function persistCachedFile() {
  const cachedFile = new File(Paths.cache, 'photo.jpg');
  cachedFile.write('content');
  const key = await expoFileAccess.persistFile(cachedFile.uri);
  cachedFile.delete();
  return key;
}

function isPersisted(key) {
  return new File(expoFileAccess.getPersistedFileUri(key)).exists;
}

test('a persisted file outlives its cached source', async () => {
  expect(isPersisted(await persistCachedFile())).toBe(true);
});

test('deleting a persisted file twice succeeds', async () => {
  const key = await persistCachedFile();

  await expoFileAccess.deletePersistedFile(key);
  await expoFileAccess.deletePersistedFile(key);

  expect(isPersisted(key)).toBe(false);
});

test('deleteAccountFiles deletes persisted files and downloaded images', async () => {
  const key = await persistCachedFile();

  await expoFileAccess.deleteAccountFiles();

  expect(isPersisted(key)).toBe(false);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
