import { useAppSelector } from '@/store/hooks';

import { selectFontSize } from './readingSlice';

const LINE_HEIGHT_RATIO = 1.55;

/** The user's font size multiplied by `scale`, with its line height. */
export function useReadingTextStyle(scale = 1, lineHeightRatio = LINE_HEIGHT_RATIO) {
  const fontSize = Math.round(useAppSelector(selectFontSize) * scale);
  return { fontSize, lineHeight: Math.round(fontSize * lineHeightRatio) };
}
