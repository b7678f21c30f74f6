import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { serveArtist } from '../../dev/testing/artistFixtures';
import { FakeFailure, fakeServer } from '../../dev/testing/fakeServer';
import { renderApp } from '../../dev/testing/renderApp';

const PATH = 'artists/artist-1';
const SAVE_ROUTE = 'PUT /works/work-1/save';
const UNSAVE_ROUTE = 'DELETE /works/work-1/save';
const SAVE_LABEL = 'Save Surf at Hyeopjae';
const UNSAVE_LABEL = 'Remove Surf at Hyeopjae from saved';

/** Returns a function that sends the route's response. */
function deferResponse(route: string) {
  let resolveResponse: (body: unknown) => void;
  fakeServer.setRoute(route, () => new Promise((resolve) => (resolveResponse = resolve)));
  return (body: unknown) => act(async () => resolveResponse(body));
}

async function pressHeart(label: string) {
  await userEvent.press(await screen.findByLabelText(label));
}

beforeEach(() => serveArtist());

test('the heart fills before the server responds', async () => {
  deferResponse(SAVE_ROUTE);
  await renderApp(PATH);

  await pressHeart(SAVE_LABEL);

  expect(await screen.findByLabelText(UNSAVE_LABEL)).toBeOnTheScreen();
});

test('the heart fills before the saved IDs have loaded', async () => {
  deferResponse('GET /me/saved-work-ids');
  deferResponse(SAVE_ROUTE);
  await renderApp(PATH);

  await pressHeart(SAVE_LABEL);

  expect(await screen.findByLabelText(UNSAVE_LABEL)).toBeOnTheScreen();
});

test('a refused save reverts the heart and shows the reason', async () => {
  const sendResponse = deferResponse(SAVE_ROUTE);
  await renderApp(PATH);
  await pressHeart(SAVE_LABEL);
  deferResponse('GET /me/saved-work-ids');

  await sendResponse(new FakeFailure(409, 'savedWorkLimitReached'));

  expect(await screen.findByText(/^Your saved list is full/)).toBeOnTheScreen();
  expect(await screen.findByLabelText(SAVE_LABEL)).toBeOnTheScreen();
});

test('a second tap is sent only after the first has finished', async () => {
  const sendResponse = deferResponse(SAVE_ROUTE);
  fakeServer.setRoute(UNSAVE_ROUTE, () => null);
  await renderApp(PATH);
  await pressHeart(SAVE_LABEL);
  await pressHeart(UNSAVE_LABEL);
  expect(fakeServer.getRequests(UNSAVE_ROUTE)).toHaveLength(0);

  await sendResponse(null);

  await waitFor(() => expect(fakeServer.getRequests(UNSAVE_ROUTE)).toHaveLength(1));
});

test('the heart asks a guest to sign in', async () => {
  await renderApp(PATH, { user: null });

  await pressHeart(SAVE_LABEL);

  expect(await screen.findByText(/^Sign in to save/)).toBeOnTheScreen();
});
