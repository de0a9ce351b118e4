import { FlashList, type FlashListRef, type ViewToken } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { LayoutAnimation, RefreshControl, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import type { ContentType } from '@/components/contentTypes';
import { Screen } from '@/components/Screen';
import { SectionHeading } from '@/components/SectionHeading';
import { TypeFilter } from '@/components/TypeFilter';
import { formatCount } from '@/formatting';
import { createThemedStyles, durations, MAX_CONTROL_FONT_SCALE, spacing, useTheme } from '@/theme';

import { FeedCard } from './FeedCard';
import { appendSeenIds } from './feedEntries';
import { FeedFooter } from './FeedFooter';
import { FeedHeader } from './FeedHeader';
import { ContinueRail, FeaturedRail } from './FeedRails';
import { buildFeedRows, FILTER_ROW_INDEX, getRowKey, getRowType, type FeedRow } from './feedRows';
import { useFeed } from './useFeed';

const STICKY_ROW_INDICES = [FILTER_ROW_INDEX];
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50 };

export function FeedScreen() {
  const styles = useStyles();
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [type, setType] = useState<ContentType>();
  const feed = useFeed(type);
  const { entries, continueCards, featuredCards } = feed;
  const rows = useMemo(
    () => buildFeedRows({ entries, continueCards, featuredCards }),
    [entries, continueCards, featuredCards],
  );
  const listRef = useRef<FlashListRef<FeedRow>>(null);
  const seenIdsRef = useRef<string[]>([]);
  useScrollToTop(listRef);

  const recordSeenRows = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<FeedRow>[] }) => {
      const visibleIds = viewableItems.flatMap(({ item }) =>
        typeof item === 'object' ? item.card.id : [],
      );
      seenIdsRef.current = appendSeenIds(seenIdsRef.current, visibleIds);
    },
    [],
  );

  const animateLayoutChange = useCallback(() => {
    if (isMotionReduced) return;
    listRef.current?.prepareForLayoutAnimationRender();
    LayoutAnimation.configureNext(
      LayoutAnimation.create(durations.collapse, 'easeInEaseOut', 'opacity'),
    );
  }, [isMotionReduced]);

  // Another filter or another set of interests is a new feed, which starts at its top.
  const interestsKey = feed.interests.join();
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [type, interestsKey]);

  function renderRow({ item: row }: { item: FeedRow }) {
    switch (row) {
      case 'header':
        return <FeedHeader feed={feed} />;
      case 'filter':
        return (
          <View style={styles.filter}>
            <TypeFilter value={type} onChange={setType} />
          </View>
        );
      case 'continue':
        return <ContinueRail cards={continueCards} />;
      case 'featured':
        return <FeaturedRail cards={featuredCards} lockedCount={feed.lockedCount} />;
      case 'heading':
        return (
          <SectionHeading
            title="For you"
            trailing={
              <AppText variant="caption" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
                Tuned to your {formatCount(feed.interests.length, 'topic')}
              </AppText>
            }
            style={styles.heading}
          />
        );
      default:
        return <FeedCard {...row} onLayoutChange={animateLayoutChange} />;
    }
  }

  return (
    <Screen edges={['top']}>
      <FlashList
        ref={listRef}
        testID="feed-list"
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        stickyHeaderIndices={STICKY_ROW_INDICES}
        showsVerticalScrollIndicator={false}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={recordSeenRows}
        onEndReached={feed.loadNextPage}
        onEndReachedThreshold={2}
        ListFooterComponent={<FeedFooter feed={feed} type={type} />}
        refreshControl={
          <RefreshControl
            refreshing={feed.isRefreshing}
            onRefresh={() => feed.refresh(seenIdsRef.current)}
            tintColor={colors.progressForeground}
            colors={[colors.progressForeground]}
            progressBackgroundColor={colors.cardBackground}
          />
        }
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  filter: { paddingBottom: spacing.xs, backgroundColor: colors.screenBackground },
  heading: { marginHorizontal: spacing.lg },
}));
