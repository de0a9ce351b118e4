import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { LightStatusBar } from '@/components/LightStatusBar';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ItemActions } from '@/features/item/ItemActions';
import type { ItemContent } from '@/features/item/itemContent';
import { useOpenTarget } from '@/features/item/useOpenTarget';
import { MiniPlayer } from '@/features/player/MiniPlayer';
import { ContentsButton } from '@/features/reading/ContentsButton';
import { ReadingToolbar } from '@/features/reading/ReadingToolbar';
import { useReadingSession } from '@/features/reading/useReadingSession';
import { useItemActions, useItemProgress } from '@/features/sync/hooks';
import { createThemedStyles, radii, useIsNarrow } from '@/theme';

import { getSectionDepth } from './articleBlocks';
import { ArticleBody, useArticleBlocks, useHeroHeight } from './ArticleBody';
import { ConnectedRail } from './ConnectedRail';

const HEADER_HEIGHT = 56;
/** A narrower header has room for only a few letters beside its buttons. */
const MIN_WIDTH_FOR_TITLE = 360;

export function WikiScreen({ content }: { content: ItemContent }) {
  const { item } = content;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const topInset = insets.top + HEADER_HEIGHT;
  const heroEndOffset = useHeroHeight() - radii.card - topInset;
  const [isOverHero, setIsOverHero] = useState(true);
  const isNarrow = useIsNarrow(MIN_WIDTH_FOR_TITLE);
  const blocks = useArticleBlocks(content);
  const { recordProgress } = useItemActions(item);
  const session = useReadingSession({
    itemId: item.id,
    blocks,
    initialProgress: useItemProgress(item.id).progress,
    onSaveProgress: (progress) => recordProgress({ progress }),
    topInset,
    onScroll: (offset) => setIsOverHero(offset < heroEndOffset),
  });

  useOpenTarget(content, ({ segment }) =>
    session.scrollToBlock(blocks.findIndex((block) => block.segment === segment)),
  );

  const contentsEntries = blocks.flatMap(({ type, text, segment }, index) =>
    type === 'heading'
      ? {
          id: segment.id,
          title: text,
          depth: getSectionDepth(segment),
          onPress: () => session.scrollToBlock(index),
        }
      : [],
  );

  return (
    <Screen edges={[]}>
      {isOverHero && <LightStatusBar />}
      <View style={[styles.header, !isOverHero && styles.opaqueHeader, { paddingTop: insets.top }]}>
        <ScreenHeader navigation="back" actions={<ItemActions card={item} />}>
          <AppText variant="subtitle" numberOfLines={1}>
            {isOverHero || isNarrow ? '' : item.title}
          </AppText>
        </ScreenHeader>
      </View>
      <ArticleBody item={item} blocks={blocks} session={session}>
        <ConnectedRail itemId={item.id} />
      </ArticleBody>
      <MiniPlayer />
      <ReadingToolbar
        progress={session.progress}
        leading={<ContentsButton label="Contents" entries={contentsEntries} />}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { position: 'absolute', top: 0, right: 0, left: 0, zIndex: 1 },
  opaqueHeader: {
    backgroundColor: colors.screenBackground,
    boxShadow: `0 1px 0 ${colors.outline}`,
  },
}));
