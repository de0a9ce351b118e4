import type { ApiFailure } from '@/api/failure';
import type { Card, ItemSegment } from '@/api/generated/schema';
import { loadSegments } from '@/features/catalog/loadSegments';
import type { AppThunk } from '@/store/types';

import { selectItemTrack, selectSavedPosition } from './playerSelectors';
import { buildChapterTrack, findNextChapter, findResumeChapter, type Track } from './tracks';

const NO_NARRATION_FAILURE: ApiFailure = {
  kind: 'notFound',
  code: 'no_media',
  message: 'There is no narration for this yet.',
};
const LOCKED_CHAPTER_FAILURE: ApiFailure = {
  kind: 'limit',
  code: 'chapter_locked',
  message: 'The next chapters are in Premium.',
};

/** Selects a book's chapter: `{id}` is that chapter, `{afterId}` is the one that follows it. */
export type ChapterSelector = { id: string } | { afterId: string };

function findChapter(chapters: ItemSegment[], selector: ChapterSelector): ItemSegment | undefined {
  return 'id' in selector
    ? chapters.find(({ id }) => id === selector.id)
    : findNextChapter(chapters, selector.afterId);
}

/** Without `selector`, a book resumes at its saved position. Rejects with an ApiFailure. */
export function resolveTrack(card: Card, selector?: ChapterSelector): AppThunk<Promise<Track>> {
  return async (dispatch, getState) => {
    if (card.type !== 'book') return selectItemTrack(getState(), card);

    const { items } = await dispatch(loadSegments(card.id));
    const chapters = items.filter(({ kind }) => kind === 'chapter');
    const chapter = selector
      ? findChapter(chapters, selector)
      : findResumeChapter(chapters, selectSavedPosition(getState(), card.id));
    if (!chapter?.durationSec) throw NO_NARRATION_FAILURE;
    if (chapter.locked) throw LOCKED_CHAPTER_FAILURE;
    return buildChapterTrack(card, chapters, chapter);
  };
}
