import { format } from 'node:util';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, notifyManager, onlineManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import axios from 'axios';
import { AccessibilityInfo } from 'react-native';

import { fakeServer } from './fakeServer';
import { FakeWebSocket } from './FakeWebSocket';
import { applyLanguage } from '../../src/i18n';

configure({ asyncUtilTimeout: 10_000 });
notifyManager.setNotifyFunction((notifyObservers) => void act(notifyObservers));
axios.defaults.adapter = fakeServer.handleRequest;
Object.assign(globalThis, { WebSocket: FakeWebSocket });

beforeEach(async () => {
  jest.clearAllMocks();
  // Reduced motion makes Paper's sheets, dialogs and snackbars open and close at once.
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);
  fakeServer.resetRoutes();
  FakeWebSocket.instances = [];
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  applyLanguage('en');
  await AsyncStorage.clear();
});

// Remove when @react-navigation/stack stops importing InteractionManager.
const THIRD_PARTY_WARNING_PATTERN = /^InteractionManager has been deprecated/;
const consoleProblems: string[] = [];

for (const method of ['warn', 'error'] as const) {
  console[method] = (...parameters: unknown[]) => {
    const message = format(...parameters);
    if (!THIRD_PARTY_WARNING_PATTERN.test(message)) {
      consoleProblems.push(message);
    }
  };
}

afterEach(() => {
  expect(consoleProblems.splice(0)).toEqual([]);
});
