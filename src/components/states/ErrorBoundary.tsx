import { t } from 'i18next';
import { Component, type ReactNode } from 'react';
import { Screen } from '@/components/layout/Screen';
import { StateView } from './StateView';

interface ErrorBoundaryProps {
  onError: (error: Error) => void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: Error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    const action = { label: t('states.restart'), onPress: () => this.setState({ hasError: false }) };
    return (
      <Screen>
        <StateView
          icon="construct"
          tone="danger"
          title={t('states.crashTitle')}
          message={t('states.crashMessage')}
          action={action}
        />
      </Screen>
    );
  }
}
