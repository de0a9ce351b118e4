import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { InsightList } from '@/features/item/InsightList';
import { getLockedCount, type ItemContent } from '@/features/item/itemContent';
import { Transcript } from '@/features/transcript/Transcript';
import { buildTranscriptLines } from '@/features/transcript/transcriptLines';
import { spacing } from '@/theme';

import type { VideoController } from './videoController';

interface PanelProps {
  content: ItemContent;
  controller: VideoController;
  onClose: () => void;
}

export function InsightsPanel({ content, controller, onClose }: PanelProps) {
  return (
    <>
      <ScreenHeader title="Insights" navigation="close" onNavigate={onClose} />
      <ScrollView contentContainerStyle={styles.insights}>
        <InsightList content={content} onSeek={controller.play} />
      </ScrollView>
    </>
  );
}

export function TranscriptPanel({ content, controller, onClose }: PanelProps) {
  const lines = useMemo(() => buildTranscriptLines(content.segmentList), [content.segmentList]);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  return (
    <>
      <ScreenHeader
        title="Transcript"
        navigation="close"
        onNavigate={onClose}
        actions={
          lines.length > 0 && (
            <IconButton
              icon={isSearchOpen ? SearchX : Search}
              label={isSearchOpen ? 'Close search' : 'Search transcript'}
              onPress={() => setIsSearchOpen(!isSearchOpen)}
            />
          )
        }
      />
      <Transcript
        card={content.item}
        lines={lines}
        hasLockedLines={getLockedCount(content, 'transcript_line') > 0}
        clock={controller}
        onSeek={controller.play}
        isSearchOpen={isSearchOpen}
      />
    </>
  );
}

const styles = StyleSheet.create({
  insights: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
