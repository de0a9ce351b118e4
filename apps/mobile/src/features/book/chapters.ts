import { router } from 'expo-router';

import type { ItemSegment } from '@/api/generated/schema';
import { clampProgress } from '@/components/progressValue';
import { getSegments, type ItemContent } from '@/features/item/itemContent';
import type { TextBlock } from '@/features/reading/readingProgress';

const WORDS_PER_SECOND = 230 / 60;

export function getChapterTitle(chapter: ItemSegment): string {
  return chapter.title ?? `Chapter ${chapter.order + 1}`;
}

/** The narration's length, else the reading time. A locked chapter without narration gives 0. */
export function getChapterSeconds({ durationSec, body }: ItemSegment): number {
  return durationSec ?? (body ? body.split(/\s+/).length / WORDS_PER_SECOND : 0);
}

export function getChapterHighlights(content: ItemContent, chapter: ItemSegment): ItemSegment[] {
  return getSegments(content, 'chapter_highlight').filter(
    ({ chapterOrder }) => chapterOrder === chapter.order,
  );
}

/** The chapter that `segment` is, or that it is a highlight of. */
export function findSegmentChapter(
  content: ItemContent,
  segment: ItemSegment | undefined,
): ItemSegment | undefined {
  return getSegments(content, 'chapter').find(
    ({ id, order }) => id === segment?.id || order === segment?.chapterOrder,
  );
}

export function buildChapterBlocks(chapter: ItemSegment): TextBlock[] {
  return (chapter.body ?? '')
    .split(/\n\s*\n/)
    .map((text) => text.trim())
    .filter(Boolean)
    .map((text, index) => ({ key: String(index), type: 'body', text, segment: chapter }));
}

/** The progress within a chapter at `itemProgress`, in which every chapter has an equal share. */
export function computeChapterProgress(
  itemProgress: number,
  chapterIndex: number,
  chapterCount: number,
): number {
  // Rounding makes the end of a chapter exactly 1.
  return clampProgress(Number((itemProgress * chapterCount - chapterIndex).toFixed(3)));
}

function getChapterHref(itemId: string, chapter: ItemSegment, segmentId?: string) {
  const params = { id: chapter.id, itemId, ...(segmentId ? { segmentId } : {}) };
  return { pathname: '/chapter/[id]', params } as const;
}

/** Opens the reader, at the chapter highlight `segmentId` if that is given. */
export function openChapter(itemId: string, chapter: ItemSegment, segmentId?: string): void {
  router.push(getChapterHref(itemId, chapter, segmentId));
}

/** Moves the reader to `chapter`, so that going back still returns to the book. */
export function replaceChapter(itemId: string, chapter: ItemSegment): void {
  router.replace(getChapterHref(itemId, chapter));
}
