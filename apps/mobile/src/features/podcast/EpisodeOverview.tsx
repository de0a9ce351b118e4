import { format } from 'date-fns/format';
import Highlighter from 'lucide-react-native/icons/highlighter';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Item } from '@/api/generated/schema';
import { AppText } from '@/components/AppText';
import { CoverArt } from '@/components/CoverArt';
import { getCoverTint } from '@/components/CoverBackdrop';
import { FittedTitle } from '@/components/FittedTitle';
import { PillButton } from '@/components/PillButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { DownloadButton } from '@/features/downloads/DownloadButton';
import { ItemActions } from '@/features/item/ItemActions';
import { SummaryCard } from '@/features/item/SummaryCard';
import { PlaybackControls } from '@/features/player/PlaybackControls';
import { QueueButton } from '@/features/player/QueueButton';
import { SeekBar } from '@/features/player/SeekBar';
import { SleepTimerButton } from '@/features/player/SleepTimerButton';
import { formatItemLength, joinDetails } from '@/formatting';
import { radii, shadows, spacing, useTheme } from '@/theme';
import { MiniPlayer } from '@/features/player/MiniPlayer';

import type { EpisodeLayoutProps } from './episodeLayout';

/** The cover's share of the window height, which keeps the controls visible on small phones. */
const COVER_HEIGHT_RATIO = 0.235;
/** Below this window width, the three tool buttons fit on one row only without an icon. */
const NARROW_WINDOW_WIDTH = 360;

export function EpisodeOverview(props: EpisodeLayoutProps & { children: ReactNode }) {
  const { content, playback, tabBar, markerSeconds, onSavePassage, children } = props;
  const { item } = content;
  const theme = useTheme();
  const { width } = useWindowDimensions();

  return (
    <Screen
      accessory={<MiniPlayer excludedItemId={item.id} />}
      isScrollable
      tint={getCoverTint(item, theme)}
      header={<ScreenHeader navigation="collapse" actions={<ItemActions card={item} />} />}
      contentStyle={styles.content}
    >
      <EpisodeHeading item={item} />
      <View style={styles.player}>
        <SeekBar
          clock={playback.clock}
          durationSec={playback.durationSec}
          peaks={item.waveformPeaks}
          markerSeconds={markerSeconds}
          onSeek={playback.seekTo}
        />
        <PlaybackControls playback={playback} trailing={<DownloadButton card={item} />} />
      </View>
      <View style={styles.tools}>
        <SleepTimerButton itemType={item.type} />
        <PillButton
          icon={width < NARROW_WINDOW_WIDTH ? undefined : Highlighter}
          iconColor="bookForeground"
          label="Save passage"
          accessibilityLabel="Save passage just heard"
          onPress={onSavePassage}
          style={styles.savePassage}
        />
        <QueueButton />
      </View>
      {tabBar}
      {children}
      <SummaryCard summary={item.summary} />
    </Screen>
  );
}

function EpisodeHeading({ item }: { item: Item }) {
  const { height } = useWindowDimensions();
  const details = joinDetails(
    item.publishedAt && format(item.publishedAt, 'MMM d, yyyy'),
    formatItemLength(item),
  );
  return (
    <View style={styles.heading}>
      <View style={styles.cover}>
        <CoverArt item={item} width={Math.round(height * COVER_HEIGHT_RATIO)} radius={radii.card} />
      </View>
      <FittedTitle title={item.title} maxVariant="titleLarge" align="center" />
      <AppText variant="bodySmall" align="center" numberOfLines={2}>
        <AppText variant="bodySmall" weight="bold" color="podcastForeground">
          {item.creator}
        </AppText>
        {item.creator && details ? ` · ${details}` : details}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap },
  heading: { alignItems: 'center', gap: spacing.xs },
  cover: { marginBottom: spacing.md, borderRadius: radii.card, boxShadow: shadows.floating },
  player: { paddingHorizontal: spacing.xs },
  tools: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginBottom: spacing.xs },
  savePassage: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
