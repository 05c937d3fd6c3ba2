import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../services';
import { colors, spacing } from '../../theme';
import { ErrorState } from './states';

interface BoundaryProps {
  children: ReactNode;
  onError: (error: unknown) => void;
}

function CrashFallback({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.fallback}>
      <ErrorState
        title={t('states.crashTitle')}
        message={t('states.crashMessage')}
        onRetry={onRetry}
      />
    </View>
  );
}

class Boundary extends Component<BoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashFallback onRetry={() => this.setState({ hasError: false })} />;
  }
}

/** Reports a render error of its children and offers to mount them again. */
export function ErrorBoundary({ children }: { children: ReactNode }): ReactNode {
  const { crashReporter } = useServices();
  return <Boundary onError={(error) => crashReporter.recordError(error)}>{children}</Boundary>;
}

const styles = StyleSheet.create({
  fallback: { flex: 1, padding: spacing.gutter, backgroundColor: colors.page },
});
