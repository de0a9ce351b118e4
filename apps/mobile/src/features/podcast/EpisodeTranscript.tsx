import Highlighter from 'lucide-react-native/icons/highlighter';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CoverThumbnail } from '@/components/CoverArt';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { getLockedCount } from '@/features/item/itemContent';
import { PlaybackControls } from '@/features/player/PlaybackControls';
import { SeekBar } from '@/features/player/SeekBar';
import { Transcript } from '@/features/transcript/Transcript';
import type { TranscriptLine } from '@/features/transcript/transcriptLines';
import { MIN_TOUCH_TARGET, spacing } from '@/theme';

import type { EpisodeLayoutProps } from './episodeLayout';

export function EpisodeTranscript(props: EpisodeLayoutProps & { lines: TranscriptLine[] }) {
  const { content, playback, tabBar, markerSeconds, onSavePassage, lines } = props;
  const { item } = content;
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  const header = (
    <ScreenHeader
      navigation="collapse"
      actions={
        lines.length > 0 && (
          <IconButton
            icon={isSearchOpen ? X : Search}
            label={isSearchOpen ? 'Close search' : 'Search transcript'}
            onPress={() => setIsSearchOpen(!isSearchOpen)}
          />
        )
      }
    >
      <View style={styles.heading}>
        <CoverThumbnail item={item} size={40} />
        <View style={styles.headingText}>
          <AppText role="heading" variant="subtitle" numberOfLines={1}>
            {item.title}
          </AppText>
          <AppText variant="caption" numberOfLines={1}>
            {item.creator}
          </AppText>
        </View>
      </View>
    </ScreenHeader>
  );

  const footer = (
    <View style={styles.footer}>
      <SeekBar
        isInline
        clock={playback.clock}
        durationSec={playback.durationSec}
        markerSeconds={markerSeconds}
        onSeek={playback.seekTo}
      />
      <PlaybackControls
        isCompact
        playback={playback}
        trailing={
          <IconButton
            icon={Highlighter}
            label="Save passage just heard"
            size={MIN_TOUCH_TARGET}
            color="bookForeground"
            onPress={onSavePassage}
          />
        }
      />
    </View>
  );

  // While searching, the tabs and controls give way to the keyboard.
  return (
    <Screen header={header} footer={!isSearchOpen && footer}>
      {!isSearchOpen && <View style={styles.tabBar}>{tabBar}</View>}
      <Transcript
        card={item}
        lines={lines}
        hasLockedLines={getLockedCount(content, 'transcript_line') > 0}
        clock={playback.clock}
        onSeek={playback.playFrom}
        isSearchOpen={isSearchOpen}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  headingText: { flex: 1 },
  tabBar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  footer: { marginTop: -spacing.sm, paddingHorizontal: spacing.xs },
});
