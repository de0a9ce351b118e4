import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SurfaceCard } from '@/components/SurfaceCard';
import { DownloadButton } from '@/features/downloads/DownloadButton';
import { PlaybackControls } from '@/features/player/PlaybackControls';
import { QueueButton } from '@/features/player/QueueButton';
import { SeekBar } from '@/features/player/SeekBar';
import { SleepTimerButton } from '@/features/player/SleepTimerButton';
import type { TrackChapter } from '@/features/player/tracks';
import type { ItemPlayback } from '@/features/player/useItemPlayback';
import { spacing } from '@/theme';

interface NarrationCardProps {
  playback: ItemPlayback;
  /** Null until the narration has started. */
  chapter: TrackChapter | null;
}

export function NarrationCard({ playback, chapter }: NarrationCardProps) {
  return (
    <SurfaceCard testID="narration" style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="overline" color="bookForeground">
          {chapter ? `Chapter ${chapter.index + 1} of ${chapter.count}` : 'Narration'}
        </AppText>
        <AppText variant="titleSmall" align="center" numberOfLines={2}>
          {chapter?.title ?? playback.card.title}
        </AppText>
      </View>
      {chapter && (
        <SeekBar
          isInline
          clock={playback.clock}
          durationSec={playback.durationSec}
          onSeek={playback.seekTo}
        />
      )}
      <PlaybackControls
        isCompact
        playback={playback}
        trailing={<DownloadButton card={playback.card} />}
      />
      <View style={styles.tools}>
        <SleepTimerButton itemType="book" />
        <QueueButton />
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, marginTop: spacing.sm },
  heading: { alignItems: 'center', gap: spacing.xs },
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
});
