import { formatDistanceToNow } from 'date-fns/formatDistanceToNow';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Route from 'lucide-react-native/icons/route';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ThreadSummary } from '@/api/generated/schema';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SurfaceCard } from '@/components/SurfaceCard';
import { useAppDispatch } from '@/store/hooks';
import { spacing } from '@/theme';
import { MiniPlayer } from '@/features/player/MiniPlayer';

import { useListRoadmapsInfiniteQuery, useListThreadsInfiniteQuery } from '../assistantApi';
import { conversationOpened } from '../assistantSlice';
import { RoadmapCard } from '../roadmap/RoadmapCard';

const TABS = [
  { value: 'threads', label: 'Conversations' },
  { value: 'roadmaps', label: 'Roadmaps' },
] as const;
const QUERY_OPTIONS = { refetchOnMountOrArgChange: true };

const returnToAsk = () => router.dismissTo('/ask');

export function HistoryScreen() {
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('threads');
  return (
    <Screen accessory={<MiniPlayer />} header={<ScreenHeader title="History" navigation="back" />}>
      <View style={styles.tabs}>
        <SegmentedControl options={TABS} value={tab} onChange={setTab} />
      </View>
      {tab === 'threads' ? <ThreadsTab /> : <RoadmapsTab />}
    </Screen>
  );
}

function ThreadsTab() {
  return (
    <PagedList
      query={useListThreadsInfiniteQuery(undefined, QUERY_OPTIONS)}
      renderItem={(thread) => <ThreadRow thread={thread} />}
      emptyState={
        <EmptyState
          icon={MessagesSquare}
          title="No conversations yet"
          message="Every answer is kept here, so you can pick up where you left off."
          action={{ label: 'Ask a question', onPress: returnToAsk }}
        />
      }
    />
  );
}

function RoadmapsTab() {
  return (
    <PagedList
      query={useListRoadmapsInfiniteQuery(undefined, QUERY_OPTIONS)}
      renderItem={(roadmap) => <RoadmapCard roadmap={roadmap} />}
      emptyState={
        <EmptyState
          icon={Route}
          title="No roadmaps yet"
          message="Name a topic and get a few steps, from an overview to the details."
          action={{ label: 'Go to Ask', onPress: returnToAsk }}
        />
      }
    />
  );
}

function ThreadRow({ thread }: { thread: ThreadSummary }) {
  const dispatch = useAppDispatch();

  function openThread() {
    dispatch(conversationOpened({ threadId: thread.id }));
    returnToAsk();
  }

  return (
    <SurfaceCard isCompact style={styles.thread}>
      <ListRow
        title={thread.title}
        titleVariant="subtitle"
        subtitle={formatDistanceToNow(thread.updatedAt, { addSuffix: true })}
        leading={<IconTile icon={MessagesSquare} size={40} />}
        accessory={<Icon icon={ChevronRight} size={18} color="foregroundSubtle" />}
        onPress={openThread}
      />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  thread: { paddingVertical: 2 },
});
