import FolderOpen from 'lucide-react-native/icons/folder-open';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { UpgradePrompt } from '@/components/UpgradePrompt';
import { LibraryList } from '@/features/library/LibraryList';
import { openPaywall } from '@/features/navigation/openPaywall';
import { formatCount } from '@/formatting';
import { BREAKPOINTS, spacing, useIsNarrow } from '@/theme';

import { CollectionCard } from './CollectionCard';
import { CollectionMenu } from './CollectionMenu';
import { CollectionNameSheet } from './CollectionNameSheet';
import { FREE_COLLECTION_COUNT } from './collectionsApi';
import { CollectionsPlaceholder } from './CollectionsPlaceholder';
import { useCollections, type Collection } from './hooks';

function splitIntoRows(collections: Collection[], columnCount: number): Collection[][] {
  return Array.from({ length: Math.ceil(collections.length / columnCount) }, (_, rowIndex) =>
    collections.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

export function CollectionsTab() {
  const { collections, isAtLimit } = useCollections();
  const columnCount = useIsNarrow(BREAKPOINTS.veryNarrow) ? 1 : 2;
  const sections = useMemo(
    () => [{ entries: splitIntoRows(collections ?? [], columnCount) }],
    [collections, columnCount],
  );
  const [isCreating, setIsCreating] = useState(false);
  const [menuCollection, setMenuCollection] = useState<Collection | null>(null);

  const renderRow = (row: Collection[]) => (
    <View style={styles.row}>
      {row.map((collection, columnIndex) => (
        <View key={columnIndex} style={styles.cell}>
          <CollectionCard
            collection={collection}
            onOpenMenu={() => setMenuCollection(collection)}
          />
        </View>
      ))}
      {row.length < columnCount && <View style={styles.cell} />}
    </View>
  );

  return (
    <View style={styles.tab}>
      <LibraryList
        hasSeparateCards
        sections={sections}
        getKey={(row) => row.map(({ id }) => id).join()}
        renderEntry={renderRow}
        footer={isAtLimit && <CollectionLimitPrompt collections={collections ?? []} />}
        emptyState={
          collections ? (
            <EmptyState
              icon={FolderOpen}
              title="No collections yet"
              message="Gather episodes, books, videos and articles around one idea."
              action={{ label: 'New collection', icon: Plus, onPress: () => setIsCreating(true) }}
            />
          ) : (
            <CollectionsPlaceholder />
          )
        }
      />
      {isCreating && <CollectionNameSheet onClose={() => setIsCreating(false)} />}
      {menuCollection && (
        <CollectionMenu
          collection={collections?.find(({ id }) => id === menuCollection.id) ?? menuCollection}
          onClose={() => setMenuCollection(null)}
        />
      )}
    </View>
  );
}

function describeLimit(readOnlyCollections: Collection[]): string {
  const [first, ...others] = readOnlyCollections;
  if (!first) return 'Go Premium to make as many as you like.';
  if (others.length === 0) {
    return `${first.name} is safe and you can still open it. Go Premium to edit it or add more.`;
  }
  const count = formatCount(readOnlyCollections.length, 'read-only collection');
  return `Your ${count} are safe and you can still open them. Go Premium to edit them or add more.`;
}

function CollectionLimitPrompt({ collections }: { collections: Collection[] }) {
  return (
    <UpgradePrompt
      variant="subtle"
      title={`Free includes ${FREE_COLLECTION_COUNT} collections`}
      message={describeLimit(collections.filter(({ readOnly }) => readOnly))}
      onPress={() => openPaywall('collection_limit')}
    />
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, paddingTop: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.gap },
  cell: { flex: 1, flexDirection: 'row' },
});
