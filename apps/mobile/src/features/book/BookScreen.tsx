import BookOpen from 'lucide-react-native/icons/book-open';
import Headphones from 'lucide-react-native/icons/headphones';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { ItemSegment } from '@/api/generated/schema';
import { getCoverTint } from '@/components/CoverBackdrop';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { ItemActions } from '@/features/item/ItemActions';
import { getSegments, type ItemContent } from '@/features/item/itemContent';
import { useOpenTarget } from '@/features/item/useOpenTarget';
import { MiniPlayer } from '@/features/player/MiniPlayer';
import { pausePlayback, playItem } from '@/features/player/playbackThunks';
import {
  isActiveStatus,
  selectIsCurrentItem,
  selectTrack,
} from '@/features/player/playerSelectors';
import { isPlayable } from '@/features/player/tracks';
import { useItemPlayback } from '@/features/player/useItemPlayback';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { spacing, useTheme } from '@/theme';

import { BookBody } from './BookBody';
import { findSegmentChapter, openChapter } from './chapters';
import { NarrationCard } from './NarrationCard';
import { useChapterProgress } from './useChapterProgress';

const MODES = [
  { value: 'read', label: 'Read', icon: BookOpen },
  { value: 'listen', label: 'Listen', icon: Headphones },
] as const;

type Mode = (typeof MODES)[number]['value'];

export function BookScreen({ content }: { content: ItemContent }) {
  const { item } = content;
  const dispatch = useAppDispatch();
  const theme = useTheme();
  const playback = useItemPlayback(item);
  const isNarrating = isActiveStatus(playback.status);
  const isInPlayer = useAppSelector((state) => selectIsCurrentItem(state, item.id));
  const trackChapter = useAppSelector((state) => selectTrack(state)?.chapter);
  const narratedChapter = (isInPlayer && trackChapter) || null;
  const progress = useChapterProgress(item.id, getSegments(content, 'chapter'));
  const [mode, setMode] = useState<Mode>(isInPlayer ? 'listen' : 'read');
  const [targetTakeawayId, setTargetTakeawayId] = useState<string>();
  // The reader, the queue and the lock screen can also start the narration.
  if (isNarrating && mode === 'read') setMode('listen');

  useOpenTarget(content, ({ segment, startSec, autoplay }) => {
    const chapter = findSegmentChapter(content, segment);
    if (segment?.kind === 'takeaway') setTargetTakeawayId(segment.id);
    else if (autoplay && isPlayable(item) && !chapter?.locked) {
      void dispatch(playItem(item, { chapterId: chapter?.id, startSec }));
    } else if (chapter) openChapter(item.id, chapter, segment?.id);
  });

  function changeMode(nextMode: Mode) {
    if (nextMode === mode) return;
    if (nextMode === 'listen') void dispatch(playItem(item));
    else if (isNarrating) dispatch(pausePlayback());
    setMode(nextMode);
  }

  function selectChapter(chapter: ItemSegment) {
    if (mode === 'read' || !chapter.durationSec) openChapter(item.id, chapter);
    else void dispatch(playItem(item, { chapterId: chapter.id }));
  }

  return (
    <Screen
      tint={getCoverTint(item, theme)}
      header={<ScreenHeader navigation="back" actions={<ItemActions card={item} />} />}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <BookBody
          content={content}
          progress={progress}
          isListening={mode === 'listen'}
          narratedChapterId={narratedChapter?.id}
          targetTakeawayId={targetTakeawayId}
          onSelectChapter={selectChapter}
        >
          {isPlayable(item) && (
            <SegmentedControl options={MODES} value={mode} onChange={changeMode} />
          )}
          {mode === 'listen' && <NarrationCard playback={playback} chapter={narratedChapter} />}
        </BookBody>
      </ScrollView>
      <MiniPlayer excludedItemId={item.id} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
