import SkipForward from 'lucide-react-native/icons/skip-forward';

import type { Card } from '@/api/generated/schema';
import { ContentRow } from '@/components/ContentRow';
import { IconButton } from '@/components/IconButton';
import { SurfaceCard } from '@/components/SurfaceCard';
import { openItem } from '@/features/navigation/openItem';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { MIN_TOUCH_TARGET, spacing } from '@/theme';

import { PlaybackControls } from './PlaybackControls';
import { selectItemTrack, selectQueue } from './playerSelectors';
import { playNextInQueue } from './queueThunks';
import { SeekBar } from './SeekBar';
import { getTrackSubtitle } from './tracks';
import { useItemPlayback } from './useItemPlayback';

export function NowPlayingCard({ card }: { card: Card }) {
  const dispatch = useAppDispatch();
  const playback = useItemPlayback(card);
  const subtitle = useAppSelector((state) => getTrackSubtitle(selectItemTrack(state, card)));
  const hasNextItem = useAppSelector((state) => selectQueue(state).length > 0);

  return (
    <SurfaceCard testID="now-playing" style={{ paddingTop: spacing.sm }}>
      <ContentRow item={card} detail={subtitle} onPress={() => openItem(card.id)} />
      <SeekBar
        isInline
        clock={playback.clock}
        durationSec={playback.durationSec}
        onSeek={playback.seekTo}
      />
      <PlaybackControls
        isCompact
        playback={playback}
        trailing={
          <IconButton
            icon={SkipForward}
            label="Play next in queue"
            size={MIN_TOUCH_TARGET}
            disabled={!hasNextItem}
            onPress={() => void dispatch(playNextInQueue())}
          />
        }
      />
    </SurfaceCard>
  );
}
