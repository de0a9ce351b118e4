import { format } from 'date-fns/format';
import { useLocalSearchParams } from 'expo-router';
import Rss from 'lucide-react-native/icons/rss';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { toast } from 'sonner-native';

import type { EpisodeSelectionResult, FeedEpisode } from '@/api/generated/schema';
import { AppSwitch } from '@/components/AppSwitch';
import { Badge } from '@/components/Badge';
import { EmptyState } from '@/components/EmptyState';
import { GroupedList } from '@/components/GroupedList';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { RaisedButton } from '@/components/RaisedButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionHeading } from '@/components/SectionHeading';
import { SettingsRow } from '@/components/SettingsRow';
import { CheckboxRow } from '@/features/collections/CheckboxRow';
import { formatCount, formatItemLength, joinDetails } from '@/formatting';
import { spacing } from '@/theme';

import {
  useGetImportQuery,
  useListEpisodesInfiniteQuery,
  useSelectEpisodesMutation,
} from '../api/importsApi';
import { FilterInput, NoMatchesState, useDebouncedFilter } from '../FilterInput';
import { returnToConsole } from '../navigation';
import { QueryPlaceholder } from '../QueryPlaceholder';
import { reportFailure } from '../reportFailure';

function describeResult({ queuedCount, duplicateCount }: EpisodeSelectionResult, follow: boolean) {
  return joinDetails(
    queuedCount > 0 && `Importing ${formatCount(queuedCount, 'episode')}`,
    duplicateCount > 0 && `${duplicateCount} already imported`,
    follow && 'Following the feed',
  );
}

export function EpisodePickerScreen() {
  const { id: jobId } = useLocalSearchParams<{ id: string }>();
  const [filterText, setFilterText] = useState('');
  const [indexes, setIndexes] = useState<number[]>([]);
  const [follow, setFollow] = useState(false);
  const filter = useDebouncedFilter(filterText);
  const { data: job } = useGetImportQuery(jobId);
  const episodesQuery = useListEpisodesInfiniteQuery({ jobId, q: filter });
  const [selectEpisodes, { isLoading }] = useSelectEpisodesMutation();
  const pages = episodesQuery.currentData?.pages;
  const episodes = pages?.flatMap(({ items }) => items) ?? [];
  const unselectedIndexes = episodes.flatMap(({ index, isImported }) =>
    isImported || indexes.includes(index) ? [] : index,
  );

  function toggleEpisode(index: number): void {
    setIndexes(
      indexes.includes(index) ? indexes.filter((other) => other !== index) : [...indexes, index],
    );
  }

  async function submitSelection(): Promise<void> {
    const { data, error } = await selectEpisodes({ jobId, indexes, follow });
    if (error) return reportFailure(error);
    toast.success(describeResult(data, follow));
    returnToConsole();
  }

  const selectionAction =
    unselectedIndexes.length > 0
      ? {
          label: episodesQuery.hasNextPage ? `Select first ${episodes.length}` : 'Select all',
          onPress: () => setIndexes([...indexes, ...unselectedIndexes]),
        }
      : { label: 'Clear', onPress: () => setIndexes([]) };

  const header = (
    <View style={styles.header}>
      {job?.url ? (
        <ListGroup>
          <SettingsRow
            icon={Rss}
            tone="podcast"
            label={`Follow ${job.title}`}
            description="New episodes arrive as drafts"
            trailing={
              <AppSwitch label="Follow this feed" value={follow} onValueChange={setFollow} />
            }
          />
        </ListGroup>
      ) : null}
      <FilterInput label="Filter episodes" value={filterText} onChangeText={setFilterText} />
      {episodes.length > 0 && (
        <SectionHeading
          title={formatCount(pages?.[0]?.totalCount ?? 0, 'episode')}
          action={selectionAction}
          style={styles.heading}
        />
      )}
    </View>
  );

  function renderEmptyState() {
    if (!pages) return <QueryPlaceholder query={episodesQuery} />;
    if (filter) return <NoMatchesState filter={filter} />;
    return <EmptyState isCompact icon={Rss} title="This feed has no episodes yet" />;
  }

  const emptySelectionLabel = follow ? 'Follow without importing' : 'Import episodes';
  return (
    <Screen
      header={<ScreenHeader navigation="back" title="Pick episodes" />}
      footer={
        <RaisedButton
          label={
            indexes.length > 0
              ? `Import ${formatCount(indexes.length, 'episode')}`
              : emptySelectionLabel
          }
          disabled={indexes.length === 0 && !follow}
          isLoading={isLoading}
          onPress={() => void submitSelection()}
        />
      }
    >
      <GroupedList
        sections={[{ entries: episodes }]}
        getKey={({ index }) => String(index)}
        renderEntry={(episode) => (
          <EpisodeRow
            episode={episode}
            isSelected={indexes.includes(episode.index)}
            onToggle={() => toggleEpisode(episode.index)}
          />
        )}
        header={header}
        emptyState={renderEmptyState()}
        onEndReached={() => episodesQuery.hasNextPage && void episodesQuery.fetchNextPage()}
      />
    </Screen>
  );
}

interface EpisodeRowProps {
  episode: FeedEpisode;
  isSelected: boolean;
  onToggle: () => void;
}

function EpisodeRow({ episode, isSelected, onToggle }: EpisodeRowProps) {
  const { title, publishedAt, hasTranscript, isImported } = episode;
  const subtitle = joinDetails(
    publishedAt && format(publishedAt, 'MMM d, yyyy'),
    formatItemLength(episode),
    hasTranscript ? 'Transcript' : 'No transcript',
  );
  if (isImported) {
    return (
      <ListRow
        title={title}
        titleColor="foregroundSubtle"
        subtitle={subtitle}
        accessory={<Badge label="Imported" tone="success" />}
      />
    );
  }
  return (
    <CheckboxRow label={`${title}, ${subtitle}`} isChecked={isSelected} onPress={onToggle}>
      <ListRow title={title} subtitle={subtitle} />
    </CheckboxRow>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  heading: { marginTop: -spacing.sm },
});
