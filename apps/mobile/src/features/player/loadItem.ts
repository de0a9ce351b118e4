import { createAction } from '@reduxjs/toolkit';

import { mapFailure, type ApiFailure } from '@/api/failure';
import type { Card } from '@/api/generated/schema';
import type { AudioStatus } from '@/services/audioPlayer';
import type { AppThunk } from '@/store/types';

import { selectItemRate, selectItemTrack, selectSavedPosition } from './playerSelectors';
import { loadStarted, playbackFailed, sourceResolved, type Replay } from './playerSlice';
import { resolveMediaSource } from './resolveMediaSource';
import { resolveTrack, type ChapterSelector } from './resolveTrack';
import { savePositionIfPlaying } from './savePosition';
import { clampPosition, getResumeSec, getTrackSubtitle } from './tracks';

export const audioStatusReceived = createAction<AudioStatus>('player/audioStatusReceived');

interface LoadOptions {
  chapter?: ChapterSelector;
  /** Defaults to the saved position. */
  startSec?: number;
  replay?: Replay | null;
  /** Requests a new media URL for the source that failed at `startSec`. */
  isRenewal?: boolean;
}

/** Loads and plays `card`. Resolves with the failure, unless a later load has replaced this one. */
export function loadItem(
  card: Card,
  { chapter, startSec, replay = null, isRenewal = false }: LoadOptions = {},
): AppThunk<Promise<ApiFailure | undefined>> {
  return async (dispatch, getState, { audioPlayer }) => {
    dispatch(savePositionIfPlaying());
    audioPlayer.unload();
    const saved = selectSavedPosition(getState(), card.id);
    const provisionalTrack = selectItemTrack(getState(), card);
    const { loadId } = dispatch(
      loadStarted({
        track: provisionalTrack,
        positionSec: startSec ?? getResumeSec(provisionalTrack, saved),
        replay,
        renewedAtSec: isRenewal ? (startSec ?? 0) : null,
      }),
    ).payload;
    const isLatestLoad = () => getState().player.loadId === loadId;

    try {
      const track = await dispatch(resolveTrack(card, chapter));
      const { uri, expiresAt } = await dispatch(resolveMediaSource(track, { isRenewal }));
      if (!isLatestLoad()) return;

      const positionSec = clampPosition(startSec ?? getResumeSec(track, saved), track.durationSec);
      dispatch(sourceResolved({ track, positionSec, sourceExpiresAt: expiresAt }));
      const metadata = {
        title: card.title,
        artist: getTrackSubtitle(track),
        artworkUrl: card.coverUrl ?? undefined,
      };
      audioPlayer.load(
        { uri, startSec: positionSec, rate: selectItemRate(getState(), card.id), metadata },
        (status) => dispatch(audioStatusReceived(status)),
      );
    } catch (error) {
      if (!isLatestLoad()) return;
      const failure = mapFailure(error);
      audioPlayer.stop();
      dispatch(playbackFailed(failure));
      return failure;
    }
  };
}
