import { sessionExpired, userSwitched } from '@/features/session/sessionSlice';
import type { AppStartListening, RootState } from '@/store/types';

import { handleAudioStatus } from './handleAudioStatus';
import { audioStatusReceived } from './loadItem';
import { stopPlayback } from './playbackThunks';
import { selectItemRate, selectTrack } from './playerSelectors';

function selectTrackRate(state: RootState): number | undefined {
  const track = selectTrack(state);
  return track ? selectItemRate(state, track.card.id) : undefined;
}

export function addPlayerListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: audioStatusReceived,
    effect: ({ payload }, { dispatch }) => dispatch(handleAudioStatus(payload)),
  });

  // Covers the item's own speed and the default speed in Settings.
  startListening({
    predicate: (_action, state, previousState) =>
      selectTrackRate(state) !== selectTrackRate(previousState),
    effect: (_action, { getState, extra }) => {
      const rate = selectTrackRate(getState());
      if (rate) extra.audioPlayer.setRate(rate);
    },
  });

  // The sign-in screen has no playback controls.
  startListening({
    actionCreator: sessionExpired,
    effect: (_action, { dispatch, getState }) => dispatch(stopPlayback(selectTrack(getState()))),
  });
  startListening({
    actionCreator: userSwitched,
    effect: (_action, { extra }) => extra.audioPlayer.stop(),
  });
}
