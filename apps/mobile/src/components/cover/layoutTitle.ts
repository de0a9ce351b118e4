import type { TitleBox } from './formats';

const MIN_FONT_SIZE = 13;
/** The mean glyph width of Fredoka 600, relative to the font size. */
const GLYPH_WIDTH_RATIO = 0.54;
export const TITLE_LINE_HEIGHT = 1.02;

function countLines(words: string[], maxLineLength: number): number {
  let lineCount = 0;
  let lineLength = Infinity;
  for (const word of words) {
    if (word.length > maxLineLength) return Infinity;
    lineLength += 1 + word.length;
    if (lineLength > maxLineLength) {
      lineCount += 1;
      lineLength = word.length;
    }
  }
  return lineCount;
}

/** Returns the largest font size at which `text` fits `box`, and the line limit at that size. */
export function layoutTitle(
  text: string,
  box: TitleBox,
): { fontSize: number; maxLineCount: number } {
  const words = text.split(/\s+/);
  const getMaxLineCount = (fontSize: number) =>
    Math.floor(box.height / (fontSize * TITLE_LINE_HEIGHT));
  const canFit = (fontSize: number) =>
    countLines(words, Math.floor(box.width / (fontSize * GLYPH_WIDTH_RATIO))) <=
    getMaxLineCount(fontSize);

  let fontSize = box.maxFontSize;
  while (fontSize > MIN_FONT_SIZE && !canFit(fontSize)) fontSize -= 1;
  return { fontSize, maxLineCount: getMaxLineCount(fontSize) };
}
