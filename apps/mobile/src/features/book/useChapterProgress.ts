import type { ItemSegment } from '@/api/generated/schema';
import { selectProgressByChapterId } from '@/features/reading/readingSlice';
import { useItemProgress } from '@/features/sync/hooks';
import { COMPLETION_THRESHOLD } from '@/features/sync/selectors';
import { useAppSelector } from '@/store/hooks';

import { computeChapterProgress } from './chapters';

export interface ChapterProgress {
  /** The furthest progress in each chapter, from 0 to 1. */
  progressByIndex: number[];
  /** The chapter to continue with, or -1 when none remains after the saved position. */
  currentIndex: number;
}

/** Combines this device's record of every chapter with the position that all devices share. */
export function useChapterProgress(itemId: string, chapters: ItemSegment[]): ChapterProgress {
  const progressByChapterId = useAppSelector(selectProgressByChapterId);
  const saved = useItemProgress(itemId);
  const savedIndex = chapters.findIndex(({ id }) => id === saved.segmentId);

  const progressByIndex = chapters.map(({ id }, index) => {
    const savedProgress = index === savedIndex ? saved.progress : 0;
    const itemProgress = Math.max(progressByChapterId[id] ?? 0, savedProgress);
    return computeChapterProgress(itemProgress, index, chapters.length);
  });
  const currentIndex = progressByIndex.findIndex(
    (progress, index) => index >= savedIndex && progress < COMPLETION_THRESHOLD,
  );
  return { progressByIndex, currentIndex };
}
