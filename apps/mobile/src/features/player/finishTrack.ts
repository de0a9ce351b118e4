import { toast } from 'sonner-native';

import { openPaywall } from '@/features/navigation/openPaywall';
import type { AppThunk } from '@/store/types';

import { loadItem } from './loadItem';
import { stopPlayback } from './playbackThunks';
import { selectQueue, selectSleepTimer } from './playerSelectors';
import { itemFinished, sleepTimerChanged } from './playerSlice';
import { playNextInQueue } from './queueThunks';
import { resolveMediaSource } from './resolveMediaSource';
import { resolveTrack } from './resolveTrack';
import { savePosition } from './savePosition';
import { buildItemTrack, type Track } from './tracks';

function getNextChapterSelector({ chapter }: Track) {
  return chapter && chapter.index < chapter.count - 1 ? { afterId: chapter.id } : undefined;
}

/** iOS suspends a silent app in the background, so the next link is requested before the end. */
export function prefetchNextSource(track: Track): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const nextChapter = getNextChapterSelector(track);
    const card = nextChapter ? track.card : selectQueue(getState())[0];
    if (!card) return;
    try {
      await dispatch(resolveMediaSource(await dispatch(resolveTrack(card, nextChapter))));
    } catch {
      // Loading that track repeats the request and reports the failure.
    }
  };
}

/** Continues with the next chapter, then with the queue, unless the sleep timer ends here. */
export function finishTrack(track: Track): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(savePosition());
    const nextChapter = getNextChapterSelector(track);
    if (!nextChapter) dispatch(itemFinished(track.card.id));

    if (selectSleepTimer(getState())?.kind === 'endOfTrack') {
      const nextCard = nextChapter ? track.card : selectQueue(getState())[0];
      dispatch(sleepTimerChanged(null));
      return dispatch(stopPlayback(nextCard ? buildItemTrack(nextCard) : null));
    }
    if (nextChapter) {
      const failure = await dispatch(loadItem(track.card, { chapter: nextChapter, startSec: 0 }));
      if (failure?.kind === 'limit') {
        toast(failure.message, {
          action: { label: 'Unlock', onClick: () => openPaywall(failure.code) },
        });
      } else if (failure?.kind !== 'notFound') {
        return;
      }
    }
    await dispatch(playNextInQueue());
  };
}
