import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from './StateView';
import { useExploreAction } from '../../hooks/useExploreAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage, getErrorStatus } from '../../services/api/errors';

interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  isFetching: boolean;
  refetch(): Promise<unknown>;
}

interface QueryFallbackProps {
  query: QueryState<unknown>;
  skeleton: ReactNode;
  /** For example "We couldn’t load the works". */
  errorTitle?: string;
  notFoundTitle?: string;
  onRetry?(): void;
}

/** What a query shows while it has no data: not found, offline, error or the skeleton. */
export function QueryFallback({
  query,
  skeleton,
  errorTitle,
  notFoundTitle,
  onRetry = query.refetch,
}: QueryFallbackProps): ReactNode {
  const { t } = useTranslation();
  const exploreAction = useExploreAction();
  const isOnline = useIsOnline();
  if (getErrorStatus(query.error) === 404) {
    return (
      <StateView
        icon="eye-off-outline"
        title={notFoundTitle ?? t('states.notFoundTitle')}
        message={t('states.notFoundMessage')}
        action={exploreAction}
      />
    );
  }
  if (!isOnline) {
    return (
      <StateView
        icon="cloud-offline-outline"
        title={t('states.offlineTitle')}
        message={t('states.offlineMessage')}
      />
    );
  }
  if (query.error && !query.isFetching) {
    return (
      <StateView
        icon="alert-circle-outline"
        tone="error"
        title={errorTitle ?? t('states.errorTitle')}
        message={getErrorMessage(query.error)}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    );
  }
  return skeleton;
}

interface QueryViewProps<Data> extends QueryFallbackProps {
  query: QueryState<Data>;
  children(data: Data): ReactElement;
}

/** Renders cached data even if a refetch failed, unless the server says that it is gone. */
export function QueryView<Data>({
  children,
  ...fallbackProps
}: QueryViewProps<Data>): ReactElement {
  const { data, error } = fallbackProps.query;
  if (data === undefined || getErrorStatus(error) === 404) {
    return <QueryFallback {...fallbackProps} />;
  }
  return children(data);
}
