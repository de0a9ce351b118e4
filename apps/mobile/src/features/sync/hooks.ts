import { useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import type { Card, SavedHighlight } from '@/api/generated/schema';
import { selectIsConnected } from '@/features/connectivity/connectivitySlice';
import { useIsForeground } from '@/features/connectivity/hooks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import {
  recordProgress,
  recordView,
  setInteraction,
  toggleInteraction,
  type ItemPosition,
} from './interactionThunks';
import { pullRequested } from './replicaSlice';
import { selectHighlights, selectInteraction, selectIsActive } from './selectors';

/** Re-renders only when one of this item's three flags changes. */
export function useItemState(itemId: string) {
  return useAppSelector(
    (state) => ({
      isLiked: selectIsActive(state, itemId, 'like'),
      isSaved: selectIsActive(state, itemId, 'save'),
      isHidden: selectIsActive(state, itemId, 'hide'),
    }),
    shallowEqual,
  );
}

export function useItemProgress(itemId: string) {
  return useAppSelector((state) => {
    const view = selectInteraction(state, itemId, 'view');
    return {
      progress: view?.progress ?? 0,
      positionSec: view?.positionSec ?? null,
      segmentId: view?.segmentId ?? null,
      isCompleted: selectIsActive(state, itemId, 'complete'),
    };
  }, shallowEqual);
}

/** Every action shows at once and works offline. */
export function useItemActions(card: Card) {
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      toggleLike: () => dispatch(toggleInteraction(card, 'like')),
      toggleSave: () => dispatch(toggleInteraction(card, 'save')),
      setHidden: (isHidden: boolean) => dispatch(setInteraction(card, 'hide', isHidden)),
      recordShare: () => dispatch(setInteraction(card, 'share', true)),
      recordView: () => dispatch(recordView(card)),
      recordProgress: (position: ItemPosition) => dispatch(recordProgress(card, position)),
    }),
    [card, dispatch],
  );
}

/** Newest first. */
export function useItemHighlights(itemId: string): SavedHighlight[] {
  const highlights = useAppSelector(selectHighlights);
  return useMemo(
    () => highlights.filter((highlight) => highlight.itemId === itemId),
    [highlights, itemId],
  );
}

/** Synchronizes at launch, after sign-in, on return to the foreground and on reconnection. */
export function useLibrarySync(): void {
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();
  const isConnected = useAppSelector(selectIsConnected);
  useEffect(() => {
    if (isConnected) dispatch(pullRequested());
  }, [dispatch, isConnected, isForeground]);
}
