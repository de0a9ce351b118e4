import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, useSyncExternalStore } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { LightStatusBar } from '@/components/LightStatusBar';
import { navigateBack } from '@/components/navigateBack';
import { Screen } from '@/components/Screen';
import { ItemActions } from '@/features/item/ItemActions';
import type { ItemContent, SegmentKind } from '@/features/item/itemContent';
import { useOpenTarget } from '@/features/item/useOpenTarget';
import { createThemedStyles, spacing } from '@/theme';
import { MiniPlayer } from '@/features/player/MiniPlayer';

import { EmbeddedVideo } from './EmbeddedVideo';
import { useVideoController } from './useVideoController';
import { VideoBody, type VideoPanel } from './VideoBody';
import { InsightsPanel, TranscriptPanel } from './VideoPanels';

const PANEL_BY_SEGMENT_KIND: Partial<Record<SegmentKind, VideoPanel>> = {
  insight: 'insights',
  transcript_line: 'transcript',
};

export function VideoScreen({ content }: { content: ItemContent }) {
  const { item } = content;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const controller = useVideoController(item);
  const isUnstarted =
    useSyncExternalStore(controller.subscribe, controller.getState).status === 'idle';
  const [panel, setPanel] = useState<VideoPanel>();
  const [targetPartId, setTargetPartId] = useState<string>();
  const panelProps = { content, controller, onClose: () => setPanel(undefined) };

  useOpenTarget(content, ({ segment, startSec, autoplay }) => {
    if (segment) setPanel(PANEL_BY_SEGMENT_KIND[segment.kind]);
    if (segment?.kind === 'breakdown') setTargetPartId(segment.id);
    if (autoplay) controller.play(startSec);
    else if (startSec !== undefined) controller.seekTo(startSec);
  });

  return (
    <Screen accessory={isUnstarted && <MiniPlayer />} edges={['bottom']}>
      <LightStatusBar />
      <View style={[styles.player, { paddingTop: insets.top }]}>
        <EmbeddedVideo
          content={content}
          controller={controller}
          cornerButton={
            <IconButton
              icon={ChevronLeft}
              label="Back"
              variant="translucent"
              onPress={navigateBack}
            />
          }
        />
      </View>
      {panel === 'insights' && <InsightsPanel {...panelProps} />}
      {panel === 'transcript' && <TranscriptPanel {...panelProps} />}
      <ScrollView style={panel && styles.hidden} contentContainerStyle={styles.content}>
        <VideoBody
          content={content}
          controller={controller}
          targetPartId={targetPartId}
          actions={<ItemActions card={item} variant="plain" />}
          onOpenPanel={setPanel}
        />
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  player: { backgroundColor: colors.inverseBackground },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  hidden: { display: 'none' },
}));
