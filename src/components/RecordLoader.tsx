import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, LoadError } from './EmptyState';
import { ScreenBody } from './Screen';
import { Spinner } from './Spinner';

interface RecordLoaderProps<Data> {
  query: UseQueryResult<Data | null>;
  /** Shown when the query returns null. */
  notFoundMessage?: string;
  children: (data: Data) => ReactNode;
}

export function RecordLoader<Data>({ query, notFoundMessage, children }: RecordLoaderProps<Data>) {
  const { t } = useTranslation();
  if (query.data) return children(query.data);
  return (
    <ScreenBody>
      {query.isPending && <Spinner />}
      {query.isError && <LoadError error={query.error} onRetry={query.refetch} />}
      {query.isSuccess && (
        <EmptyState
          icon="search"
          tint="muted"
          title={t('errors.notFoundTitle')}
          message={notFoundMessage ?? t('errors.notFound')}
        />
      )}
    </ScreenBody>
  );
}
