import { router } from 'expo-router';
import ListMusic from 'lucide-react-native/icons/list-music';
import ListPlus from 'lucide-react-native/icons/list-plus';
import ListX from 'lucide-react-native/icons/list-x';
import Sparkles from 'lucide-react-native/icons/sparkles';

import type { Card } from '@/api/generated/schema';
import type { MenuAction } from '@/components/ActionMenuSheet';
import { selectIsCurrentItem, selectIsQueued } from '@/features/player/playerSelectors';
import { itemDequeued } from '@/features/player/playerSlice';
import { addToQueue, openQueue } from '@/features/player/queueThunks';
import { isPlayable } from '@/features/player/tracks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

/** Returns to the tabs, so that the stack does not get a second copy of them. */
export function askAboutItem(itemId: string): void {
  router.dismissTo({ pathname: '/ask', params: { itemId } });
}

function useQueueAction(card: Card): MenuAction {
  const dispatch = useAppDispatch();
  const isCurrent = useAppSelector((state) => selectIsCurrentItem(state, card.id));
  const isQueued = useAppSelector((state) => selectIsQueued(state, card.id));

  if (isCurrent) return { label: 'Show queue', icon: ListMusic, onPress: openQueue };
  return isQueued
    ? { label: 'Remove from queue', icon: ListX, onPress: () => dispatch(itemDequeued(card.id)) }
    : { label: 'Add to queue', icon: ListPlus, onPress: () => dispatch(addToQueue(card)) };
}

/** The entries of the "more" menu of every content screen. */
export function useItemMenuActions(card: Card): MenuAction[] {
  const queueAction = useQueueAction(card);
  return [
    { label: 'Ask about this', icon: Sparkles, onPress: () => askAboutItem(card.id) },
    ...(isPlayable(card) ? [queueAction] : []),
  ];
}
