import Waypoints from 'lucide-react-native/icons/waypoints';
import { useState } from 'react';

import type { Card, SegmentKind } from '@/api/generated/schema';
import { ContentRow } from '@/components/ContentRow';
import { EmptyState } from '@/components/EmptyState';
import { ListGroup } from '@/components/ListGroup';
import { SectionHeading } from '@/components/SectionHeading';
import { SegmentedControl, type SegmentOption } from '@/components/SegmentedControl';

import { useGetAdminRelatedItemsQuery } from '../api/itemsApi';
import { openReview } from '../navigation';
import { QueryPlaceholder } from '../QueryPlaceholder';
import { filterSegments, SEGMENT_KINDS, TAB_KINDS } from './segmentKinds';
import { SegmentListEditor, type SegmentListEditorProps } from './SegmentListEditor';

type ReviewTab = SegmentKind | 'connected';

export function ReviewTabs(listProps: Omit<SegmentListEditorProps, 'kind'>) {
  const { item } = listProps;
  const kinds = TAB_KINDS[item.type];
  const [tab, setTab] = useState<ReviewTab>(kinds[0]);
  const relatedQuery = useGetAdminRelatedItemsQuery(item.id);
  const relatedCards = relatedQuery.data?.items;
  const options: SegmentOption<ReviewTab>[] = [
    ...kinds.map((kind) => ({
      value: kind,
      label: `${SEGMENT_KINDS[kind].pluralName} ${filterSegments(item, kind).length}`,
    })),
    { value: 'connected', label: relatedCards ? `Connected ${relatedCards.length}` : 'Connected' },
  ];

  return (
    <>
      <SegmentedControl options={options} value={tab} onChange={setTab} />
      {tab !== 'connected' ? (
        <SegmentListEditor key={tab} kind={tab} {...listProps} />
      ) : relatedCards ? (
        <ConnectedItems cards={relatedCards} />
      ) : (
        <QueryPlaceholder isCompact query={relatedQuery} />
      )}
      {tab === 'chapter' && filterSegments(item, 'chapter').length > 0 && (
        <>
          <SectionHeading variant="overline" title={SEGMENT_KINDS.chapter_highlight.pluralName} />
          <SegmentListEditor kind="chapter_highlight" {...listProps} />
        </>
      )}
    </>
  );
}

function ConnectedItems({ cards }: { cards: Card[] }) {
  if (cards.length === 0) {
    return (
      <EmptyState
        isCompact
        icon={Waypoints}
        title="Nothing connected yet"
        message="Published items on the same subject are connected automatically."
      />
    );
  }
  return (
    <ListGroup>
      {cards.map((card) => (
        <ContentRow key={card.id} item={card} onPress={() => openReview(card.id)} />
      ))}
    </ListGroup>
  );
}
