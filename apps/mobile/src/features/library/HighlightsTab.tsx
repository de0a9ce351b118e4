import Highlighter from 'lucide-react-native/icons/highlighter';
import { useMemo } from 'react';

import { DailyReviewCard } from '@/features/review/DailyReviewCard';
import { selectCardsById, selectHighlights } from '@/features/sync/selectors';
import { useAppSelector } from '@/store/hooks';

import { groupByDate } from './groupByDate';
import { HighlightCard } from './HighlightCard';
import { LibraryList } from './LibraryList';
import { ReplicaEmptyState } from './ReplicaEmptyState';
import { createSearchFilter, getCardSearchText } from './searchFilter';

export function HighlightsTab({ query }: { query: string }) {
  const highlights = useAppSelector(selectHighlights);
  const cardsById = useAppSelector(selectCardsById);
  const filterHighlights = useMemo(
    () =>
      createSearchFilter(highlights, ({ itemId, text, note }) => {
        const card = cardsById[itemId];
        return [text, note, card && getCardSearchText(card)].join(' ');
      }),
    [cardsById, highlights],
  );
  const sections = useMemo(
    () => groupByDate(filterHighlights(query), new Date()),
    [filterHighlights, query],
  );

  return (
    <LibraryList
      hasSeparateCards
      header={!query && <DailyReviewCard />}
      sections={sections}
      getKey={(highlight) => highlight.id}
      renderEntry={(highlight) => <HighlightCard highlight={highlight} />}
      emptyState={
        <ReplicaEmptyState
          query={query}
          icon={Highlighter}
          title="No highlights yet"
          message="Press and hold a transcript line or a paragraph to keep it here."
        />
      }
    />
  );
}
