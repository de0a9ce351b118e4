import { recordProgress } from '@/features/sync/interactionThunks';
import type { AppThunk } from '@/store/types';

import { selectSavedPosition } from './playerSelectors';
import { computeItemProgress } from './tracks';

/** Writes the player's position to the sync queue, unless a replay runs or it is saved already. */
export function savePosition(): AppThunk {
  return (dispatch, getState) => {
    const { track, positionSec, replay } = getState().player;
    if (!track || replay) return;
    const saved = selectSavedPosition(getState(), track.card.id);
    const segmentId = track.chapter?.id;
    if (saved.positionSec === positionSec && saved.segmentId === (segmentId ?? null)) return;

    const progress = computeItemProgress(track, positionSec);
    dispatch(recordProgress(track.card, { progress, positionSec, segmentId }));
  };
}

/** A paused position is not saved again: it would overwrite newer progress of another device. */
export function savePositionIfPlaying(): AppThunk {
  return (dispatch, getState) => {
    const { status } = getState().player;
    if (status === 'playing' || status === 'buffering') dispatch(savePosition());
  };
}
