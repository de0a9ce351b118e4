import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AdminItem, AdminSegment, SegmentKind } from '@/api/generated/schema';
import { AppText } from '@/components/AppText';
import { ListGroup } from '@/components/ListGroup';
import { ReorderableList } from '@/components/reorder/ReorderableList';
import { TextButton } from '@/components/TextButton';
import { spacing } from '@/theme';

import { useReorderSegmentsMutation } from '../api/itemsApi';
import { reportFailure } from '../reportFailure';
import { EditableSegmentRow, getSegmentLabel } from './EditableSegmentRow';
import { filterSegments, SEGMENT_KINDS } from './segmentKinds';
import type { SegmentTarget } from './SegmentSheet';

const COLLAPSED_ROW_COUNT = 3;
/** The rows are not virtualized, so a long list expands in steps. */
const EXPANSION_ROW_COUNT = 30;

export interface SegmentListEditorProps {
  item: AdminItem;
  kind: SegmentKind;
  onEdit: (target: SegmentTarget) => void;
}

export function SegmentListEditor({ item, kind, onEdit }: SegmentListEditorProps) {
  const [reorderSegments] = useReorderSegmentsMutation();
  const [visibleCount, setVisibleCount] = useState(COLLAPSED_ROW_COUNT);
  const { name, isReorderable } = SEGMENT_KINDS[kind];
  const segments = filterSegments(item, kind);
  const visibleSegments = segments.slice(0, visibleCount);
  const hiddenSegments = segments.slice(visibleCount);
  const expandList = () => setVisibleCount(visibleCount + EXPANSION_ROW_COUNT);

  function saveOrder(reorderedSegments: AdminSegment[]): void {
    const segmentIds = [...reorderedSegments, ...hiddenSegments].map(({ id }) => id);
    reorderSegments({ itemId: item.id, kind, segmentIds }).unwrap().catch(reportFailure);
  }

  const renderRow = (segment: AdminSegment) => (
    <EditableSegmentRow
      key={segment.id}
      itemId={item.id}
      segment={segment}
      onEdit={() => onEdit({ kind, segment })}
    />
  );

  return (
    <View>
      {segments.length === 0 ? (
        <AppText variant="bodySmall" align="center" style={styles.empty}>
          None yet. You can write the first {name} yourself.
        </AppText>
      ) : isReorderable ? (
        <ReorderableList
          items={visibleSegments}
          getKey={({ id }) => id}
          getLabel={getSegmentLabel}
          renderItem={renderRow}
          onReorder={saveOrder}
        />
      ) : (
        <ListGroup>{visibleSegments.map(renderRow)}</ListGroup>
      )}
      <View style={styles.actions}>
        {hiddenSegments.length > 0 && (
          <TextButton
            label={`Show ${Math.min(hiddenSegments.length, EXPANSION_ROW_COUNT)} more`}
            onPress={expandList}
          />
        )}
        <TextButton
          icon={Plus}
          label={`Add ${name}`}
          onPress={() => {
            expandList();
            onEdit({ kind });
          }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { paddingTop: spacing.md },
  actions: { flexDirection: 'row', justifyContent: 'space-evenly', marginBottom: -spacing.sm },
});
