import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StandaloneScreen } from './StandaloneScreen';
import type { CrashReporter } from '../../platform/system';
import { StateMessage } from '../ui/StateMessage';

function CrashScreen({ onRestart }: { onRestart(): void }) {
  const { t } = useTranslation();
  return (
    <StandaloneScreen>
      <StateMessage
        icon="construct-outline"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.crash.restart'), icon: 'refresh', onPress: onRestart }}
      />
    </StandaloneScreen>
  );
}

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    this.props.crashReporter.recordError(error);
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <CrashScreen onRestart={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
