import { FlashList } from '@shopify/flash-list';
import Star from 'lucide-react-native/icons/star';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { mapFailure } from '@/api/failure';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { navigateBack } from '@/components/navigateBack';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { selectHiddenItemIds } from '@/features/sync/selectors';
import { useAppSelector } from '@/store/hooks';
import { radii, spacing } from '@/theme';
import { MiniPlayer } from '@/features/player/MiniPlayer';

import { FEATURED_CARD_HEIGHT, FeaturedCard, FeaturedUpgradeCard } from './FeaturedCard';
import { useGetFeaturedQuery } from './feedApi';

export function FeaturedScreen() {
  return (
    <Screen accessory={<MiniPlayer />} header={<ScreenHeader navigation="back" title="Featured" />}>
      <FeaturedList />
    </Screen>
  );
}

function FeaturedList() {
  const { data, error, isFetching, refetch } = useGetFeaturedQuery();
  const hiddenIds = useAppSelector(selectHiddenItemIds);
  const cardWidth = useWindowDimensions().width - 2 * spacing.lg;

  if (!data && error && !isFetching) {
    return <ErrorState isOffline={mapFailure(error).kind === 'offline'} onRetry={refetch} />;
  }
  if (!data) {
    return (
      <SkeletonGroup style={styles.list}>
        <Skeleton height={FEATURED_CARD_HEIGHT} radius={radii.card} style={styles.row} />
        <Skeleton height={FEATURED_CARD_HEIGHT} radius={radii.card} />
      </SkeletonGroup>
    );
  }
  return (
    <FlashList
      data={data.items.filter(({ id }) => !hiddenIds.has(id))}
      keyExtractor={({ id }) => id}
      contentContainerStyle={styles.list}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <FeaturedCard card={item} width={cardWidth} />
        </View>
      )}
      ListEmptyComponent={
        <EmptyState
          icon={Star}
          title="Nothing featured yet"
          message="Our editors’ picks will appear here."
          action={{ label: 'Back to my feed', onPress: navigateBack }}
        />
      }
      ListFooterComponent={
        data.lockedCount > 0 ? (
          <FeaturedUpgradeCard lockedCount={data.lockedCount} width={cardWidth} />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  row: { marginBottom: spacing.gap },
});
