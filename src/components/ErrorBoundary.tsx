import { Component, type ErrorInfo, type ReactNode } from 'react';
import { t } from 'i18next';

import ErrorState from '@/components/ErrorState';
import Page from '@/components/Page';
import { getActiveQueryClient } from '@/stores/queryCaches';
import type { CrashReporter } from '@/type/device';

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: Error, { componentStack }: ErrorInfo): void {
    this.props.crashReporter.reportError(error, componentStack);
  }

  onPressRetry = (): void => {
    // Cached data may be the cause, and would crash the next render too.
    getActiveQueryClient().clear();
    this.setState({ hasError: false });
  };

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Page edges={['top', 'bottom']}>
        <ErrorState
          message={t('app.crash.message')}
          onRetry={this.onPressRetry}
        />
      </Page>
    );
  }
}

export default ErrorBoundary;
