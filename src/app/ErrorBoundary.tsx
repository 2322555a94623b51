import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../shared/store';
import { EmptyState } from '../shared/ui';

function ScreenError({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="warning"
      title={t('annunciation.screenError.title')}
      description={t('annunciation.screenError.description')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

interface ErrorCatcherProps {
  onError(error: Error): void;
  children: ReactNode;
}

class ErrorCatcher extends Component<ErrorCatcherProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: Error) {
    this.props.onError(error);
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <ScreenError onRetry={() => this.setState({ hasError: false })} />;
  }
}

/** An uncaught render error ends the process in a release build, and alarm delivery with it. */
export function ErrorBoundary({ children }: { children: ReactNode }) {
  const { crashReporter } = useDevice();
  return <ErrorCatcher onError={crashReporter.reportError}>{children}</ErrorCatcher>;
}
