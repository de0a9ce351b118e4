import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import type { Item } from '@/api/generated/schema';
import { recordActivity } from '@/features/activity/recordActivity';
import { mediaApi } from '@/features/player/mediaApi';
import { pausePlayback } from '@/features/player/playbackThunks';
import {
  selectIsPlaying,
  selectItemRate,
  selectSavedPosition,
} from '@/features/player/playerSelectors';
import { getResumeSec } from '@/features/player/tracks';
import { selectDeviceTime } from '@/features/sync/clockSlice';
import { recordProgress } from '@/features/sync/interactionThunks';
import { subscribeToHeadphonesDisconnect } from '@/services/headphones';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { AppThunk } from '@/store/types';

import { VideoController } from './videoController';

function createVideoController(item: Item, isPreview: boolean): AppThunk<VideoController> {
  return (dispatch, getState) => {
    const track = { card: item, chapter: null, durationSec: item.durationSec ?? 0 };
    return new VideoController({
      hasMedia: item.hasMedia,
      positionSec: getResumeSec(track, selectSavedPosition(getState(), item.id)),
      durationSec: track.durationSec,
      fetchLink: () =>
        dispatch(
          mediaApi.endpoints.getMediaLink.initiate(item.id, {
            subscribe: false,
            forceRefetch: true,
          }),
        ).unwrap(),
      isLinkExpired: ({ expiresAt }) => selectDeviceTime(getState(), expiresAt) <= Date.now(),
      onPlay: () => dispatch(pausePlayback()),
      onWatch(elapsedSec) {
        if (!isPreview) dispatch(recordActivity(item.id, elapsedSec));
      },
      onSavePosition(positionSec, durationSec) {
        if (isPreview) return;
        dispatch(recordProgress(item, { progress: positionSec / durationSec, positionSec }));
      },
    });
  };
}

/** A controller at the saved position. It pauses when audio starts or another screen opens. */
export function useVideoController(item: Item, { isPreview = false } = {}): VideoController {
  const dispatch = useAppDispatch();
  const [controller] = useState(() => dispatch(createVideoController(item, isPreview)));
  const isAudioPlaying = useAppSelector(selectIsPlaying);
  const isFocused = useIsFocused();
  const rate = useAppSelector((state) => selectItemRate(state, item.id));

  useEffect(() => {
    if (isAudioPlaying || !isFocused) controller.pause();
  }, [controller, isAudioPlaying, isFocused]);
  useEffect(() => controller.setRate(rate), [controller, rate]);
  useEffect(() => subscribeToHeadphonesDisconnect(controller.pause), [controller]);

  return controller;
}
