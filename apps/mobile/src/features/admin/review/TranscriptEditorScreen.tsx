import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { AdminSegment } from '@/api/generated/schema';
import { GroupedList } from '@/components/GroupedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { spacing } from '@/theme';

import { useGetAdminItemQuery, useGetAdminTranscriptQuery } from '../api/itemsApi';
import { FilterInput, NoMatchesState } from '../FilterInput';
import { QueryPlaceholder } from '../QueryPlaceholder';
import { EditableSegmentRow } from './EditableSegmentRow';
import { SegmentSheet } from './SegmentSheet';

export function TranscriptEditorScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: item } = useGetAdminItemQuery(id);
  const transcriptQuery = useGetAdminTranscriptQuery(id);
  const [filter, setFilter] = useState('');
  const [editedLine, setEditedLine] = useState<AdminSegment | null>(null);
  const searchText = filter.trim().toLowerCase();
  const lines = transcriptQuery.data?.items.filter(({ body }) =>
    body.toLowerCase().includes(searchText),
  );

  return (
    <Screen header={<ScreenHeader navigation="back" title="Transcript" />}>
      <FilterInput
        label="Find a line"
        value={filter}
        onChangeText={setFilter}
        style={styles.filter}
      />
      <GroupedList
        sections={[{ entries: lines ?? [] }]}
        getKey={(line) => line.id}
        renderEntry={(line) => (
          <EditableSegmentRow itemId={id} segment={line} onEdit={() => setEditedLine(line)} />
        )}
        emptyState={
          lines ? <NoMatchesState filter={filter} /> : <QueryPlaceholder query={transcriptQuery} />
        }
      />
      {item && editedLine && (
        <SegmentSheet
          item={item}
          kind="transcript_line"
          segment={editedLine}
          onClose={() => setEditedLine(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
