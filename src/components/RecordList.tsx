import { useEffect, useRef, type ReactElement } from 'react';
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
  const listRef = useRef<FlatList<Row>>(null);

  // `list.name` changes with the filter.
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [list.name]);

  function renderPlaceholder() {
    if (list.error) return <LoadError error={list.error} onRetry={list.refetch} />;
    return list.data ? emptyState : <Spinner />;
  }

  return (
    <FlatList
      ref={listRef}
      // A FlatList that mounts without rows can keep an empty render window when rows arrive, so it is remounted.
      key={list.data?.length ? 'rows' : 'empty'}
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
