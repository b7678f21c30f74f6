import { act, screen } from '@testing-library/react-native';

import { FakeFailure, fakeServer, NETWORK_FAILURE } from '../../../dev/testing/fakeServer';
import { waitForRequestBody } from '../../../dev/testing/forms';
import { addPhoto, openStep, serveEditorRoutes } from '../../../dev/testing/listings';
import { pressButton } from '../../../dev/testing/pressButton';
import { renderApp } from '../../../dev/testing/renderApp';

const PENDING_RESPONSE = new Promise(() => {});

/** Opens a draft that has one photo, and adds another. */
async function addSecondPhoto(uploadResponse?: unknown) {
  serveEditorRoutes();
  if (uploadResponse) {
    fakeServer.setRoute('POST /media', () => uploadResponse);
  }
  await renderApp('editor/work-1');
  await addPhoto();
  await waitForRequestBody('POST /media');
  return fakeServer.getRequests('POST /media')[0].config;
}

test('an upload shows its progress', async () => {
  const { onUploadProgress } = await addSecondPhoto(PENDING_RESPONSE);

  act(() => onUploadProgress?.({ progress: 0.64, loaded: 64, bytes: 64, lengthComputable: true }));

  expect(await screen.findByText('Uploading 64%')).toBeOnTheScreen();
});

test('removing a photo aborts its upload', async () => {
  const { signal } = await addSecondPhoto(PENDING_RESPONSE);

  await pressButton('Remove photo 2');

  expect(signal?.aborted).toBe(true);
});

test('a refused upload shows its cause', async () => {
  await addSecondPhoto(new FakeFailure(422, 'corruptImage'));

  expect(await screen.findByText('This photo is damaged and can’t be opened.')).toBeOnTheScreen();
});

test('Retry uploads a failed photo', async () => {
  await addSecondPhoto(NETWORK_FAILURE);
  serveEditorRoutes();

  await pressButton('Retry photo 2');
  await pressButton('Save draft');

  expect(await waitForRequestBody('PATCH /works/work-1')).toMatchObject({
    imagePaths: ['image-1', 'upload-2'],
  });
});

test('Set as cover moves the photo to the front', async () => {
  await addSecondPhoto();

  await pressButton('Set as cover: photo 2');
  await pressButton('Save draft');

  expect(await waitForRequestBody('PATCH /works/work-1')).toMatchObject({
    imagePaths: ['upload-1', 'image-1'],
  });
});

test.each([
  ['running', PENDING_RESPONSE, 'Wait until every photo has uploaded.'],
  ['failed', NETWORK_FAILURE, 'Retry or remove the photos that didn’t upload.'],
])('a %s upload prevents publishing', async (_state, uploadResponse, expectedMessage) => {
  await addSecondPhoto(uploadResponse);
  await openStep('Price');

  await pressButton('Publish');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(fakeServer.getRequests('PATCH /works/work-1')).toEqual([]);
});
