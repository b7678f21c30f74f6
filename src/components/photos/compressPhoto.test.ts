import { compressPhoto } from './compressPhoto';
import { createFakeDevice } from '../../../dev/testing/fakeDevice';
import { decodeFakeImage, saveFakeImage } from '../../../dev/testing/photoMocks';

const { files } = createFakeDevice(null);
const uri = 'file:///photo';

test.each([
  [4000, 3000, 2048, 1536],
  [3000, 4000, 1536, 2048],
  [800, 600, 800, 600],
])('%i x %i becomes %i x %i', async (width, height, expectedWidth, expectedHeight) => {
  decodeFakeImage.mockResolvedValueOnce({ width, height });

  const photo = await compressPhoto(files, { uri });

  expect(photo).toMatchObject({ width: expectedWidth, height: expectedHeight });
});

test('a result of 2 MB is saved again at a lower quality', async () => {
  jest.mocked(files.getFileSize).mockResolvedValueOnce(2_000_000);

  await compressPhoto(files, { uri });

  expect(saveFakeImage.mock.calls.map(([options]) => options.compress)).toEqual([0.85, 0.7]);
});

test('a photo that stays over 2 MB is rejected', async () => {
  const largeFiles = { ...files, getFileSize: async () => 3_000_000 };

  await expect(compressPhoto(largeFiles, { uri })).rejects.toThrow('no quality level');
});

test.each([
  ['image/heic', 'jpeg'],
  ['image/png', 'webp'],
])('%s is saved as %s', async (mimeType, format) => {
  await compressPhoto(files, { uri, mimeType });

  expect(saveFakeImage).toHaveBeenCalledWith(expect.objectContaining({ format }));
});
