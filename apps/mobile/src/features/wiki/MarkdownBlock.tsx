import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Markdown, {
  MarkdownIt,
  type ASTNode,
  type RenderFunction,
  type RenderRules,
} from 'react-native-markdown-display';

import { AppText } from '@/components/AppText';
import { SegmentHighlightsContext } from '@/features/reading/HighlightScope';
import { useReadingTextStyle } from '@/features/reading/useReadingTextStyle';
import { createThemedStyles, radii, spacing } from '@/theme';

import { MarkdownTable } from './MarkdownTable';
import { MarkdownText, MONOSPACE_FONT_FAMILY } from './MarkdownText';

const CODE_TEXT_SCALE = 0.78;

/** HTML stays text, and the typographer stays off because it would rewrite "(c)" in a formula. */
const parser = MarkdownIt();

/** The library lays these out as rows, in which a Paragraph would not wrap. */
const COLUMN_NODE_TYPES = [
  'paragraph',
  'blocklink',
  ...[1, 2, 3, 4, 5, 6].map((level) => `heading${level}`),
];

const renderColumn: RenderFunction = (node, children) => <View key={node.key}>{children}</View>;

const RULES: RenderRules = {
  ...Object.fromEntries(COLUMN_NODE_TYPES.map((type) => [type, renderColumn])),
  textgroup: (node, _children, [parent]) => (
    <MarkdownText key={node.key} node={node} parentType={parent?.type ?? ''} />
  ),
  list_item: (node, children, [list]) => (
    <ListItem key={node.key} marker={formatListMarker(node, list)}>
      {children}
    </ListItem>
  ),
  // A cell such as "9" is no passage, and would be marked wherever it occurs in the section.
  table: (node) => (
    <SegmentHighlightsContext key={node.key} value={null}>
      <MarkdownTable node={node} />
    </SegmentHighlightsContext>
  ),
  fence: (node) => <CodeBlock key={node.key} code={node.content} />,
  code_block: (node) => <CodeBlock key={node.key} code={node.content} />,
  // Articles are text only, so that opening one sends no request to another host.
  image: () => null,
  // The text on each side of a hard break is a Paragraph of its own.
  hardbreak: () => null,
};

export function MarkdownBlock({ markdown }: { markdown: string }) {
  return (
    <Markdown markdownit={parser} rules={RULES} style={useMarkdownStyles()} mergeStyle={false}>
      {markdown}
    </Markdown>
  );
}

function formatListMarker(item: ASTNode, list: ASTNode | undefined): string {
  if (list?.type !== 'ordered_list') return '•';
  return `${Number(list.attributes.start ?? 1) + item.index}.`;
}

function ListItem({ marker, children }: { marker: string; children: ReactNode }) {
  const styles = useStyles();
  const textStyle = useReadingTextStyle();
  return (
    <View role="listitem" style={styles.listItem}>
      <AppText weight="bold" color="wikiForeground" style={[textStyle, styles.marker]}>
        {marker}
      </AppText>
      <View style={styles.listItemContent}>{children}</View>
    </View>
  );
}

function CodeBlock({ code }: { code: string }) {
  const styles = useStyles();
  const textStyle = useReadingTextStyle(CODE_TEXT_SCALE);
  return (
    <ScrollView horizontal style={styles.codeFrame}>
      <AppText selectable color="foregroundStrong" style={[textStyle, styles.code]}>
        {code.trimEnd()}
      </AppText>
    </ScrollView>
  );
}

const useMarkdownStyles = createThemedStyles(({ colors }) => ({
  bullet_list: { gap: spacing.sm },
  ordered_list: { gap: spacing.sm },
  blockquote: {
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    borderLeftWidth: 3,
    borderLeftColor: colors.wikiForeground,
  },
  hr: { height: 1, marginVertical: spacing.sm, backgroundColor: colors.outline },
}));

const useStyles = createThemedStyles(({ colors }) => ({
  listItem: { flexDirection: 'row', gap: spacing.sm },
  marker: { minWidth: spacing.lg, textAlign: 'center' },
  listItemContent: { flex: 1, gap: spacing.sm },
  codeFrame: { borderRadius: radii.thumbnail, backgroundColor: colors.controlBackground },
  code: { padding: spacing.md, fontFamily: MONOSPACE_FONT_FAMILY },
}));
