import { useMemo } from 'react';

import type { Card, SavedHighlight } from '@/api/generated/schema';
import { saveHighlight, type Passage } from '@/features/sync/highlightThunks';
import { useAppDispatch } from '@/store/hooks';
import { playHaptic } from '@/theme';

import { openHighlightSheet } from './highlightSheetThunks';

/** Opens the app's one highlight sheet. The returned functions are stable. */
export function useHighlightSheet() {
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      openHighlight: (highlight: SavedHighlight) => dispatch(openHighlightSheet(highlight)),
      /** Saves `passage`, then opens it. */
      createHighlight(card: Card, passage: Passage) {
        playHaptic('medium');
        dispatch(openHighlightSheet(dispatch(saveHighlight(card, passage)), { isNew: true }));
      },
    }),
    [dispatch],
  );
}
