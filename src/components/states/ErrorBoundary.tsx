import { t } from 'i18next';
import { Component, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Screen } from '@/components/layout/Screen';
import { spacing } from '@/theme/tokens';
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
        {/* ScrollContent needs the navigator, which the error has unmounted. */}
        <ScrollView contentContainerStyle={{ flexGrow: 1, padding: spacing.xl }}>
          <StateView
            icon="construct"
            tone="danger"
            title={t('states.crashTitle')}
            message={t('states.crashMessage')}
            action={action}
          />
        </ScrollView>
      </Screen>
    );
  }
}
