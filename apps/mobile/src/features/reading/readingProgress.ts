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

/** The index of the block that contains the character at `progress` of the text. */
export function findBlockIndex(blocks: readonly TextBlock[], progress: number): number {
  let remainingLength = progress * blocks.reduce((sum, { text }) => sum + text.length, 0);
  const index = blocks.findIndex(({ text }) => (remainingLength -= text.length) < 0);
  return index < 0 ? blocks.length - 1 : index;
}
