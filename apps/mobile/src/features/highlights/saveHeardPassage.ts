import { toast } from 'sonner-native';

import type { Card } from '@/api/generated/schema';
import { saveHighlight } from '@/features/sync/highlightThunks';
import { selectHighlights } from '@/features/sync/selectors';
import type { TranscriptLine } from '@/features/transcript/transcriptLines';
import { formatTimestamp } from '@/formatting';
import type { AppThunk } from '@/store/types';
import { playHaptic } from '@/theme';

import { openHighlightSheet } from './highlightSheetThunks';
import { getHeardPassage } from './passages';

/** Confirms with a haptic and a toast instead of the sheet: the listener may not be looking. */
export function saveHeardPassage(
  card: Card,
  lines: readonly TranscriptLine[],
  positionSec: number,
): AppThunk {
  return (dispatch, getState) => {
    const passage = getHeardPassage(lines, positionSec);
    const highlight =
      selectHighlights(getState()).find(
        ({ itemId, startSec, text }) =>
          itemId === card.id && startSec === passage.startSec && text === passage.text,
      ) ?? dispatch(saveHighlight(card, passage));

    playHaptic('success');
    const timestamp = formatTimestamp(highlight.startSec ?? 0);
    toast.success(`${passage.text ? 'Passage' : 'Moment'} at ${timestamp} saved`, {
      id: highlight.id,
      action: {
        label: 'Add note',
        onClick() {
          toast.dismiss(highlight.id);
          dispatch(openHighlightSheet(highlight, { isNew: true }));
        },
      },
    });
  };
}
