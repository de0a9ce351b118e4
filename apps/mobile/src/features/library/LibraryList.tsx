import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ListGroupItem } from '@/components/ListGroup';
import { SectionHeading } from '@/components/SectionHeading';
import { spacing } from '@/theme';

/** A new entry at the top must come into view instead of keeping the first row anchored. */
const NO_SCROLL_ANCHOR = { disabled: true };

export interface ListSection<Entry> {
  title?: string;
  entries: Entry[];
}

type Row<Entry> = string | { entry: Entry; isFirst: boolean; isLast: boolean };

interface LibraryListProps<Entry> {
  /** Empty sections are left out. */
  sections: ListSection<Entry>[];
  getKey: (entry: Entry) => string;
  renderEntry: (entry: Entry) => ReactElement;
  /** By default the entries of a section share one card. */
  hasSeparateCards?: boolean;
  header?: ReactNode;
  footer?: ReactNode;
  /** Replaces the list, its header and its footer while there are no entries. */
  emptyState: ReactNode;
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

export function LibraryList<Entry>(props: LibraryListProps<Entry>) {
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

  if (rows.length === 0) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, styles.emptyContent]}
      >
        {props.emptyState}
      </ScrollView>
    );
  }
  return (
    <FlashList
      testID="library-list"
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => (typeof row === 'string' ? `heading:${row}` : getKey(row.entry))}
      getItemType={(row) => typeof row}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={props.header ? <View style={styles.header}>{props.header}</View> : null}
      ListFooterComponent={<>{props.footer}</>}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  emptyContent: { flexGrow: 1, paddingTop: spacing.sm },
  header: { paddingTop: spacing.sm },
  card: { paddingBottom: spacing.gap },
});
