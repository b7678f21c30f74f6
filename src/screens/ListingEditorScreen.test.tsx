import { act, screen, userEvent } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { FakeFailure, fakeServer, NETWORK_FAILURE } from '../../dev/testing/fakeServer';
import { fillFields, selectOption, waitForRequestBody } from '../../dev/testing/forms';
import {
  addPhoto,
  createDraft,
  createOwnWork,
  openStep,
  serveEditorRoutes,
} from '../../dev/testing/listings';
import { pressButton } from '../../dev/testing/pressButton';
import { renderApp, setOnline } from '../../dev/testing/renderApp';

beforeEach(() => serveEditorRoutes());

async function fillNewListing() {
  await renderApp('editor');
  await addPhoto();
  await screen.findByLabelText('Photo 1');
  await pressButton('Continue');
  await fillFields({ Title: 'Sunset', Medium: 'Crayon', Width: '60,5', Height: '45' });
  await selectOption('Category', 'painting');
  await pressButton('Continue');
  await fillFields({ Price: '50000' });
}

test('Publish sends the values of all three steps', async () => {
  await fillNewListing();

  await pressButton('Publish');

  expect(await waitForRequestBody('POST /works')).toMatchObject({
    imagePaths: ['upload-1'],
    title: 'Sunset',
    category: 'painting',
    medium: 'Crayon',
    widthCm: 60.5,
    heightCm: 45,
    depthCm: null,
    region: 'seoul',
    saleType: 'fixed',
    price: 50_000,
  });
});

test('a retry after a lost create response repeats the clientId', async () => {
  fakeServer.setRoute('POST /works', () => NETWORK_FAILURE);
  await fillNewListing();
  await pressButton('Publish');
  await screen.findByText('Check your connection and try again.');
  serveEditorRoutes();

  await pressButton('Publish');

  await screen.findByText('Your work is on sale.');
  const [firstRequest, retry] = fakeServer.getRequests('POST /works');
  expect(firstRequest?.body).toHaveProperty('clientId', expect.any(String));
  expect(retry?.body).toEqual(firstRequest?.body);
});

test('a retry after a failed publish creates no second draft', async () => {
  fakeServer.setRoute('POST /works/work-1/publish', () => NETWORK_FAILURE);
  await fillNewListing();
  await pressButton('Publish');
  await screen.findByText('Check your connection and try again.');
  serveEditorRoutes();

  await pressButton('Publish');

  await screen.findByText('Your work is on sale.');
  expect(fakeServer.getRequests('POST /works')).toHaveLength(1);
});

test('a retry after a lost publish response reports the running auction', async () => {
  fakeServer.setRoute('POST /works/work-1/publish', () => NETWORK_FAILURE);
  await renderApp('editor/work-1');
  await openStep('Price');
  await pressButton('Publish');
  await screen.findByText('Check your connection and try again.');
  serveEditorRoutes(createOwnWork({ allowedActions: ['withdraw'] }));
  fakeServer.setRoute('PATCH /works/work-1', () => new FakeFailure(409, 'workNotEditable'));

  await pressButton('Publish');

  expect(await screen.findByText('Your work is on sale.')).toBeOnTheScreen();
});

test('a publish that finishes after the editor was closed keeps the current screen', async () => {
  let resolvePublish = () => {};
  const response = new Promise((resolve) => (resolvePublish = () => resolve(createOwnWork())));
  fakeServer.setRoute('POST /works/work-1/publish', () => response);
  await renderApp('editor/work-1');
  await openStep('Price');
  await pressButton('Publish');
  await waitForRequestBody('POST /works/work-1/publish');
  await pressButton('Close');

  await act(async () => resolvePublish());

  await screen.findByText('Your work is on sale.');
  expect(screen.getByRole('tab', { name: 'Sell' })).toBeOnTheScreen();
});

test('an auction sends its pricing and no fixed price', async () => {
  await renderApp('editor/work-1');
  await openStep('Price');
  await userEvent.press(screen.getByRole('radio', { name: 'Auction' }));
  await fillFields({ 'Starting price': '100000', 'Minimum increment': '5000' });
  await pressButton('One day longer');

  await pressButton('Publish');

  expect(await waitForRequestBody('PATCH /works/work-1')).toMatchObject({
    saleType: 'auction',
    price: null,
    startPrice: 100_000,
    minIncrement: 5_000,
    durationDays: 8,
  });
});

test('an auction with only a starting price gets the default increment and duration', async () => {
  serveEditorRoutes(createDraft({ saleType: 'auction', startPrice: 5_000 }));
  await renderApp('editor/work-1');
  await openStep('Price');

  await pressButton('Publish');

  expect(await waitForRequestBody('PATCH /works/work-1')).toMatchObject({
    minIncrement: 1_000,
    durationDays: 7,
  });
});

test.each([
  [1, 'One day shorter'],
  [14, 'One day longer'],
])('a duration of %i days disables "%s"', async (durationDays, name) => {
  serveEditorRoutes(createDraft({ saleType: 'auction', durationDays }));
  await renderApp('editor/work-1');

  await openStep('Price');

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('publishing asks for push permission', async () => {
  const { device } = await renderApp('editor/work-1');
  await openStep('Price');

  await pressButton('Publish');

  await screen.findByText('Your work is on sale.');
  expect(device.push.requestPermission).toHaveBeenCalledTimes(1);
});

test('Save draft with only a title opens the drafts', async () => {
  await renderApp('editor');
  await openStep('Details');
  await fillFields({ Title: 'Sunset' });

  await pressButton('Save draft');

  expect(await screen.findByRole('tab', { name: 'Draft' })).toBeSelected();
});

test('saving a published work does not publish it again', async () => {
  serveEditorRoutes(createOwnWork());
  await renderApp('editor/work-1');

  await pressButton('Save');

  await screen.findByText('Changes saved.');
  expect(fakeServer.getRequests('POST /works/work-1/publish')).toEqual([]);
});

test('a published work offers no sale type choice', async () => {
  serveEditorRoutes(createOwnWork());
  await renderApp('editor/work-1');

  await openStep('Price');

  expect(screen.queryByRole('radio', { name: 'Auction' })).toBeNull();
});

test('Publish is disabled with a reason while offline', async () => {
  await renderApp('editor/work-1');
  await openStep('Price');

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
  expect(screen.getByText('You’re offline. Reconnect to do this.')).toBeOnTheScreen();
});

test('a new listing can be started while offline', async () => {
  await renderApp('my-page');
  await screen.findByText('Blue Door');
  await setOnline(false);

  await userEvent.press(screen.getByLabelText('Sell'));

  expect(await screen.findByText('Add photos')).toBeOnTheScreen();
});

test('closing after a photo was removed asks for confirmation', async () => {
  await renderApp('editor/work-1');
  await pressButton('Remove photo 1');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('the hardware back button returns to the previous step', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp('editor');
  await openStep('Details');

  await act(async () =>
    addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }),
  );

  expect(screen.getByText('Add photos')).toBeOnTheScreen();
});

test('a work without the edit action shows an explanation', async () => {
  serveEditorRoutes(createOwnWork({ allowedActions: ['withdraw'] }));

  await renderApp('editor/work-1');

  expect(await screen.findByText('This work can’t be edited')).toBeOnTheScreen();
});

test('a guest is asked to sign in', async () => {
  await renderApp('editor', { user: null });

  expect(await screen.findByText('Sign in to sell your work')).toBeOnTheScreen();
});
