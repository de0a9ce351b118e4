import ListMusic from 'lucide-react-native/icons/list-music';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { toast } from 'sonner-native';

import type { Card } from '@/api/generated/schema';
import { ContentRow } from '@/components/ContentRow';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { DragScrollView } from '@/components/reorder/DragScrollView';
import { ReorderableList } from '@/components/reorder/ReorderableList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionHeading } from '@/components/SectionHeading';
import { useItemProgress } from '@/features/sync/hooks';
import { selectCardsById } from '@/features/sync/selectors';
import { formatTimeLeft } from '@/formatting';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { spacing } from '@/theme';

import { NowPlayingCard } from './NowPlayingCard';
import { playItem } from './playbackThunks';
import { selectQueue, selectTrack } from './playerSelectors';
import { itemDequeued, queueChanged } from './playerSlice';
import { SleepTimerButton } from './SleepTimerButton';

export function QueueScreen() {
  const dispatch = useAppDispatch();
  const currentCard = useAppSelector((state) => selectTrack(state)?.card);
  const queue = useAppSelector(selectQueue);

  function clearQueue() {
    dispatch(queueChanged([]));
    toast('Queue cleared', {
      action: { label: 'Undo', onClick: () => dispatch(queueChanged(queue)) },
    });
  }

  const header = (
    <ScreenHeader
      title="Queue"
      navigation="back"
      actions={currentCard && <SleepTimerButton itemType={currentCard.type} />}
    />
  );
  return (
    <Screen header={header}>
      <DragScrollView contentContainerStyle={styles.content}>
        {currentCard && <NowPlayingCard card={currentCard} />}
        {queue.length > 0 ? (
          <>
            <SectionHeading title="Up next" action={{ label: 'Clear', onPress: clearQueue }} />
            <ReorderableList
              items={queue}
              getKey={(card) => card.id}
              getLabel={(card) => card.title}
              renderItem={(card) => <QueueRow card={card} />}
              onReorder={(cards) => dispatch(queueChanged(cards))}
            />
          </>
        ) : (
          <EmptyState
            icon={ListMusic}
            isCompact={currentCard !== undefined}
            title="Nothing up next"
            message="Choose “Add to queue” in the menu of an episode or a book lens to line it up."
          />
        )}
      </DragScrollView>
    </Screen>
  );
}

function QueueRow({ card: queuedCard }: { card: Card }) {
  const dispatch = useAppDispatch();
  // The library's copy of the card is the one that learns of a withdrawal.
  const card = useAppSelector((state) => selectCardsById(state)[queuedCard.id]) ?? queuedCard;
  const { progress } = useItemProgress(card.id);
  const removeCard = () => dispatch(itemDequeued(card.id));

  return (
    <ContentRow
      testID="queue-row"
      item={card}
      detail={progress > 0 && progress < 1 ? formatTimeLeft(card, progress) : undefined}
      accessibilityLabel={`Play ${card.title}`}
      onPress={() => void dispatch(playItem(card))}
      onRemove={removeCard}
      trailing={
        <IconButton
          icon={X}
          label={`Remove ${card.title}`}
          variant="plain"
          size={32}
          onPress={removeCard}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.xs },
});
