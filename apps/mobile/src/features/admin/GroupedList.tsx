import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ListGroupItem } from '@/components/ListGroup';
import { SectionHeading } from '@/components/SectionHeading';
import { spacing } from '@/theme';

interface GroupedListProps<Entry> {
  entries: readonly Entry[];
  getKey: (entry: Entry) => string;
  /** Consecutive entries with the same heading share one card. */
  getHeading?: (entry: Entry) => string | undefined;
  renderEntry: (entry: Entry) => ReactElement;
  /** Stays mounted while the list is empty, so its inputs keep their text and focus. */
  header?: ReactElement;
  emptyState: ReactElement;
  onEndReached?: () => void;
}

export function GroupedList<Entry>(props: GroupedListProps<Entry>) {
  const { entries, getKey, getHeading, renderEntry } = props;

  function renderRow({ item: entry, index }: { item: Entry; index: number }) {
    const heading = getHeading?.(entry);
    const isOutsideGroup = (other?: Entry) => !other || getHeading?.(other) !== heading;
    const isFirst = isOutsideGroup(entries[index - 1]);
    return (
      <>
        {isFirst && heading ? <SectionHeading variant="overline" title={heading} /> : null}
        <ListGroupItem isFirst={isFirst} isLast={isOutsideGroup(entries[index + 1])}>
          {renderEntry(entry)}
        </ListGroupItem>
      </>
    );
  }

  return (
    <FlashList
      testID="admin-list"
      data={entries}
      renderItem={renderRow}
      keyExtractor={getKey}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={props.header}
      ListEmptyComponent={props.emptyState}
      onEndReached={props.onEndReached}
      onEndReachedThreshold={1}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
