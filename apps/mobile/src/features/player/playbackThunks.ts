import type { ApiFailure } from '@/api/failure';
import type { Card } from '@/api/generated/schema';
import { openPaywall } from '@/features/navigation/openPaywall';
import { selectInteraction } from '@/features/sync/selectors';
import type { AppThunk, RootState } from '@/store/types';

import { loadItem } from './loadItem';
import {
  isActiveStatus,
  selectHasSource,
  selectIsCurrentItem,
  selectIsPlaying,
  selectIsQueued,
  selectIsSourceExpired,
  selectItemPositionSec,
  selectItemStatus,
  selectSavedPosition,
} from './playerSelectors';
import {
  positionChanged,
  queueChanged,
  replayAbandoned,
  statusChanged,
  trackUnloaded,
  type Replay,
} from './playerSlice';
import { savePosition, savePositionIfPlaying } from './savePosition';
import { clampPosition, type Track } from './tracks';

interface PlaybackTarget {
  /** A book's chapter. Defaults to the chapter of the saved position. */
  chapterId?: string;
  /** Defaults to the saved position. */
  startSec?: number;
}

/** Whether the AudioPlayer already holds a usable source for this request. */
function selectIsTargetLoaded(state: RootState, card: Card, target: PlaybackTarget): boolean {
  if (!selectIsCurrentItem(state, card.id) || !selectHasSource(state)) return false;
  if (selectIsSourceExpired(state)) return false;
  const { track, status } = state.player;
  const savedChapterId = status === 'paused' ? selectSavedPosition(state, card.id).segmentId : null;
  const chapterId = target.chapterId ?? savedChapterId;
  return !track?.chapter || !chapterId || chapterId === track.chapter.id;
}

/**
 * Returns the player's track to the front of the queue if it was queued and never started, since
 * the Continue rail does not list such an item.
 */
export function requeueUnstartedTrack(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const { track, status, queue } = state.player;
    if (!track || status !== 'idle' || selectIsQueued(state, track.card.id)) return;
    if (selectInteraction(state, track.card.id, 'view')?.progress) return;
    dispatch(queueChanged([track.card, ...queue]));
  };
}

/** Plays an episode or a book's narration in response to a tap, so a 402 opens the Paywall. */
export function playItem(card: Card, target: PlaybackTarget = {}): AppThunk<Promise<void>> {
  return async (dispatch, getState, { audioPlayer }) => {
    const state = getState();
    const { status, positionSec, replay } = state.player;
    const { chapterId, startSec } = target;

    if (selectIsTargetLoaded(state, card, target)) {
      const targetSec = startSec ?? selectItemPositionSec(state, card);
      if (targetSec !== positionSec) dispatch(seekTo(targetSec));
      if (status === 'paused') dispatch(statusChanged('playing'));
      return audioPlayer.play();
    }
    const resumesReplay = replay && selectIsCurrentItem(state, card.id) && startSec === undefined;
    const options = resumesReplay
      ? { replay, startSec: positionSec }
      : { chapter: chapterId ? { id: chapterId } : undefined, startSec };
    if (!selectIsCurrentItem(state, card.id)) dispatch(requeueUnstartedTrack());
    const failure = await dispatch(loadItem(card, options));
    if (failure?.kind === 'limit') openPaywall(failure.code);
  };
}

export function pausePlayback(): AppThunk {
  return (dispatch, getState, { audioPlayer }) => {
    const { status, track, replay } = getState().player;
    if (status === 'loading') return dispatch(stopPlayback(replay ? replay.previousTrack : track));
    if (!isActiveStatus(status)) return;
    audioPlayer.pause();
    dispatch(savePosition());
    dispatch(statusChanged('paused'));
  };
}

/** Pauses `card` if it is playing, and otherwise plays it. After a failure it retries. */
export function togglePlayback(card: Card): AppThunk {
  return (dispatch, getState) => {
    if (isActiveStatus(selectItemStatus(getState(), card.id))) dispatch(pausePlayback());
    else void dispatch(playItem(card));
  };
}

/** Moves within the player's track, without starting or pausing it. */
export function seekTo(positionSec: number): AppThunk {
  return (dispatch, getState, { audioPlayer }) => {
    const { track, status } = getState().player;
    // A book's position means nothing until its chapter is known.
    if (!track || (track.card.type === 'book' && (!track.chapter || status === 'loading'))) return;
    const startSec = clampPosition(positionSec, track.durationSec);
    if (
      status === 'loading' ||
      (selectIsPlaying(getState()) && selectIsSourceExpired(getState()))
    ) {
      void dispatch(loadItem(track.card, { chapter: track.chapter ?? undefined, startSec }));
      return;
    }
    audioPlayer.seekTo(startSec);
    dispatch(positionChanged(startSec));
    dispatch(replayAbandoned());
    dispatch(savePosition());
  };
}

export function skipBy(offsetSec: number): AppThunk {
  return (dispatch, getState) => {
    const { track } = getState().player;
    if (track) dispatch(seekTo(selectItemPositionSec(getState(), track.card) + offsetSec));
  };
}

/** Stops the audio and leaves `track` in the player, ready to play. Null closes the player. */
export function stopPlayback(track: Track | null = null): AppThunk {
  return (dispatch, _getState, { audioPlayer }) => {
    dispatch(savePositionIfPlaying());
    audioPlayer.stop();
    dispatch(trackUnloaded(track));
  };
}

/**
 * Plays a range of an episode without changing its saved position, then returns to what played
 * before. Resolves with the failure if the episode does not load.
 */
export function replayRange(
  card: Card,
  range: Pick<Replay, 'startSec' | 'endSec'>,
): AppThunk<Promise<ApiFailure | undefined>> {
  return async (dispatch, getState) => {
    const { track, replay } = getState().player;
    const interrupted = replay ?? { previousTrack: track, wasPlaying: selectIsPlaying(getState()) };
    const options = { startSec: range.startSec, replay: { ...interrupted, ...range } };
    const failure = await dispatch(loadItem(card, options));
    if (failure) dispatch(endReplay());
    return failure;
  };
}

export function endReplay(): AppThunk {
  return (dispatch, getState) => {
    const { replay } = getState().player;
    if (!replay) return;
    if (replay.previousTrack && replay.wasPlaying)
      void dispatch(loadItem(replay.previousTrack.card));
    else dispatch(stopPlayback(replay.previousTrack));
  };
}
