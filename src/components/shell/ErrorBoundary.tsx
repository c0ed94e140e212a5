import { t } from 'i18next';
import { Component, type ContextType, type ReactNode } from 'react';

import { PlatformContext } from '../../platform/PlatformContext';
import { Button, EmptyState, Screen, ScrollContent } from '../ui';

interface ErrorBoundaryProps {
  /** Offers a way out of a screen that fails again. */
  onBack?: () => void;
  children: ReactNode;
}

/** Reports a rendering error, and keeps it from taking down the screens around it. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasFailed: boolean }> {
  static contextType = PlatformContext;
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch(error: Error) {
    (this.context as ContextType<typeof PlatformContext>)?.crashReporter.recordError(error);
  }

  render() {
    const { onBack, children } = this.props;
    if (!this.state.hasFailed) {
      return children;
    }
    return (
      <Screen>
        <ScrollContent>
          <EmptyState
            icon="construct-outline"
            title={t('common.crashed.title')}
            message={t('common.crashed.message')}
          >
            <Button label={t('common.retry')} onPress={() => this.setState({ hasFailed: false })} />
            {onBack && <Button variant="link" label={t('common.back')} onPress={onBack} />}
          </EmptyState>
        </ScrollContent>
      </Screen>
    );
  }
}
