import type { ReactElement } from 'react';
import { FlatList, View, type FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { StoredList } from '../hooks/useWorkspace';
import { LoadError } from './EmptyState';
import { PAGE_CLASS } from './Screen';
import { Spinner } from './Spinner';

interface RecordListProps<Row> extends Pick<
  FlatListProps<Row>,
  'renderItem' | 'keyExtractor' | 'refreshControl'
> {
  list: StoredList<Row>;
  header?: ReactElement;
  emptyState: ReactElement | null;
}

/** A paginated list of database rows, with distinct loading, error and empty states. */
export function RecordList<Row>({ list, header, emptyState, ...listProps }: RecordListProps<Row>) {
  const insets = useSafeAreaInsets();

  function renderPlaceholder() {
    if (list.error) return <LoadError error={list.error} onRetry={list.refetch} />;
    return list.data ? emptyState : <Spinner />;
  }

  return (
    <FlatList
      // A new filter remounts the list, which resets the scroll offset.
      key={list.name}
      data={list.data}
      onEndReached={list.showMore}
      onEndReachedThreshold={1.5}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={<View style={{ height: insets.bottom }} />}
      contentContainerClassName={`${PAGE_CLASS} gap-2 px-4 pb-6`}
      {...listProps}
    />
  );
}
