import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { mapFailure } from '@/api/failure';
import { spacing } from '@/theme';

import { ErrorState } from './ErrorState';
import { SkeletonRows } from './Skeleton';

const NO_SCROLL_ANCHOR = { disabled: true };

/** The part of an RTK Query infinite query result that the list uses. */
interface PagedQuery<Item> {
  data?: { pages: { items: Item[] }[] };
  currentData?: unknown;
  error?: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: () => unknown;
}

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactNode;
  offlineMessage?: string;
}

/** A list of cards that loads further pages on scroll, with its loading, error and empty states. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>) {
  const { query, renderItem, emptyState, offlineMessage } = props;
  const { error, isFetching, hasNextPage } = query;
  // `data` holds the previous argument's result while a request runs, and after it fails.
  const pages = error && !query.currentData ? undefined : query.data?.pages;
  const items = useMemo(() => listUniqueItems(pages ?? []), [pages]);

  function renderPlaceholder(retry: () => unknown, isCompact: boolean) {
    if (!error || isFetching) return <SkeletonRows rowCount={isCompact ? 1 : 4} />;
    const isOffline = mapFailure(error).kind === 'offline';
    return (
      <ErrorState
        isOffline={isOffline}
        isCompact={isCompact}
        message={isOffline ? offlineMessage : undefined}
        onRetry={() => void retry()}
      />
    );
  }

  if (items.length === 0) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, styles.placeholder]}
      >
        {pages && !isFetching ? emptyState : renderPlaceholder(query.refetch, false)}
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      onEndReached={() => hasNextPage && !isFetching && !error && void query.fetchNextPage()}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListFooterComponent={hasNextPage ? renderPlaceholder(query.fetchNextPage, true) : null}
    />
  );
}

/** Offset pagination repeats an item when another is inserted between two requests. */
function listUniqueItems<Item extends { id: string }>(pages: { items: Item[] }[]): Item[] {
  return [...new Map(pages.flatMap(({ items }) => items).map((item) => [item.id, item])).values()];
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.lg },
  placeholder: { flexGrow: 1 },
  item: { paddingBottom: spacing.gap },
});
