import { useState, type ReactElement, type Ref } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import QueryFallback from '@/components/QueryFallback';
import { useIsOnline } from '@/hooks/useIsOnline';
import { loadNextPage, type PagedQuery } from '@/hooks/usePagedQuery';
import { useTabBarInset } from '@/hooks/useTabBarInset';
import { spacing } from '@/style/theme';
import { isUnavailableError } from '@/utils/requestError';

/** In screen heights. */
const RENDER_WINDOW_SIZE = 7;

interface PagedListProps<Item, Row> extends Omit<
  FlatListProps<Row>,
  'data' | 'ListEmptyComponent' | 'ListFooterComponent'
> {
  query: PagedQuery<Item>;
  /** Rows derived from `query.items`, such as items with section headings between them. */
  data?: readonly Row[];
  /** Shown when the query succeeded and there are no rows. */
  empty: ReactElement;
  /** For a list under a tall header: its loading and error states take less room. */
  hasCompactFallback?: boolean;
  ref?: Ref<FlatList<Row>>;
}

/** A virtualized list with paging, pull to refresh, and loading, empty, error and offline states. */
function PagedList<Item, Row = Item>({
  query,
  data,
  empty,
  hasCompactFallback,
  contentContainerStyle,
  ...listProps
}: PagedListProps<Item, Row>): ReactElement {
  const isOnline = useIsOnline();
  const bottomInset = Math.max(useTabBarInset(), useSafeAreaInsets().bottom);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const hasData = query.data !== undefined && !isUnavailableError(query.error);
  const rows = data ?? (query.items as unknown as Row[]);

  const onRefresh = async () => {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  };

  return (
    <FlatList
      windowSize={RENDER_WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      refreshing={isRefreshing && isOnline}
      onRefresh={onRefresh}
      onEndReached={() => loadNextPage(query)}
      onEndReachedThreshold={1}
      {...listProps}
      data={hasData ? rows : []}
      ListEmptyComponent={
        hasData ? (
          empty
        ) : (
          <QueryFallback query={query} isCompact={hasCompactFallback} />
        )
      }
      ListFooterComponent={
        <View style={{ paddingBottom: bottomInset + spacing.sm }}>
          {hasData && query.hasNextPage && (
            <QueryFallback
              query={{ ...query, refetch: query.fetchNextPage }}
              isCompact
            />
          )}
        </View>
      }
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});

export default PagedList;
