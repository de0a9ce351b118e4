import { router } from 'expo-router';
import { toast } from 'sonner-native';

import type { Card } from '@/api/generated/schema';
import type { AppThunk } from '@/store/types';

import { loadItem } from './loadItem';
import { playItem, requeueUnstartedTrack, stopPlayback } from './playbackThunks';
import { selectQueue, selectTrack } from './playerSelectors';
import { MAX_QUEUE_LENGTH, queueChanged } from './playerSlice';
import { buildItemTrack, isPlayable } from './tracks';

export function openQueue(): void {
  router.navigate('/queue');
}

/** Appends `card`. An empty player takes it as its track, so that the mini player shows it. */
export function addToQueue(card: Card): AppThunk {
  return (dispatch, getState) => {
    const queue = selectQueue(getState());
    if (queue.length >= MAX_QUEUE_LENGTH) {
      toast.error(`Your queue is full at ${MAX_QUEUE_LENGTH} items`);
      return;
    }
    const nextQueue = [...queue, card];
    dispatch(queueChanged(nextQueue));
    if (!selectTrack(getState())) dispatch(stopPlayback(buildItemTrack(queue[0] ?? card)));
    toast.success('Added to your queue', { action: { label: 'View', onClick: openQueue } });
  };
}

/** Plays the playable ones of `cards` in order, ahead of the queue. Returns their count. */
export function playAll(cards: readonly Card[]): AppThunk<number> {
  return (dispatch, getState) => {
    const [firstCard, ...otherCards] = cards.filter(isPlayable);
    if (!firstCard) return 0;
    dispatch(requeueUnstartedTrack());
    const queue = selectQueue(getState()).filter(({ id }) => id !== firstCard.id);
    dispatch(queueChanged([...otherCards, ...queue]));
    void dispatch(playItem(firstCard));
    return otherCards.length + 1;
  };
}

/** Skips items that are withdrawn or locked, and closes the player at the end of the queue. */
export function playNextInQueue(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const [card] = selectQueue(getState());
    if (!card) return dispatch(stopPlayback());
    const failure = await dispatch(loadItem(card));
    if (failure?.kind === 'notFound' || failure?.kind === 'limit') {
      toast(`Skipped “${card.title}”`);
      await dispatch(playNextInQueue());
    }
  };
}
