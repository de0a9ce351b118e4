import type { Card } from '@/api/generated/schema';
import { selectDefaultPlaybackRate } from '@/features/settings/settingsSlice';
import { selectDeviceTime } from '@/features/sync/clockSlice';
import { selectInteraction } from '@/features/sync/selectors';
import { formatDuration, joinDetails } from '@/formatting';
import type { RootState } from '@/store/types';

import type { PlayerStatus } from './playerSlice';
import { buildItemTrack, getResumeSec, getTrackSubtitle, type SavedPosition } from './tracks';

export const selectTrack = (state: RootState) => state.player.track;
export const selectQueue = (state: RootState) => state.player.queue;
export const selectSleepTimer = (state: RootState) => state.player.sleepTimer;

/** True from the request to play until a pause, including loading and buffering. */
export function isActiveStatus(status: PlayerStatus): boolean {
  return status === 'playing' || status === 'buffering' || status === 'loading';
}

export const selectIsPlaying = (state: RootState) => isActiveStatus(state.player.status);

export function selectHasSource({ player: { status } }: RootState): boolean {
  return status === 'playing' || status === 'buffering' || status === 'paused';
}

export function selectIsSourceExpired(state: RootState): boolean {
  const { sourceExpiresAt } = state.player;
  return !!sourceExpiresAt && selectDeviceTime(state, sourceExpiresAt) <= Date.now();
}

export function selectIsCurrentItem(state: RootState, itemId: string): boolean {
  return state.player.track?.card.id === itemId;
}

export function selectItemStatus(state: RootState, itemId: string): PlayerStatus {
  return selectIsCurrentItem(state, itemId) ? state.player.status : 'idle';
}

export function selectItemFailure(state: RootState, itemId: string) {
  return selectIsCurrentItem(state, itemId) ? state.player.failure : null;
}

export function selectIsQueued(state: RootState, itemId: string): boolean {
  return state.player.queue.some(({ id }) => id === itemId);
}

export function selectItemRate(state: RootState, itemId: string): number {
  return state.player.ratesByItemId[itemId] ?? selectDefaultPlaybackRate(state);
}

export function selectSavedPosition(state: RootState, itemId: string): SavedPosition {
  const view = selectInteraction(state, itemId, 'view');
  return { segmentId: view?.segmentId ?? null, positionSec: view?.positionSec ?? 0 };
}

/** The player's track if it belongs to `card`. */
export function selectItemTrack(state: RootState, card: Card) {
  const { track } = state.player;
  return track?.card.id === card.id ? track : buildItemTrack(card);
}

/**
 * The live position while `card` plays, and otherwise its saved position, so that progress made on
 * another device shows in a paused player.
 */
export function selectItemPositionSec(state: RootState, card: Card): number {
  const { status, positionSec, replay } = state.player;
  const saved = selectSavedPosition(state, card.id);
  const isLive =
    isActiveStatus(status) || replay || (status === 'paused' && saved.positionSec === positionSec);
  if (isLive && selectIsCurrentItem(state, card.id)) return positionSec;
  return getResumeSec(selectItemTrack(state, card), saved);
}

/** "The Slow Question · 35 min left", or the reason why the player's track does not play. */
export function selectTrackCaption(state: RootState): string {
  const { track, failure, replay } = state.player;
  if (!track) return '';
  if (failure) return failure.message;
  if (replay) return 'Replaying your highlight';
  const remainingSec = track.durationSec - selectItemPositionSec(state, track.card);
  return joinDetails(
    getTrackSubtitle(track),
    remainingSec > 0 && `${formatDuration(remainingSec)} left`,
  );
}

export function selectIsReplaying(state: RootState, itemId: string, startSec: number): boolean {
  const isActive = isActiveStatus(selectItemStatus(state, itemId));
  return isActive && state.player.replay?.startSec === startSec;
}
