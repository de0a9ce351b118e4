import type { ReviewRecord, SavedHighlight } from '@/api/generated/schema';
import { shiftDate, type LocalDate } from '@/features/activity/localDate';

export const DAILY_REVIEW_LIMIT = 5;

/** Days until the next review, indexed by the number of consecutive "Got it" answers. */
const INTERVAL_DAYS = [1, 3, 7, 14, 30, 60];
const MAX_INTERVAL_DAYS = 120;

type ReviewsByHighlightId = Record<string, ReviewRecord>;

export interface ReviewSession {
  /** What is left for today, in order. */
  dueHighlights: SavedHighlight[];
  /** Today's answers on every device. */
  reviewedCount: number;
  /** The first date after today with a highlight to review, or null without highlights. */
  nextDate: LocalDate | null;
}

export function getDueDate({ reviewedOn, recallCount }: ReviewRecord): LocalDate {
  return shiftDate(reviewedOn, INTERVAL_DAYS[recallCount] ?? MAX_INTERVAL_DAYS);
}

/**
 * Orders the due highlights: the least recalled first, then those never reviewed, oldest first.
 * `highlights` is ordered newest first.
 */
export function buildReviewSession(
  highlights: SavedHighlight[],
  reviews: ReviewsByHighlightId,
  today: LocalDate,
): ReviewSession {
  const oldestFirst = [...highlights].reverse();
  const unreviewed = oldestFirst.filter(({ id }) => !reviews[id]);
  const scheduled = oldestFirst.flatMap((highlight) => {
    const review = reviews[highlight.id];
    return review
      ? { highlight, recallCount: review.recallCount, dueDate: getDueDate(review) }
      : [];
  });
  const due = scheduled
    .filter(({ dueDate }) => dueDate <= today)
    .sort((first, second) => first.recallCount - second.recallCount)
    .map(({ highlight }) => highlight)
    .concat(unreviewed);
  const reviewedCount = Object.values(reviews).filter(
    ({ reviewedOn }) => reviewedOn === today,
  ).length;
  const [earliestDueDate = null] = scheduled.map(({ dueDate }) => dueDate).sort();

  return {
    dueHighlights: due.slice(0, Math.max(0, DAILY_REVIEW_LIMIT - reviewedCount)),
    reviewedCount,
    nextDate: due.length > 0 ? shiftDate(today, 1) : earliestDueDate,
  };
}
