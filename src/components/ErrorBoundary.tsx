import { t } from 'i18next';
import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { Screen } from './layout/Screen';
import { StateView } from './states/StateView';

type ErrorBoundaryProps = PropsWithChildren<{ onError(error: unknown): void }>;

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <StateView
          icon="alert-circle-outline"
          tone="error"
          title={t('states.crashTitle')}
          message={t('states.crashMessage')}
          action={{ label: t('states.restart'), onPress: () => this.setState({ hasError: false }) }}
        />
      </Screen>
    );
  }
}
