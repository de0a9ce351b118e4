import { MarkdownIt } from 'react-native-markdown-display';

import type { ItemSegment } from '@/api/generated/schema';
import type { TextBlock } from '@/features/reading/readingProgress';

interface BlockToken {
  level: number;
  /** The token's first line and the line after its last. */
  map: [number, number] | null;
}

/** Inline syntax is parsed later, and only in the blocks that are rendered. */
const blockParser = MarkdownIt().disable('inline');

function splitMarkdownBlocks(markdown: string): string[] {
  const lines = markdown.split('\n');
  const tokens: BlockToken[] = blockParser.parse(markdown, {});
  return tokens.flatMap(({ level, map }) =>
    level === 0 && map ? lines.slice(...map).join('\n') : [],
  );
}

/** Each section's heading, if it has one, followed by its top-level Markdown blocks. */
export function buildArticleBlocks(sections: readonly ItemSegment[]): TextBlock[] {
  return sections.flatMap((segment) => {
    const bodyBlocks = splitMarkdownBlocks(segment.body ?? '').map((text, index): TextBlock => ({
      key: `${segment.id}/${index}`,
      type: 'body',
      text,
      segment,
    }));
    if (!segment.title) return bodyBlocks;
    return [{ key: segment.id, type: 'heading', text: segment.title, segment }, ...bodyBlocks];
  });
}

/** 0 for a top-level section, whose heading level is 2. */
export function getSectionDepth({ level }: ItemSegment): number {
  return Math.max(0, (level ?? 0) - 2);
}
