import { Redirect, router, useLocalSearchParams } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';

import { mapFailure } from '@/api/failure';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SkeletonRows } from '@/components/Skeleton';
import { buildItemHref } from '@/features/navigation/openItem';

import { useResolveShareLinkQuery } from './sharingApi';

/** Resolves a share link and replaces itself with the item, at the passage if there is one. */
export function SharedLinkScreen() {
  const { token } = useLocalSearchParams<{ token: string }>();
  const { currentData: content, error, isFetching, refetch } = useResolveShareLinkQuery(token);
  if (content) return <Redirect href={buildItemHref(content.item.id, content.passage ?? {})} />;

  const failure = error && !isFetching ? mapFailure(error) : undefined;
  return (
    <Screen isScrollable header={<ScreenHeader navigation="close" />}>
      {!failure && <SkeletonRows rowCount={1} />}
      {failure?.kind === 'notFound' && (
        <EmptyState
          icon={Unlink}
          title="No longer available"
          message="What was shared here has been removed, or the link is incomplete."
          action={{ label: 'Browse the feed', onPress: () => router.dismissTo('/') }}
        />
      )}
      {failure && failure.kind !== 'notFound' && (
        <ErrorState isOffline={failure.kind === 'offline'} onRetry={() => void refetch()} />
      )}
    </Screen>
  );
}
