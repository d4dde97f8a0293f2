import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { NavigationContext } from '@react-navigation/native';
import { Component, use, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '@/components/ui';

function CrashScreen({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  // The crashed screen took its header with it, and an iPhone has no Back button of its own.
  const navigation = use(NavigationContext);
  const backButton = navigation?.canGoBack() && (
    <Button variant="outline" label={t('ui.back')} onPress={navigation.goBack} />
  );
  return (
    <Screen footer={backButton}>
      <EmptyState
        icon={faTriangleExclamation}
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('ui.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}

/** `fallback` replaces the full-screen message, for a boundary around one part of a screen. */
export class ErrorBoundary extends Component<PropsWithChildren<{ fallback?: ReactNode }>> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    if (this.props.fallback !== undefined) return this.props.fallback;
    return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
