import { Platform } from 'react-native';
import type { ASTNode } from 'react-native-markdown-display';

import { getLinkHandler } from '@/features/reading/links';
import { Paragraph } from '@/features/reading/Paragraph';
import type { TextRun } from '@/features/reading/textSpans';
import { createThemedStyles, fontFamilies } from '@/theme';

export const MONOSPACE_FONT_FAMILY = Platform.select({ ios: 'Menlo', default: 'monospace' });
export const TABLE_TEXT_SCALE = 0.82;

type InlineStyles = Partial<Record<string, TextRun['style']>>;

/** Flattens the inline nodes under `node`. A link that must not be opened becomes plain text. */
function buildRuns(node: ASTNode, styles: InlineStyles, parent: Omit<TextRun, 'text'>): TextRun[] {
  const onPress = node.type === 'link' ? getLinkHandler(node.attributes.href) : undefined;
  const isBlockedLink = node.type === 'link' && !onPress;
  const run = {
    style: [parent.style, !isBlockedLink && styles[node.type]],
    onPress: onPress ?? parent.onPress,
  };
  if (node.children.length > 0) {
    return node.children.flatMap((child) => buildRuns(child, styles, run));
  }
  return [{ ...run, text: node.type === 'softbreak' ? ' ' : node.content }];
}

/** The inline content of a paragraph, a heading, a list item or a table cell. */
export function MarkdownText({ node, parentType }: { node: ASTNode; parentType: string }) {
  const styles = useStyles();
  const isHeading = parentType === 'th' || parentType.startsWith('heading');
  const isCell = parentType === 'th' || parentType === 'td';
  return (
    <Paragraph
      runs={buildRuns(node, styles, { style: isHeading && styles.strong })}
      scale={isCell ? TABLE_TEXT_SCALE : 1}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strong: { fontFamily: fontFamilies.bold },
  em: { fontFamily: fontFamilies.italic },
  s: { textDecorationLine: 'line-through' },
  link: { fontFamily: fontFamilies.bold, color: colors.linkForeground },
  code_inline: { fontFamily: MONOSPACE_FONT_FAMILY, backgroundColor: colors.controlBackground },
}));
