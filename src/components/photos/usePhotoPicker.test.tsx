import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { fakeServer } from '../../../dev/testing/fakeServer';
import { addPhoto, serveEditorRoutes } from '../../../dev/testing/listings';
import {
  createPickerResult,
  decodeFakeImage,
  fakeImagePicker,
} from '../../../dev/testing/photoMocks';
import { pressButton } from '../../../dev/testing/pressButton';
import { renderApp } from '../../../dev/testing/renderApp';
import { storageKeys } from '../../constants/storageKeys';

const DENIED_PERMISSION = { device: { requestPhotoPermission: async () => false } };

beforeEach(() => serveEditorRoutes());

test.each([
  ['Choose from library', 'Allow access to your photos'],
  ['Take a photo', 'Allow access to your camera'],
])('acceptance check 12: "%s" without permission shows "%s"', async (source, expectedTitle) => {
  await renderApp('editor', DENIED_PERMISSION);

  await addPhoto(source);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('acceptance check 12: the explanation links to the system settings', async () => {
  const { device } = await renderApp('editor', DENIED_PERMISSION);
  await addPhoto();

  await pressButton('Open Settings');

  expect(device.openSettings).toHaveBeenCalledTimes(1);
});

test('a cancelled picker uploads nothing', async () => {
  fakeImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await renderApp('editor');

  await addPhoto();

  expect(fakeServer.getRequests('POST /media')).toEqual([]);
});

test('a camera failure shows a message', async () => {
  fakeImagePicker.launchCameraAsync.mockRejectedValueOnce(new Error('camera unavailable'));
  await renderApp('editor');

  await addPhoto('Take a photo');

  expect(await screen.findByText(/We couldn’t get that photo/)).toBeOnTheScreen();
});

test('an unreadable photo is reported and the readable one is added', async () => {
  fakeImagePicker.launchImageLibraryAsync.mockResolvedValueOnce(createPickerResult('a', 'b'));
  decodeFakeImage.mockRejectedValueOnce(new Error('decoding failed'));
  await renderApp('editor');

  await addPhoto();

  expect(await screen.findByText(/A photo couldn’t be opened/)).toBeOnTheScreen();
  expect(await screen.findByText('1 / 10')).toBeOnTheScreen();
});

test('a picker result over the limit adds only 10 photos', async () => {
  fakeImagePicker.launchImageLibraryAsync.mockResolvedValueOnce(
    createPickerResult(...'abcdefghijk'),
  );
  await renderApp('editor');

  await addPhoto();

  expect(await screen.findAllByLabelText(/^Photo \d+$/)).toHaveLength(10);
});

test('a pending result is added on the screen that opened the picker', async () => {
  fakeImagePicker.launchCameraAsync.mockReturnValueOnce(new Promise(() => {}));
  fakeImagePicker.getPendingResultAsync.mockResolvedValueOnce(createPickerResult('pending'));
  await renderApp('editor');
  await addPhoto('Take a photo');
  screen.unmount();

  await renderApp('editor');

  expect(await screen.findByLabelText('Photo 1')).toBeOnTheScreen();
});

test('the pending result of another screen is not read', async () => {
  await AsyncStorage.setItem(storageKeys.photoPickerScreen, '["Chat",{"userId":"artist-1"}]');

  await renderApp('editor');
  await pressButton('Add photo');

  expect(fakeImagePicker.getPendingResultAsync).not.toHaveBeenCalled();
});
