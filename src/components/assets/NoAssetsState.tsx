import { useTranslation } from 'react-i18next';

import { useIsSupervisor } from '../../hooks/usePeople';
import { useFacts } from '../../hooks/useSync';
import { EmptyState } from '../EmptyState';

interface NoAssetsStateProps {
  search: string;
  onAddAsset: () => void;
}

/** Distinguishes a search without matches, an empty organisation and a phone that has not synced yet. */
export function NoAssetsState({ search, onAddAsset }: NoAssetsStateProps) {
  const { t } = useTranslation();
  const isSupervisor = useIsSupervisor();
  const hasSynced = Boolean(useFacts()?.cursor);
  const role = isSupervisor ? 'supervisor' : 'operator';
  const action = isSupervisor ? { icon: 'plus', label: t('assets.add'), onPress: onAddAsset } : undefined;

  if (search.trim()) {
    return (
      <EmptyState
        icon="search"
        title={t('assets.notFound.title')}
        message={t(`assets.notFound.${role}`, { search: search.trim() })}
        action={action}
      />
    );
  }
  if (!hasSynced)
    return (
      <EmptyState
        icon="cloud-download-alt"
        tint="blue"
        {...t('assets.notLoaded', { returnObjects: true })}
        action={action}
      />
    );
  return (
    <EmptyState
      icon="truck"
      title={t('assets.empty.title')}
      message={t(`assets.empty.${role}`)}
      action={action}
    />
  );
}
