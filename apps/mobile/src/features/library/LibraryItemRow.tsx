import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import type { Card } from '@/api/generated/schema';
import { CircularProgress } from '@/components/CircularProgress';
import { ContentRow } from '@/components/ContentRow';
import { IconTile } from '@/components/IconTile';
import { DownloadedMark } from '@/features/downloads/DownloadedMark';
import { openItem } from '@/features/navigation/openItem';
import { useItemProgress } from '@/features/sync/hooks';
import { COMPLETION_THRESHOLD } from '@/features/sync/selectors';
import { formatTimeLeft } from '@/formatting';

interface LibraryItemRowProps {
  card: Card;
  /** Shown in place of the progress for an item that has not been started. */
  unstartedControl?: ReactNode;
  onLongPress?: () => void;
  /** Offered for a withdrawn item. */
  onRemove?: () => void;
}

/** An item with the user's progress in it. */
export function LibraryItemRow({ card, unstartedControl, ...handlers }: LibraryItemRowProps) {
  const { progress, isCompleted } = useItemProgress(card.id);
  const isInProgress = progress > 0 && progress < COMPLETION_THRESHOLD;
  const isFinished = isCompleted && !isInProgress;
  const finishedDetail = isFinished ? 'Finished' : undefined;

  return (
    <ContentRow
      {...handlers}
      testID="library-item"
      item={card}
      detail={isInProgress ? formatTimeLeft(card, progress) : finishedDetail}
      onPress={() => openItem(card.id)}
      accessory={
        <>
          <DownloadedMark itemId={card.id} />
          {isInProgress && <CircularProgress key={card.id} progress={progress} />}
          {isFinished && <IconTile icon={Check} tone="success" size={28} isRound />}
        </>
      }
      trailing={!isInProgress && !isFinished && unstartedControl}
    />
  );
}
