import * as Sentry from '@sentry/react-native';

import { createSentryCrashReporter } from './sentryCrashReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), setUser: jest.fn() }));

const DSN = 'https://key@sentry.example/1';

function getInitOptions(dsn) {
  createSentryCrashReporter(dsn);
  return Sentry.init.mock.lastCall[0];
}

test('is disabled without a DSN', () => {
  expect(getInitOptions(undefined).enabled).toBe(false);
});

test('collects no breadcrumbs and no default personal data', () => {
  expect(getInitOptions(DSN)).toMatchObject({ sendDefaultPii: false, maxBreadcrumbs: 0 });
});

test('removes the request and extra data from an event', () => {
  const event = { level: 'error', request: { data: 'text' }, extra: { token: 'secret' } };

  expect(getInitOptions(DSN).beforeSend(event)).toEqual({ level: 'error' });
});

test('identifies the user by ID only', () => {
  createSentryCrashReporter(DSN).setUserId('user-1');

  expect(Sentry.setUser).toHaveBeenCalledWith({ id: 'user-1' });
});
