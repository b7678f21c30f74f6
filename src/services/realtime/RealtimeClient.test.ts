import { HEARTBEAT_INTERVAL_MS, type RealtimeClient } from './RealtimeClient';
import { createFakeDevice } from '../../../dev/testing/fakeDevice';
import { FAKE_API_URL, fakeServer, NETWORK_FAILURE } from '../../../dev/testing/fakeServer';
import { FakeWebSocket } from '../../../dev/testing/FakeWebSocket';
import { createAccessToken, createAuthResult } from '../../../dev/testing/fixtures';
import { createAppServices } from '../appServices';
import type { Credentials } from '../device/types';

const CLOSING_READY_STATE = 2;
const CREDENTIALS = { userId: 'buyer-1', refreshToken: 'refresh-token' };

let realtime: RealtimeClient;

/** Runs the timers until the client opens another socket, and returns the elapsed time. */
async function waitForNextSocket() {
  const startTime = Date.now();
  const socketCount = FakeWebSocket.instances.length;
  while (FakeWebSocket.instances.length === socketCount) {
    expect(Date.now() - startTime).toBeLessThan(60_000);
    await jest.advanceTimersByTimeAsync(50);
  }
  return Date.now() - startTime;
}

async function connectClient(credentials: Credentials | null = null) {
  ({ realtime } = createAppServices(FAKE_API_URL, createFakeDevice(credentials)));
  realtime.openConnection();
  await waitForNextSocket();
}

function closeAndReconnect(closeCode = 1006) {
  FakeWebSocket.getOpenSocket().close(closeCode);
  return waitForNextSocket();
}

afterEach(() => realtime.closeConnection());

test('the token is sent as a subprotocol, not in the URL', async () => {
  await connectClient(CREDENTIALS);

  expect(FakeWebSocket.getOpenSocket()).toMatchObject({
    url: 'ws://api.test/ws',
    protocols: ['bearer', createAccessToken()],
  });
});

test('a guest connects without a subprotocol', async () => {
  await connectClient();

  expect(FakeWebSocket.getOpenSocket().protocols).toEqual([]);
});

test('the reconnection delay doubles up to 15 seconds', async () => {
  const random = jest.spyOn(Math, 'random').mockReturnValue(0.5);
  await connectClient();
  random.mockRestore();

  const delays: number[] = [];
  while (delays.length < 6) {
    delays.push(await closeAndReconnect());
  }

  expect(delays).toEqual([1000, 2000, 4000, 8000, 15_000, 15_000]);
});

test('an unanswered ping replaces the connection', async () => {
  await connectClient();

  await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS * 2);

  expect(FakeWebSocket.getOpenSocket()).toBe(FakeWebSocket.instances[1]);
});

test('an answered ping keeps the connection', async () => {
  await connectClient();
  await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS);

  FakeWebSocket.getOpenSocket().receiveEvent({ type: 'pong' });
  await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS);

  expect(FakeWebSocket.instances).toHaveLength(1);
});

test('close code 4401 renews the token, also after a failed refresh', async () => {
  await connectClient(CREDENTIALS);
  const accessToken = createAccessToken('token-2');
  const responses = [NETWORK_FAILURE, createAuthResult({ accessToken })];
  fakeServer.setRoute('POST /auth/refresh', () => responses.shift());

  await closeAndReconnect(4401);

  expect(FakeWebSocket.getOpenSocket().protocols).toEqual(['bearer', accessToken]);
});

test('another close code keeps the token', async () => {
  await connectClient(CREDENTIALS);

  await closeAndReconnect(1013);

  expect(fakeServer.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test('a reconnection restores only the current subscriptions', async () => {
  await connectClient();
  realtime.subscribeToWork('work-1');
  const unsubscribe = realtime.subscribeToWork('work-2');
  unsubscribe();

  await closeAndReconnect();

  expect(FakeWebSocket.getOpenSocket().sentFrames).toEqual([
    { type: 'work.subscribe', workId: 'work-1' },
  ]);
});

test('a work stays subscribed while one of two subscribers remains', async () => {
  await connectClient();
  realtime.subscribeToWork('work-1');
  const unsubscribe = realtime.subscribeToWork('work-1');

  unsubscribe();

  expect(FakeWebSocket.getSentFrames('work.unsubscribe')).toEqual([]);
});

test('closeConnection during a reconnection delay opens no socket', async () => {
  await connectClient();
  FakeWebSocket.getOpenSocket().close(1006);

  realtime.closeConnection();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(FakeWebSocket.instances).toHaveLength(1);
});

test('a late close event of a replaced socket keeps the client connected', async () => {
  await connectClient();
  const replacedSocket = FakeWebSocket.getOpenSocket();
  replacedSocket.readyState = CLOSING_READY_STATE;
  realtime.closeConnection();
  realtime.openConnection();
  await waitForNextSocket();

  replacedSocket.close(4401);

  expect(realtime.isConnected.getValue()).toBe(true);
});

test('the polyfill delivers events when the global MessageEvent is missing', async () => {
  Reflect.deleteProperty(globalThis, 'MessageEvent');
  jest.isolateModules(() => jest.requireActual('./messageEventPolyfill'));
  await connectClient();
  const listener = jest.fn();
  realtime.addListener('badge.update', listener);

  FakeWebSocket.getOpenSocket().receiveEvent({ type: 'badge.update' });

  expect(MessageEvent.name).toBe('MessageEventPolyfill');
  expect(listener).toHaveBeenCalledWith({ type: 'badge.update' });
});
