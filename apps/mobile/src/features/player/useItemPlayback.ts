import { useMemo, useState } from 'react';

import type { Card } from '@/api/generated/schema';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { useAudioClock } from './mediaClock';
import { playItem, seekTo, togglePlayback } from './playbackThunks';
import { selectIsCurrentItem, selectItemStatus, selectItemTrack } from './playerSelectors';
import { clampPosition } from './tracks';

export type ItemPlayback = ReturnType<typeof useItemPlayback>;

/**
 * The player as one item's screen sees it. While the player holds another item, a seek only sets
 * where this one will start. Playback ticks do not render the caller.
 */
export function useItemPlayback(card: Card) {
  const dispatch = useAppDispatch();
  const isCurrent = useAppSelector((state) => selectIsCurrentItem(state, card.id));
  const status = useAppSelector((state) => selectItemStatus(state, card.id));
  const durationSec = useAppSelector((state) => selectItemTrack(state, card).durationSec);
  const [pendingStartSec, setPendingStartSec] = useState<number>();
  if (isCurrent && pendingStartSec !== undefined) setPendingStartSec(undefined);
  const clock = useAudioClock(card, pendingStartSec);

  const commands = useMemo(() => {
    const playFrom = (startSec: number) => void dispatch(playItem(card, { startSec }));
    const seek = (positionSec: number) =>
      isCurrent
        ? dispatch(seekTo(positionSec))
        : setPendingStartSec(clampPosition(positionSec, durationSec));
    return {
      playFrom,
      seekTo: seek,
      skipBy: (offsetSec: number) => seek(clock.getPositionSec() + offsetSec),
      toggle: () =>
        pendingStartSec === undefined ? dispatch(togglePlayback(card)) : playFrom(pendingStartSec),
    };
  }, [card, clock, dispatch, durationSec, isCurrent, pendingStartSec]);

  return { card, status, durationSec, clock, ...commands };
}
