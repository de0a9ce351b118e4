import { ScrollView, View } from 'react-native';
import type { ASTNode } from 'react-native-markdown-display';

import { useReadingTextStyle } from '@/features/reading/useReadingTextStyle';
import { createThemedStyles, radii, spacing } from '@/theme';

import { MarkdownText, TABLE_TEXT_SCALE } from './MarkdownText';

/** An estimate of a bold character's width, in ems. */
const CHARACTER_WIDTH = 0.6;
const MIN_COLUMN_LENGTH = 4;
/** Longer cells wrap. */
const MAX_COLUMN_LENGTH = 22;

function getTextLength(node: ASTNode | undefined): number {
  if (!node?.children.length) return node?.content?.length ?? 0;
  return node.children.reduce((sum, child) => sum + getTextLength(child), 0);
}

/** Columns are as wide as their text needs, and a table wider than the screen scrolls sideways. */
export function MarkdownTable({ node }: { node: ASTNode }) {
  const styles = useStyles();
  const { fontSize } = useReadingTextStyle(TABLE_TEXT_SCALE);
  const rows = node.children.flatMap((rowGroup) => rowGroup.children);
  const columnStyles = rows[0]?.children.map((_cell, columnIndex) => {
    const lengths = rows.map((row) => getTextLength(row.children[columnIndex]));
    const length = Math.min(MAX_COLUMN_LENGTH, Math.max(MIN_COLUMN_LENGTH, ...lengths));
    return { width: length * fontSize * CHARACTER_WIDTH + 2 * spacing.gap };
  });

  return (
    <ScrollView horizontal style={styles.frame} contentContainerStyle={styles.content}>
      <View role="table" style={styles.content}>
        {rows.map((row, rowIndex) => (
          <View key={row.key} role="row" style={rowIndex === 0 ? styles.headerRow : styles.row}>
            {row.children.map((cell, columnIndex) => (
              <View
                key={cell.key}
                role={rowIndex === 0 ? 'columnheader' : 'cell'}
                style={[styles.cell, columnStyles?.[columnIndex]]}
              >
                {cell.children.length > 0 && <MarkdownText node={cell} parentType={cell.type} />}
              </View>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.cardBackground,
  },
  content: { flexGrow: 1 },
  headerRow: { flexDirection: 'row', backgroundColor: colors.controlBackground },
  row: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.outline },
  cell: { flexGrow: 1, paddingHorizontal: spacing.gap, paddingVertical: spacing.sm },
}));
