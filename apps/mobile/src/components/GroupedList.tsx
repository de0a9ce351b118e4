import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { ListGroupItem } from './ListGroup';
import { SectionHeading } from './SectionHeading';

/** A new entry at the top must come into view instead of keeping the first row anchored. */
const NO_SCROLL_ANCHOR = { disabled: true };

export interface ListSection<Entry> {
  title?: string;
  entries: Entry[];
}

type Row<Entry> = string | { entry: Entry; isFirst: boolean; isLast: boolean };

export interface GroupedListProps<Entry> {
  /** Empty sections are left out. */
  sections: ListSection<Entry>[];
  getKey: (entry: Entry) => string;
  renderEntry: (entry: Entry) => ReactElement;
  /** By default the entries of a section share one card. */
  hasSeparateCards?: boolean;
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown below the header, which stays mounted, while there are no entries. */
  emptyState?: ReactNode;
  onEndReached?: () => void;
  testID?: string;
}

function buildRows<Entry>(sections: ListSection<Entry>[]): Row<Entry>[] {
  return sections.flatMap(({ title, entries }) => [
    ...(title && entries.length > 0 ? [title] : []),
    ...entries.map((entry, index) => ({
      entry,
      isFirst: index === 0,
      isLast: index === entries.length - 1,
    })),
  ]);
}

/** A virtualized list of titled sections that fills its parent. */
export function GroupedList<Entry>(props: GroupedListProps<Entry>) {
  const { sections, getKey, renderEntry, hasSeparateCards } = props;
  const rows = useMemo(() => buildRows(sections), [sections]);

  function renderRow({ item: row }: { item: Row<Entry> }) {
    if (typeof row === 'string') return <SectionHeading variant="overline" title={row} />;
    if (hasSeparateCards) return <View style={styles.card}>{renderEntry(row.entry)}</View>;
    return (
      <ListGroupItem isFirst={row.isFirst} isLast={row.isLast}>
        {renderEntry(row.entry)}
      </ListGroupItem>
    );
  }

  return (
    <FlashList
      testID={props.testID}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => (typeof row === 'string' ? `heading:${row}` : getKey(row.entry))}
      getItemType={(row) => typeof row}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={props.header ? <View style={styles.header}>{props.header}</View> : null}
      ListEmptyComponent={<>{props.emptyState}</>}
      onEndReached={props.onEndReached}
      ListFooterComponent={<>{props.footer}</>}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { paddingTop: spacing.sm },
  card: { paddingBottom: spacing.gap },
});
