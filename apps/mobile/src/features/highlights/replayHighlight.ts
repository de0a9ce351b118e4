import { router } from 'expo-router';
import { toast } from 'sonner-native';

import type { Card, SavedHighlight } from '@/api/generated/schema';
import { loadSegments } from '@/features/catalog/loadSegments';
import { buildItemHref } from '@/features/navigation/openItem';
import { replayRange } from '@/features/player/playbackThunks';
import { buildTranscriptLines } from '@/features/transcript/transcriptLines';
import type { AppThunk } from '@/store/types';

import { closeHighlightSheet } from './highlightSheetThunks';
import { getReplayEndSec } from './passages';

export function isReplayable(card: Card, highlight: SavedHighlight): boolean {
  const hasTimeline = card.type === 'podcast' || card.type === 'video';
  return hasTimeline && card.available && highlight.startSec !== null;
}

/** Plays an episode's passage on the current screen, and opens a video at its passage. */
export function replayHighlight(card: Card, highlight: SavedHighlight): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const startSec = highlight.startSec ?? 0;
    if (card.type === 'video') {
      dispatch(closeHighlightSheet());
      // Unlike a push, this reuses the video's screen when that is on top.
      return router.navigate(buildItemHref(card.id, { startSec, autoplay: true }));
    }
    // Without the transcript, the replay has a default length.
    const lines = await dispatch(loadSegments(card.id)).then(buildTranscriptLines, () => []);
    const endSec = getReplayEndSec(lines, highlight, startSec);
    const failure = await dispatch(replayRange(card, { startSec, endSec }));
    if (failure) toast.error(failure.message);
  };
}
