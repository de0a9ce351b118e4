import Archive from 'lucide-react-native/icons/archive';
import Inbox from 'lucide-react-native/icons/inbox';
import Search from 'lucide-react-native/icons/search';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { EmptyState, type EmptyStateProps } from '@/components/EmptyState';
import { GroupedList } from '@/components/GroupedList';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { spacing, useIsNarrow } from '@/theme';

import type { ConsoleTab } from '../api/itemsApi';
import { FilterInput, NoMatchesState, useDebouncedFilter } from '../FilterInput';
import { QueryPlaceholder } from '../QueryPlaceholder';
import { RefreshFailureBanner } from '../RefreshFailureBanner';
import { useItemJobs } from '../useItemJobs';
import { ImportCard } from './ImportCard';
import { ImportRow } from './ImportRow';
import { ItemRow } from './ItemRow';
import { useConsoleSections } from './useConsoleSections';

const TABS = [
  { value: 'queue', label: 'Queue' },
  { value: 'published', label: 'Published' },
  { value: 'withdrawn', label: 'Withdrawn' },
] as const;

const EMPTY_STATES: Record<ConsoleTab, EmptyStateProps> = {
  queue: {
    icon: Inbox,
    title: 'The queue is clear',
    message: 'Paste a link or attach a file: a feed, a recording, a book or an article.',
  },
  published: {
    icon: Send,
    title: 'Nothing published yet',
    message: 'Review an item in the queue, then publish it.',
  },
  withdrawn: {
    icon: Archive,
    title: 'Nothing withdrawn',
    message: 'Items you unpublish wait here until you publish them again.',
  },
};

export function ConsoleScreen() {
  const [tab, setTab] = useState<ConsoleTab>('queue');
  const [filterText, setFilterText] = useState<string | null>(null);
  const isNarrow = useIsNarrow();
  const isFiltering = filterText !== null;
  const filter = useDebouncedFilter(filterText ?? '');
  const list = useConsoleSections(tab, filter);
  const { sections, counts } = list;
  const { startJob, editConflictSheet } = useItemJobs();

  const header = (
    <View style={[styles.header, (tab !== 'queue' || !sections) && styles.headerAboveCard]}>
      {/* Hidden rather than unmounted, so a pasted link and a running upload survive. */}
      <View style={isFiltering && styles.hidden}>
        <ImportCard limits={list.limits} onQueued={() => setTab('queue')} />
      </View>
      {isFiltering && (
        <FilterInput
          autoFocus
          label="Filter by title"
          value={filterText}
          onChangeText={setFilterText}
        />
      )}
      <View style={styles.tabRow}>
        <SegmentedControl
          options={TABS.map(({ value, label }) => ({
            value,
            label: counts ? `${label} ${counts[value]}` : label,
          }))}
          value={tab}
          onChange={setTab}
          style={styles.tabs}
        />
        <IconButton
          icon={isFiltering ? X : Search}
          label={isFiltering ? 'Close the filter' : 'Filter'}
          onPress={() => setFilterText(isFiltering ? null : '')}
        />
      </View>
      {sections && <RefreshFailureBanner query={list} />}
    </View>
  );

  function renderEmptyState() {
    if (!sections) return <QueryPlaceholder isCompact query={list} />;
    if (filter) return <NoMatchesState filter={filter} />;
    return <EmptyState isCompact {...EMPTY_STATES[tab]} />;
  }

  return (
    <Screen
      header={
        <ScreenHeader
          navigation="back"
          title="Admin console"
          actions={!isNarrow && <Badge label="Editor" icon={ShieldCheck} tone="accent" />}
        />
      }
    >
      <GroupedList
        testID="admin-list"
        sections={sections ?? []}
        getKey={({ id }) => id}
        renderEntry={(entry) =>
          'jobs' in entry ? (
            <ItemRow item={entry} onStartJob={startJob} />
          ) : (
            <ImportRow job={entry} />
          )
        }
        header={header}
        emptyState={renderEmptyState()}
        onEndReached={list.loadMore}
      />
      {editConflictSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.xs },
  headerAboveCard: { paddingBottom: spacing.md },
  hidden: { display: 'none' },
  tabRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  tabs: { flex: 1 },
});
