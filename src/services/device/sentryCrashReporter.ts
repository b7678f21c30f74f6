import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from './types';

export function createSentryCrashReporter(dsn: string | undefined): CrashReporter {
  Sentry.init({
    dsn,
    enabled: Boolean(dsn),
    sendDefaultPii: false,
    // Breadcrumbs record URLs, console output and touched labels, which can hold users' text.
    maxBreadcrumbs: 0,
    beforeSend: (event) => ({ ...event, request: undefined, extra: undefined }),
  });
  return {
    setUserId: (userId) => Sentry.setUser(userId === null ? null : { id: userId }),
    reportError: (error) => Sentry.captureException(error),
  };
}
