import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { monitorConnectivity } from './connectivity';
import { FAKE_API_URL } from '../../../dev/testing/fakeServer';

function emitNetworkState(isInternetReachable) {
  NetInfo.addEventListener.mock.lastCall[0]({ isInternetReachable });
}

function receiveHealthResponse(status) {
  return NetInfo.configure.mock.lastCall[0].reachabilityTest({ status });
}

beforeEach(() => monitorConnectivity(FAKE_API_URL));

test('an unreachable network sets the app offline', () => {
  emitNetworkState(false);

  expect(onlineManager.isOnline()).toBe(false);
});

test('a 200 health response sets the app online on a network reported as unreachable', async () => {
  emitNetworkState(false);

  await receiveHealthResponse(200);

  expect(onlineManager.isOnline()).toBe(true);
});

test('a reachable network keeps the app offline after a 503 health response', async () => {
  await receiveHealthResponse(503);

  emitNetworkState(true);

  expect(onlineManager.isOnline()).toBe(false);
});

test.each([
  ['background', false],
  ['inactive', true],
])('the app state %s sets isFocused to %s', (appState, expected) => {
  AppState.addEventListener.mock.lastCall[1](appState);

  expect(focusManager.isFocused()).toBe(expected);
});
