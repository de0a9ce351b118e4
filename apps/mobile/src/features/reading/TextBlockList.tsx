import { FlashList } from '@shopify/flash-list';
import { memo, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Card } from '@/api/generated/schema';
import { spacing } from '@/theme';

import { HighlightScope } from './HighlightScope';
import type { TextBlock } from './readingProgress';
import type { ReadingSession } from './useReadingSession';

export const TEXT_MARGIN = 20;

interface TextBlockListProps {
  card: Card;
  blocks: readonly TextBlock[];
  BlockComponent: ComponentType<{ block: TextBlock }>;
  /** Without a session the text is a preview: it records no progress and no highlights. */
  session?: ReadingSession;
  header: ReactElement;
  footer: ReactElement;
}

/** A virtualized text that fills its parent. */
export function TextBlockList(props: TextBlockListProps) {
  const { card, blocks, BlockComponent, session, header, footer } = props;
  return (
    <FlashList
      {...session?.listProps}
      testID="reading-text"
      data={blocks}
      keyExtractor={(block) => block.key}
      getItemType={(block) => block.type}
      renderItem={({ item: block }) => (
        <BlockRow card={session && card} block={block} BlockComponent={BlockComponent} />
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
    />
  );
}

interface BlockRowProps extends Pick<TextBlockListProps, 'BlockComponent'> {
  card?: Card;
  block: TextBlock;
}

const BlockRow = memo(function BlockRow({ card, block, BlockComponent }: BlockRowProps) {
  const row = (
    <View style={styles.row}>
      <BlockComponent block={block} />
    </View>
  );
  if (!card) return row;
  return (
    <HighlightScope card={card} segment={block.segment}>
      {row}
    </HighlightScope>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: TEXT_MARGIN, paddingTop: spacing.md },
});
