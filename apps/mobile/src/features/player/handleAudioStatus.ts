import type { ApiFailure } from '@/api/failure';
import type { AudioStatus } from '@/services/audioPlayer';
import type { AppThunk } from '@/store/types';

import { finishTrack, prefetchNextSource } from './finishTrack';
import { loadItem } from './loadItem';
import { endReplay, pausePlayback, stopPlayback } from './playbackThunks';
import { isPlaybackTick, RENEWAL_WINDOW_SEC, SAVE_INTERVAL_SEC } from './playbackTiming';
import { selectIsSourceExpired, selectItemRate, selectSleepTimer } from './playerSelectors';
import {
  audioPlayed,
  durationMeasured,
  playbackFailed,
  positionChanged,
  sleepTimerChanged,
  statusChanged,
} from './playerSlice';
import { savePosition } from './savePosition';
import type { Track } from './tracks';

const PREFETCH_LEAD_SEC = 30;
/** A paused position that moved by less than this is the tail of the pause, not a seek. */
const MIN_SEEK_SEC = 2;

const PLAYBACK_FAILURE: ApiFailure = {
  kind: 'server',
  code: 'playback_failed',
  message: 'This audio couldn’t be played.',
};

/** Applies a status of the AudioPlayer, which also reports the lock screen and calls this way. */
export function handleAudioStatus({ state, positionSec, durationSec }: AudioStatus): AppThunk {
  return (dispatch, getState) => {
    const { track, status, replay, positionSec: previousSec } = getState().player;
    if (!track) return;
    if (state === 'failed' || (state === 'buffering' && selectIsSourceExpired(getState()))) {
      return dispatch(recoverFromFailure(track));
    }
    if (state === 'paused' && status === 'paused') {
      if (Math.abs(positionSec - previousSec) < MIN_SEEK_SEC) return;
    }

    if (durationSec > 0 && Math.abs(durationSec - track.durationSec) >= 1) {
      dispatch(durationMeasured(durationSec));
    }
    if (state === 'ended') {
      dispatch(positionChanged(Math.max(positionSec, durationSec || track.durationSec)));
      return replay ? dispatch(endReplay()) : void dispatch(finishTrack(track));
    }
    dispatch(positionChanged(positionSec));
    if (state === 'paused') dispatch(savePosition());
    if (state !== status) dispatch(statusChanged(state));
    if (state === 'playing') dispatch(handleTick(track, previousSec, positionSec));
  };
}

function handleTick(track: Track, previousSec: number, positionSec: number): AppThunk {
  return (dispatch, getState) => {
    const elapsedSec = (positionSec - previousSec) / selectItemRate(getState(), track.card.id);
    if (isPlaybackTick(elapsedSec)) {
      dispatch(audioPlayed({ card: track.card, elapsedSec }));
    }
    if (
      Math.floor(positionSec / SAVE_INTERVAL_SEC) !== Math.floor(previousSec / SAVE_INTERVAL_SEC)
    ) {
      dispatch(savePosition());
    }
    const prefetchSec = Math.max(0, track.durationSec - PREFETCH_LEAD_SEC);
    if (previousSec <= prefetchSec && positionSec > prefetchSec) {
      void dispatch(prefetchNextSource(track));
    }

    // Deadlines are checked here, because Android suspends JavaScript timers in the background.
    const sleepTimer = selectSleepTimer(getState());
    const { replay } = getState().player;
    if (sleepTimer?.kind === 'duration' && sleepTimer.remainingSec <= 0) {
      dispatch(sleepTimerChanged(null));
      dispatch(pausePlayback());
    } else if (replay && positionSec >= replay.endSec) {
      dispatch(endReplay());
    }
  };
}

/** Native players do not report the HTTP status, so any failure first gets a new media URL. */
function recoverFromFailure(track: Track): AppThunk {
  return (dispatch, getState, { audioPlayer }) => {
    const { status, positionSec, renewedAtSec, replay } = getState().player;
    if (status === 'paused') return dispatch(stopPlayback(track));
    if (renewedAtSec === null || Math.abs(positionSec - renewedAtSec) > RENEWAL_WINDOW_SEC) {
      const chapter = track.chapter ?? undefined;
      const options = { chapter, startSec: positionSec, replay, isRenewal: true };
      return void dispatch(loadItem(track.card, options));
    }
    audioPlayer.stop();
    dispatch(savePosition());
    dispatch(playbackFailed(PLAYBACK_FAILURE));
  };
}
