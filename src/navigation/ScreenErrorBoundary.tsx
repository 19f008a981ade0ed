import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { ScreenBody } from '../components/Screen';

function CrashFallback({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenBody contentContainerClassName="grow justify-center">
      <EmptyState
        icon="tools"
        tint="red"
        {...t('errors.crash', { returnObjects: true })}
        action={{ icon: 'redo', label: t('common.tryAgain'), onPress: resetErrorBoundary }}
      />
      {navigation.canGoBack() && (
        <Button variant="secondary" icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />
      )}
    </ScreenBody>
  );
}

/** Contains a render error in one screen. The other screens and the sync worker keep running. */
export function ScreenErrorBoundary({ children }: PropsWithChildren) {
  return <ErrorBoundary FallbackComponent={CrashFallback}>{children}</ErrorBoundary>;
}
