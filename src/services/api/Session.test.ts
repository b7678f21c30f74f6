import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { configureApiClient } from './configureApiClient';
import { Session } from './Session';
import { advanceTime } from '../../../dev/testing/advanceTime';
import { getSentMessages, renderChat, sendText, serveChat } from '../../../dev/testing/chat';
import { createFakeDevice } from '../../../dev/testing/fakeDevice';
import { FAKE_API_URL, fakeServer, NETWORK_FAILURE } from '../../../dev/testing/fakeServer';
import { createAuthResult, createCurrentUser } from '../../../dev/testing/fixtures';
import { emitServerEvent, setOnline } from '../../../dev/testing/renderApp';

const FIRST_USER_DATA_PATTERN = /buyer-1|Blue Door|Queued text/;
const SECOND_USER = createCurrentUser({ id: 'buyer-2', displayName: 'Red Door' });
const CACHE_WRITE_DELAY_MS = 3_000;

function createSession() {
  const { tokenStore } = createFakeDevice({ userId: 'buyer-1', refreshToken: 'refresh-token' });
  const deleteAccountData = jest.fn(async () => {});
  const session = new Session(tokenStore, deleteAccountData);
  configureApiClient(FAKE_API_URL, session);
  return { session, tokenStore, deleteAccountData };
}

async function readStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

/** The first user signs out with a queued message and a request in flight; the second signs in. */
async function switchAccountsWithPendingWork() {
  serveChat([]);
  const services = await renderChat();
  let completeRequest = () => {};
  const pendingResponse = new Promise((resolve) => {
    completeRequest = () => resolve(createCurrentUser());
  });
  fakeServer.setRoute('GET /me', () => pendingResponse);
  await emitServerEvent({ type: 'badge.update' });
  await setOnline(false);
  await sendText('Queued text');
  await waitFor(async () => expect(await readStorage()).toContain('Queued text'));

  await act(() => services.session.signOut());
  fakeServer.setRoute('GET /me', () => SECOND_USER);
  await act(() => services.session.signIn(createAuthResult({ user: SECOND_USER })));
  await setOnline(true);
  completeRequest();
  await advanceTime(CACHE_WRITE_DELAY_MS);
  return services;
}

test('stored credentials restore the session without a request', async () => {
  const { session } = createSession();

  await session.restoreCredentials();

  expect(session.state.getValue()).toEqual({ status: 'signedIn', userId: 'buyer-1' });
  expect(fakeServer.getRequests('POST /auth/refresh')).toEqual([]);
});

test('an unreadable token store starts a guest session', async () => {
  const { session, tokenStore } = createSession();
  jest.spyOn(tokenStore, 'readCredentials').mockRejectedValue(new Error('keychain failure'));

  await expect(session.restoreCredentials()).rejects.toThrow();

  expect(session.state.getValue().status).toBe('guest');
});

test('sign-out without a connection deletes the credentials', async () => {
  fakeServer.setRoute('POST /auth/logout', () => NETWORK_FAILURE);
  const { session, tokenStore } = createSession();
  await session.restoreCredentials();

  await session.signOut();

  expect(await tokenStore.readCredentials()).toBeNull();
});

test('sign-out deletes the account data even if the token store fails', async () => {
  const { session, tokenStore, deleteAccountData } = createSession();
  await session.restoreCredentials();
  jest.spyOn(tokenStore, 'deleteCredentials').mockRejectedValue(new Error('keychain failure'));

  await expect(session.signOut()).rejects.toThrow();

  expect(deleteAccountData).toHaveBeenCalled();
});

test('signing in over another account deletes its data', async () => {
  const { session, deleteAccountData } = createSession();
  await session.restoreCredentials();

  await session.signIn(createAuthResult({ user: SECOND_USER }));

  expect(deleteAccountData).toHaveBeenCalled();
});

test('signing in again as the same user keeps the data', async () => {
  const { session, deleteAccountData } = createSession();
  await session.signIn(createAuthResult());

  await session.signIn(createAuthResult());

  expect(deleteAccountData).not.toHaveBeenCalled();
});

test('an account switch leaves nothing of the first user in memory or storage', async () => {
  const { queryClient } = await switchAccountsWithPendingWork();

  expect(screen.queryByText(FIRST_USER_DATA_PATTERN)).not.toBeOnTheScreen();
  expect(JSON.stringify(dehydrate(queryClient))).not.toMatch(FIRST_USER_DATA_PATTERN);
  expect(await readStorage()).not.toMatch(FIRST_USER_DATA_PATTERN);
});

test('the first user’s queued message is not sent as the second user', async () => {
  const { realtime } = await switchAccountsWithPendingWork();

  expect(realtime.isConnected.getValue()).toBe(true);
  expect(getSentMessages()).toEqual([]);
});
