import type { AdminSegment, SegmentKind } from '@/api/generated/schema';
import { formatTimestamp } from '@/formatting';

import { SEGMENT_KINDS } from './segmentKinds';

type SegmentFields = Record<'title' | 'speaker' | 'startTime' | 'body', string>;

export function getSegmentFields(segment?: AdminSegment): SegmentFields {
  const startSec = segment?.startSec ?? null;
  return {
    title: segment?.title ?? '',
    speaker: segment?.speaker ?? '',
    startTime: startSec === null ? '' : formatTimestamp(startSec),
    body: segment?.body ?? '',
  };
}

/** Returns the seconds of "45", "7:02" or "1:07:02", and undefined for any other `text`. */
export function parseTimestamp(text = ''): number | undefined {
  if (!/^\d{1,5}(:[0-5]\d){0,2}$/.test(text)) return undefined;
  return text.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0);
}

export function validateSegmentFields(
  kind: SegmentKind,
  { title, startTime, body }: SegmentFields,
): Partial<SegmentFields> {
  const rules = SEGMENT_KINDS[kind];
  const errors: Partial<SegmentFields> = {};
  if (rules.title === 'required' && !title) errors.title = 'Add a title.';
  if ((rules.startTime === 'required' || startTime) && parseTimestamp(startTime) === undefined) {
    errors.startTime = 'Enter a time such as 7:02.';
  }
  if (!body && !(rules.isBodyOptional && (title || errors.title))) errors.body = 'Add some text.';
  return errors;
}
