import { createContext, useMemo, type ReactNode } from 'react';

import type { Card, ItemSegment, SavedHighlight } from '@/api/generated/schema';
import { useHighlightSheet } from '@/features/highlights/useHighlightSheet';
import { useItemHighlights } from '@/features/sync/hooks';

interface SegmentHighlights {
  highlights: SavedHighlight[];
  /** Opens the highlight that contains `text`, and creates it if there is none. */
  highlightPassage: (text: string) => void;
}

/** Null outside a HighlightScope, where text is read-only. */
export const SegmentHighlightsContext = createContext<SegmentHighlights | null>(null);

interface HighlightScopeProps {
  card: Card;
  segment: ItemSegment;
  children: ReactNode;
}

/** Lets the text in `children` show and create the highlights of `segment`. */
export function HighlightScope({ card, segment, children }: HighlightScopeProps) {
  const itemHighlights = useItemHighlights(card.id);
  const { createHighlight, openHighlight } = useHighlightSheet();

  const value = useMemo(() => {
    const highlights = itemHighlights.filter(({ segmentId }) => segmentId === segment.id);
    function highlightPassage(text: string) {
      const highlight = findPassageHighlight(highlights, text);
      const chapterOrder = segment.kind === 'chapter' ? segment.order : null;
      if (highlight) openHighlight(highlight);
      else createHighlight(card, { text, segmentId: segment.id, chapterOrder });
    }
    return { highlights, highlightPassage };
  }, [card, createHighlight, itemHighlights, openHighlight, segment]);

  return <SegmentHighlightsContext value={value}>{children}</SegmentHighlightsContext>;
}

export function findPassageHighlight(
  highlights: readonly SavedHighlight[],
  text: string,
): SavedHighlight | undefined {
  return highlights.find((highlight) => highlight.text.includes(text));
}
