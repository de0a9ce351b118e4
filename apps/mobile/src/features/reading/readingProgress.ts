import type { ItemSegment } from '@/api/generated/schema';
import { clampProgress } from '@/components/progressValue';

/** One row of a virtualized text: a heading, a paragraph, a list or a table. */
export interface TextBlock {
  key: string;
  type: 'heading' | 'body';
  text: string;
  segment: ItemSegment;
}

interface VerticalExtent {
  y: number;
  height: number;
}

/**
 * The characters above `viewport` as a share of those outside it: 0 at the start, and 1 once the
 * last line is visible. Counting characters makes it independent of unmeasured row heights.
 */
export function computeReadingProgress(
  blocks: readonly TextBlock[],
  getLayout: (index: number) => VerticalExtent | undefined,
  viewport: VerticalExtent,
): number {
  let lengthAbove = 0;
  let lengthBelow = 0;
  blocks.forEach(({ text }, index) => {
    const { y, height } = getLayout(index) ?? { y: Infinity, height: 1 };
    lengthAbove += text.length * clampProgress((viewport.y - y) / height);
    lengthBelow +=
      text.length * clampProgress((y + height - viewport.y - viewport.height) / height);
  });
  return lengthBelow === 0 ? 1 : lengthAbove / (lengthAbove + lengthBelow);
}

/** A point in the text and where to show it. Both fractions run from 0 (top) to 1 (bottom). */
export interface ScrollTarget {
  index: number;
  blockFraction: number;
  viewportFraction: number;
}

/**
 * The inverse of `computeReadingProgress`: the character at `progress` of the text was at the same
 * fraction of the viewport. Returns null for a text that is unread or finished.
 */
export function findResumeTarget(
  blocks: readonly TextBlock[],
  progress: number,
): ScrollTarget | null {
  if (progress <= 0 || progress >= 1) return null;
  let remainingLength = progress * blocks.reduce((sum, { text }) => sum + text.length, 0);
  for (const [index, { text }] of blocks.entries()) {
    if (remainingLength < text.length) {
      return { index, blockFraction: remainingLength / text.length, viewportFraction: progress };
    }
    remainingLength -= text.length;
  }
  return null;
}
