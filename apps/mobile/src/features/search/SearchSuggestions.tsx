import History from 'lucide-react-native/icons/history';
import X from 'lucide-react-native/icons/x';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionHeading } from '@/components/SectionHeading';
import { OfflineBanner } from '@/components/StatusBanner';
import { SurfaceCard } from '@/components/SurfaceCard';
import { TopicArt } from '@/components/TopicArt';
import { useIsOnline } from '@/features/connectivity/hooks';
import { useGetTopicsQuery } from '@/features/session/sessionApi';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { radii, spacing, useIsNarrow } from '@/theme';

import { recentQueriesCleared, recentQueryRemoved, selectRecentQueries } from './searchSlice';

interface SearchSuggestionsProps {
  onSelect: (query: string) => void;
}

/** What the search screen offers while its query is empty. */
export function SearchSuggestions({ onSelect }: SearchSuggestionsProps) {
  const isOnline = useIsOnline();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      {!isOnline && <OfflineBanner message="Search needs a connection." />}
      <RecentQueries onSelect={onSelect} />
      <TopicQueries onSelect={onSelect} />
    </ScrollView>
  );
}

function RecentQueries({ onSelect }: SearchSuggestionsProps) {
  const dispatch = useAppDispatch();
  const queries = useAppSelector(selectRecentQueries);
  if (queries.length === 0) return null;
  return (
    <View>
      <SectionHeading
        title="Recent searches"
        action={{ label: 'Clear all', onPress: () => dispatch(recentQueriesCleared()) }}
      />
      <ListGroup>
        {queries.map((query) => (
          <ListRow
            key={query}
            title={query}
            leading={<Icon icon={History} size={18} color="foregroundSubtle" />}
            onPress={() => onSelect(query)}
            trailing={
              <IconButton
                icon={X}
                label={`Remove ${query}`}
                variant="plain"
                size={36}
                onPress={() => dispatch(recentQueryRemoved(query))}
              />
            }
          />
        ))}
      </ListGroup>
    </View>
  );
}

function TopicQueries({ onSelect }: SearchSuggestionsProps) {
  const { data: topics } = useGetTopicsQuery();
  const isNarrow = useIsNarrow();
  if (!topics) return null;
  return (
    <View>
      <SectionHeading title="Browse topics" />
      <View style={styles.topics}>
        {topics.map(({ id, name }) => (
          <SurfaceCard
            key={id}
            isCompact
            onPress={() => onSelect(name)}
            style={[styles.topic, isNarrow && styles.fullWidth]}
          >
            <TopicArt topicId={id} aspectRatio={1} style={styles.topicArt} />
            <AppText variant="controlLabel" style={styles.topicName}>
              {name}
            </AppText>
          </SurfaceCard>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.xs },
  topics: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  topic: {
    flexBasis: '45%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: spacing.sm,
    paddingRight: spacing.xs,
  },
  fullWidth: { flexBasis: '100%' },
  topicArt: { width: 34, borderRadius: radii.thumbnail },
  topicName: { flex: 1 },
});
