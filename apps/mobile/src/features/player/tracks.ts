import type { Card, ItemSegment } from '@/api/generated/schema';

/** A position this close to the end counts as the end. */
const END_TOLERANCE_SEC = 2;

export interface TrackChapter {
  id: string;
  title: string;
  index: number;
  /** The number of chapters in the book. */
  count: number;
}

/** One audio file: a podcast episode, or the narration of one chapter of a book. */
export interface Track {
  card: Card;
  /** Null for an episode, and for a book whose chapters have not loaded yet. */
  chapter: TrackChapter | null;
  /** 0 while unknown. */
  durationSec: number;
}

export interface SavedPosition {
  segmentId: string | null;
  positionSec: number;
}

/** A book has a `durationSec` only if it is narrated. */
export function isPlayable(card: Card): boolean {
  return (
    card.available && (card.type === 'podcast' || (card.type === 'book' && !!card.durationSec))
  );
}

export function buildItemTrack(card: Card): Track {
  return {
    card,
    chapter: null,
    durationSec: card.type === 'podcast' ? (card.durationSec ?? 0) : 0,
  };
}

export function buildChapterTrack(
  card: Card,
  chapters: ItemSegment[],
  chapter: ItemSegment,
): Track {
  const index = chapters.indexOf(chapter);
  const title = chapter.title ?? `Chapter ${index + 1}`;
  return {
    card,
    chapter: { id: chapter.id, title, index, count: chapters.length },
    durationSec: chapter.durationSec ?? 0,
  };
}

/** The id that `GET /media/:id` takes. */
export function getMediaId(track: Track): string {
  return track.chapter?.id ?? track.card.id;
}

export function getTrackSubtitle({ card, chapter }: Track): string {
  return chapter?.title ?? card.creator ?? '';
}

/** The progress of the whole item. Every chapter of a book has an equal share. */
export function computeItemProgress({ chapter, durationSec }: Track, positionSec: number): number {
  const trackProgress = durationSec > 0 ? Math.min(1, positionSec / durationSec) : 0;
  return chapter ? (chapter.index + trackProgress) / chapter.count : trackProgress;
}

export function clampPosition(positionSec: number, durationSec: number): number {
  return Math.max(0, durationSec > 0 ? Math.min(positionSec, durationSec) : positionSec);
}

export function isAtEnd(positionSec: number, durationSec: number): boolean {
  return durationSec > 0 && positionSec >= durationSec - END_TOLERANCE_SEC;
}

/** Returns 0 if `saved` is in another chapter or at the end of `track`. */
export function getResumeSec(track: Track, saved: SavedPosition): number {
  const isInTrack = !track.chapter || track.chapter.id === saved.segmentId;
  return isInTrack && !isAtEnd(saved.positionSec, track.durationSec) ? saved.positionSec : 0;
}

/** Returns the first narrated chapter after `chapterId`, which may be locked. */
export function findNextChapter(
  chapters: ItemSegment[],
  chapterId: string | null,
): ItemSegment | undefined {
  const index = chapters.findIndex(({ id }) => id === chapterId);
  return chapters.slice(index + 1).find(({ durationSec }) => durationSec);
}

/** Returns the chapter that continues from `saved`, or the first if that one cannot be played. */
export function findResumeChapter(
  chapters: ItemSegment[],
  saved: SavedPosition,
): ItemSegment | undefined {
  const savedChapter = chapters.find(({ id }) => id === saved.segmentId);
  const isUnfinished =
    savedChapter?.durationSec && !isAtEnd(saved.positionSec, savedChapter.durationSec);
  const chapter = isUnfinished ? savedChapter : findNextChapter(chapters, saved.segmentId);
  return chapter && !chapter.locked ? chapter : findNextChapter(chapters, null);
}
