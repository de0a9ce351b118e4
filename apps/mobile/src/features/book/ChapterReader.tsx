import Headphones from 'lucide-react-native/icons/headphones';
import Pause from 'lucide-react-native/icons/pause';
import { useMemo } from 'react';

import type { ItemSegment } from '@/api/generated/schema';
import { IconButton } from '@/components/IconButton';
import { getSegments, type ItemContent } from '@/features/item/itemContent';
import { useOpenTarget } from '@/features/item/useOpenTarget';
import { openPaywall } from '@/features/navigation/openPaywall';
import { MiniPlayer } from '@/features/player/MiniPlayer';
import { pausePlayback, playItem } from '@/features/player/playbackThunks';
import { isActiveStatus, selectItemStatus } from '@/features/player/playerSelectors';
import { ContentsButton } from '@/features/reading/ContentsButton';
import { ReadingToolbar } from '@/features/reading/ReadingToolbar';
import { useReadingSession } from '@/features/reading/useReadingSession';
import { useItemActions, useItemProgress } from '@/features/sync/hooks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { ChapterBody } from './ChapterBody';
import { ChapterEnd } from './ChapterEnd';
import {
  buildChapterBlocks,
  computeChapterProgress,
  getChapterTitle,
  replaceChapter,
} from './chapters';

export function ChapterReader({
  content,
  chapter,
}: {
  content: ItemContent;
  chapter: ItemSegment;
}) {
  const { item } = content;
  const dispatch = useAppDispatch();
  const chapters = getSegments(content, 'chapter');
  const index = chapters.indexOf(chapter);
  const blocks = useMemo(() => buildChapterBlocks(chapter), [chapter]);
  const saved = useItemProgress(item.id);
  const { recordProgress } = useItemActions(item);
  const isNarrating = useAppSelector((state) => isActiveStatus(selectItemStatus(state, item.id)));

  const session = useReadingSession({
    itemId: item.id,
    blocks,
    initialProgress:
      saved.segmentId === chapter.id
        ? computeChapterProgress(saved.progress, index, chapters.length)
        : 0,
    onSaveProgress(progress) {
      // The narration saves its own position, which is more exact.
      if (isNarrating) return;
      recordProgress({
        progress: (index + progress) / chapters.length,
        segmentId: chapter.id,
        // The record is shared with the narration, which then continues where the reading stopped.
        positionSec: chapter.durationSec ? progress * chapter.durationSec : undefined,
      });
    },
  });

  useOpenTarget(content, ({ segment }) => {
    const quote = segment?.kind === 'chapter_highlight' && segment.body;
    if (quote) session.scrollToBlock(blocks.findIndex(({ text }) => text.includes(quote)));
  });

  const contentsEntries = chapters.map((entry, entryIndex) => ({
    id: entry.id,
    title: `${entryIndex + 1}. ${getChapterTitle(entry)}`,
    isCurrent: entry === chapter,
    isLocked: entry.locked,
    onPress() {
      if (entry.locked) openPaywall('chapter_locked');
      else if (entry !== chapter) replaceChapter(item.id, entry);
    },
  }));

  function toggleNarration() {
    if (isNarrating) dispatch(pausePlayback());
    else void dispatch(playItem(item, { chapterId: chapter.id }));
  }

  return (
    <>
      <ChapterBody content={content} chapter={chapter} blocks={blocks} session={session}>
        <ChapterEnd content={content} nextChapter={chapters[index + 1]} onFinish={session.finish} />
      </ChapterBody>
      <MiniPlayer />
      <ReadingToolbar
        progress={session.progress}
        leading={<ContentsButton label="Chapters" entries={contentsEntries} />}
        trailing={
          !!chapter.durationSec && (
            <IconButton
              icon={isNarrating ? Pause : Headphones}
              label={isNarrating ? 'Pause narration' : 'Listen to this chapter'}
              variant="tinted"
              onPress={toggleNarration}
            />
          )
        }
      />
    </>
  );
}
