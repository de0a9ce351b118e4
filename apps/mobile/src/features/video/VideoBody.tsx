import Captions from 'lucide-react-native/icons/captions';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ContentTypeBadge } from '@/components/ContentTypeBadge';
import { FittedTitle } from '@/components/FittedTitle';
import type { LucideIcon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { SurfaceCard } from '@/components/SurfaceCard';
import { useTopicName } from '@/features/catalog/useTopicName';
import { getLockedCount, getSegments, type ItemContent } from '@/features/item/itemContent';
import { SummaryCard } from '@/features/item/SummaryCard';
import { openPaywall } from '@/features/navigation/openPaywall';
import { SourceCredit } from '@/features/reading/SourceCredit';
import { formatCount, formatItemLength, joinDetails } from '@/formatting';
import { MIN_TOUCH_TARGET, spacing, useIsNarrow, type Tone } from '@/theme';

import { Breakdown } from './Breakdown';
import type { VideoController } from './videoController';

export type VideoPanel = 'insights' | 'transcript';

interface VideoBodyProps {
  content: ItemContent;
  controller: VideoController;
  /** The breakdown part to expand. */
  targetPartId?: string;
  /** Shown beside the type badge. */
  actions?: ReactNode;
  onOpenPanel: (panel: VideoPanel) => void;
}

/** Everything below the player, for a scroll view with the screen margin. */
export function VideoBody(props: VideoBodyProps) {
  const { content, controller, targetPartId, actions, onOpenPanel } = props;
  const { item } = content;
  const topicName = useTopicName(item);
  const isNarrow = useIsNarrow();

  return (
    <View>
      <View style={styles.details}>
        <View style={styles.flexible}>
          <ContentTypeBadge type="video" detail={isNarrow ? undefined : formatItemLength(item)} />
        </View>
        {actions}
      </View>
      <View style={styles.heading}>
        <FittedTitle title={item.title} maxVariant="titleMedium" />
        <AppText variant="bodySmall" weight="bold" color="videoForeground" numberOfLines={2}>
          {joinDetails(item.creator, topicName)}
        </AppText>
      </View>
      <SummaryCard summary={item.summary} />
      <Breakdown
        key={targetPartId}
        content={content}
        clock={controller}
        initialPartId={targetPartId}
        onSeek={controller.play}
      />
      <PanelTiles content={content} onOpenPanel={onOpenPanel} />
      <SourceCredit item={item} />
    </View>
  );
}

function PanelTiles({ content, onOpenPanel }: Pick<VideoBodyProps, 'content' | 'onOpenPanel'>) {
  const insightCount = getSegments(content, 'insight').length;
  const lockedInsightCount = getLockedCount(content, 'insight');
  const hasLines = getSegments(content, 'transcript_line').length > 0;
  const isTranscriptLocked = !hasLines && getLockedCount(content, 'transcript_line') > 0;

  return (
    <View style={styles.tiles}>
      <Tile
        icon={Lightbulb}
        tone="book"
        title="Insights"
        subtitle={
          lockedInsightCount > 0
            ? `${insightCount} of ${insightCount + lockedInsightCount} free`
            : formatCount(insightCount, 'insight')
        }
        onPress={() => onOpenPanel('insights')}
      />
      {isTranscriptLocked ? (
        <Tile
          icon={Lock}
          tone="neutral"
          title="Transcript"
          subtitle="Premium"
          onPress={() => openPaywall('transcript_locked')}
        />
      ) : (
        <Tile
          icon={Captions}
          tone="video"
          title="Transcript"
          subtitle={hasLines ? 'Read along' : 'Not provided'}
          onPress={() => onOpenPanel('transcript')}
        />
      )}
    </View>
  );
}

interface TileProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  subtitle: string;
  onPress: () => void;
}

function Tile({ icon, tone, title, subtitle, onPress }: TileProps) {
  return (
    <SurfaceCard
      isCompact
      aria-label={`${title}, ${subtitle}`}
      onPress={onPress}
      style={styles.tile}
    >
      <IconTile icon={icon} tone={tone} size={36} />
      <View>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption">{subtitle}</AppText>
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  details: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.xs,
  },
  heading: { gap: 2, paddingHorizontal: 2, marginBottom: spacing.md },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap, marginTop: spacing.gap },
  tile: {
    flexGrow: 1,
    flexBasis: 150,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
  },
});
