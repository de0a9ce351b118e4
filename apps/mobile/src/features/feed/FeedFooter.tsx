import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';

import { CONTENT_TYPES, type ContentType } from '@/components/contentTypes';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { OPEN_LIBRARY_ACTION } from '@/features/navigation/openTab';
import { spacing } from '@/theme';

import { FeedSkeleton } from './FeedSkeleton';
import { TopicSuggestions } from './TopicSuggestions';
import type { Feed } from './useFeed';

const TOPICS_ACTION = { label: 'Pick more topics', onPress: () => router.push('/interests') };

/** What follows the last card: the loading, error or end-of-list state. */
export function FeedFooter({ feed, type }: { feed: Feed; type: ContentType | undefined }) {
  const { entries, failure, isComplete } = feed;

  if (!isComplete && failure) {
    return (
      <ErrorState
        isOffline={failure.kind === 'offline'}
        isCompact={entries !== undefined}
        onRetry={feed.retry}
        secondaryAction={OPEN_LIBRARY_ACTION}
        style={styles.error}
      />
    );
  }
  if (!isComplete) return <FeedSkeleton hasRail={entries === undefined && type === undefined} />;

  const itemsName = type ? CONTENT_TYPES[type].pluralName : 'ideas';
  return (
    <EmptyState
      icon={Check}
      title="You’ve seen it all"
      message={`There are no more ${itemsName} for now. Add a few topics to take your feed somewhere new.`}
      action={TOPICS_ACTION}
    >
      <TopicSuggestions />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  error: { marginVertical: spacing.xxl },
});
