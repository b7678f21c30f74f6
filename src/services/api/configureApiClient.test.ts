import { waitFor } from '@testing-library/react-native';
import { isCancel } from 'axios';

import { configureApiClient } from './configureApiClient';
import { getActivitySummary, getBadgeCounts, getCurrentUser, signIn } from './generated';
import { Session } from './Session';
import { createFakeDevice } from '../../../dev/testing/fakeDevice';
import {
  FAKE_API_URL,
  FakeFailure,
  fakeServer,
  NETWORK_FAILURE,
} from '../../../dev/testing/fakeServer';
import { FakeWebSocket } from '../../../dev/testing/FakeWebSocket';
import {
  createAccessToken,
  createAuthResult,
  createCurrentUser,
} from '../../../dev/testing/fixtures';
import { RealtimeClient } from '../realtime/RealtimeClient';

const REFRESH_ROUTE = 'POST /auth/refresh';
const TOKEN_LIFETIME_MS = 15 * 60_000;
const RENEWED_TOKEN = createAccessToken('token-2');
const UNAUTHENTICATED = new FakeFailure(401, 'unauthenticated');

let session: Session;

beforeEach(async () => {
  session = new Session(createFakeDevice(null).tokenStore, async () => {});
  configureApiClient(FAKE_API_URL, session);
  await session.signIn(createAuthResult());
  fakeServer.setRoute(REFRESH_ROUTE, () => createAuthResult({ accessToken: RENEWED_TOKEN }));
});

test('a valid token is sent without a refresh, whatever the device clock says', async () => {
  const { config } = await getCurrentUser();

  expect(config.headers.Authorization).toBe(`Bearer ${createAccessToken()}`);
});

test('after expiry, three queries and the WebSocket share one refresh', async () => {
  const realtime = new RealtimeClient(FAKE_API_URL, session);
  jest.advanceTimersByTime(TOKEN_LIFETIME_MS);

  realtime.openConnection();
  const responses = await Promise.all([getCurrentUser(), getBadgeCounts(), getActivitySummary()]);
  const socket = await waitFor(() => FakeWebSocket.getOpenSocket());
  realtime.closeConnection();

  expect(fakeServer.getRequests(REFRESH_ROUTE)).toHaveLength(1);
  expect(responses.map(({ config }) => config.headers.Authorization)).toEqual(
    Array(3).fill(`Bearer ${RENEWED_TOKEN}`),
  );
  expect(socket.protocols).toEqual(['bearer', RENEWED_TOKEN]);
});

test('concurrent 401 responses share one refresh and are retried', async () => {
  fakeServer.setRoute('GET /me', ({ config }) =>
    config.headers.Authorization === `Bearer ${RENEWED_TOKEN}`
      ? createCurrentUser()
      : UNAUTHENTICATED,
  );

  await Promise.all([getCurrentUser(), getCurrentUser(), getCurrentUser()]);

  expect(fakeServer.getRequests(REFRESH_ROUTE)).toHaveLength(1);
});

test('a second 401 after one refresh expires the session', async () => {
  fakeServer.setRoute('GET /me', () => UNAUTHENTICATED);

  await getCurrentUser({ throwOnError: false });

  expect(fakeServer.getRequests(REFRESH_ROUTE)).toHaveLength(1);
  expect(session.state.getValue().status).toBe('expired');
});

test.each([
  ['no response', 'signedIn', NETWORK_FAILURE],
  ['503', 'signedIn', new FakeFailure(503, 'serviceUnavailable')],
  ['401', 'expired', UNAUTHENTICATED],
])('a refresh that gets %s leaves status=%s', async (_description, expectedStatus, failure) => {
  fakeServer.setRoute(REFRESH_ROUTE, () => failure);
  jest.advanceTimersByTime(TOKEN_LIFETIME_MS);

  await expect(getCurrentUser()).rejects.toThrow();

  expect(session.state.getValue().status).toBe(expectedStatus);
});

test('the request after a failed refresh refreshes again', async () => {
  fakeServer.setRoute(
    REFRESH_ROUTE,
    jest.fn().mockReturnValueOnce(NETWORK_FAILURE).mockReturnValue(createAuthResult()),
  );
  jest.advanceTimersByTime(TOKEN_LIFETIME_MS);
  await getCurrentUser({ throwOnError: false });

  expect((await getCurrentUser()).status).toBe(200);
});

test('a 401 from sign-in starts no refresh', async () => {
  fakeServer.setRoute('POST /auth/login', () => new FakeFailure(401, 'invalidCredentials'));

  await signIn({ body: { email: 'buyer@example.com', password: 'wrong' }, throwOnError: false });

  expect(fakeServer.getRequests(REFRESH_ROUTE)).toEqual([]);
});

test.each([
  ['a response', createCurrentUser()],
  ['a 401', UNAUTHENTICATED],
])(
  '%s that arrives after an account switch cancels the request',
  async (_description, response) => {
    fakeServer.setRoute('GET /me', async () => {
      await session.signIn(createAuthResult({ user: createCurrentUser({ id: 'buyer-2' }) }));
      return response;
    });

    const result = await getCurrentUser({ throwOnError: false });

    expect(isCancel(result)).toBe(true);
    expect(fakeServer.getRequests('GET /me')).toHaveLength(1);
  },
);

test('a refresh that completes after sign-out does not restore the token', async () => {
  fakeServer.setRoute(REFRESH_ROUTE, () => session.signOut().then(() => createAuthResult()));
  jest.advanceTimersByTime(TOKEN_LIFETIME_MS);

  await getCurrentUser({ throwOnError: false });

  expect(await session.getAccessToken()).toBeNull();
  expect(fakeServer.getRequests('GET /me')).toEqual([]);
});
