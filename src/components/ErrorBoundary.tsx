import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { useTheme } from '../theme/theme';
import { EmptyState } from './EmptyState';
import { Column } from './Layout';

function CrashNotice({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column isFlexible style={{ backgroundColor: colors.background }}>
      <EmptyState
        icon="alert-outline"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </Column>
  );
}

export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch() {
    hideSplashScreen();
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashNotice onRetry={() => this.setState({ hasError: false })} />;
  }
}
