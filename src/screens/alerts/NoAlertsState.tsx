import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { useFacts, useSyncNow } from '../../hooks/useSync';

interface NoAlertsStateProps {
  onlyMine: boolean;
  /** Defined only while a filter is active. */
  onClearFilters: (() => void) | undefined;
}

/** Reports "no alerts" only if the last refresh succeeded. */
export function NoAlertsState({ onlyMine, onClearFilters }: NoAlertsStateProps) {
  const { t } = useTranslation();
  const isConnected = useConnectionStatus() === 'connected';
  const hasLoaded = Boolean(useFacts()?.alertsRefreshedAt);
  const syncNow = useSyncNow();

  if (hasLoaded && onClearFilters) {
    return (
      <EmptyState
        icon="filter"
        {...t('alerts.noMatch', { returnObjects: true })}
        action={{ label: t('common.clearFilters'), onPress: onClearFilters }}
      />
    );
  }
  if (!hasLoaded || !isConnected) {
    const action = {
      icon: 'redo',
      label: t('common.tryAgain'),
      onPress: syncNow.mutate,
      isLoading: syncNow.isPending,
    };
    return (
      <EmptyState
        icon="cloud-download-alt"
        {...t(hasLoaded ? 'alerts.notRefreshed' : 'alerts.notLoaded', { returnObjects: true })}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon="check"
      tint="green"
      {...t(onlyMine ? 'alerts.emptyMine' : 'alerts.emptyAll', { returnObjects: true })}
    />
  );
}
