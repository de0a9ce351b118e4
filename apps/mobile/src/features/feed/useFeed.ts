import { useEffect, useEffectEvent, useMemo } from 'react';

import { mapFailure } from '@/api/failure';
import type { ContentType } from '@/components/contentTypes';
import { useIsOnline } from '@/features/connectivity/hooks';
import { useCurrentUser } from '@/features/session/hooks';
import { selectHiddenItemIds, selectInProgressCards } from '@/features/sync/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { feedApi, useGetFeaturedQuery, useGetFeedInfiniteQuery } from './feedApi';
import { buildFeedEntries } from './feedEntries';
import { refreshFinished, refreshStarted, selectRefreshSeenIds } from './feedSlice';

const MAX_RAIL_LENGTH = 8;
/** Returning to a filter after this long ranks it again. */
const MAX_FEED_AGE_SEC = 60;

/** The rails belong to the unfiltered feed. An item in progress appears only in Continue. */
function useRails(isEnabled: boolean, hiddenIds: ReadonlySet<string>) {
  const inProgressCards = useAppSelector(selectInProgressCards);
  const { data: featured, isLoading, refetch } = useGetFeaturedQuery();

  const rails = useMemo(() => {
    if (!isEnabled) return { continueCards: [], featuredCards: [], lockedCount: 0 };
    const continueCards = inProgressCards.slice(0, MAX_RAIL_LENGTH);
    const featuredCards = (featured?.items ?? [])
      .filter(({ id }) => !hiddenIds.has(id) && !continueCards.some((card) => card.id === id))
      .slice(0, MAX_RAIL_LENGTH);
    return { continueCards, featuredCards, lockedCount: featured?.lockedCount ?? 0 };
  }, [isEnabled, inProgressCards, featured, hiddenIds]);

  return { rails, areRailsLoading: isEnabled && isLoading && !featured, refetchRails: refetch };
}

export function useFeed(type: ContentType | undefined) {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const user = useCurrentUser();
  const hiddenIds = useAppSelector(selectHiddenItemIds);
  const isRefreshing = useAppSelector((state) => selectRefreshSeenIds(state) !== null);
  const { rails, areRailsLoading, refetchRails } = useRails(type === undefined, hiddenIds);

  const feedArguments = { type, interests: user?.interests ?? [] };
  const query = useGetFeedInfiniteQuery(feedArguments, {
    skip: !user,
    refetchOnMountOrArgChange: MAX_FEED_AGE_SEC,
    // A refetch on reconnection would reorder the list under a user who is scrolling it.
    refetchOnReconnect: false,
  });
  const failure = query.isError ? mapFailure(query.error) : null;
  // Offline, a filter that was never loaded shows the matching cards of the unfiltered feed.
  const unfiltered = feedApi.endpoints.getFeed.useInfiniteQueryState({
    ...feedArguments,
    type: undefined,
  });
  const data =
    query.currentData ?? (failure?.kind === 'offline' ? unfiltered.currentData : undefined);
  const pages = areRailsLoading ? undefined : data?.pages;

  const entries = useMemo(() => {
    const railIds = new Set([...rails.continueCards, ...rails.featuredCards].map(({ id }) => id));
    const cards = pages
      ?.flatMap((page) => page.items)
      .filter((card) => !type || card.type === type);
    return cards && buildFeedEntries(cards, hiddenIds, railIds);
  }, [pages, type, hiddenIds, rails]);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !failure) void query.fetchNextPage();
  }

  /** A cursor that the server rejected cannot succeed later, so the feed then starts again. */
  function retry() {
    void refetchRails();
    if (query.isFetchNextPageError && failure?.kind !== 'rejected') void query.fetchNextPage();
    else if (failure) void query.refetch();
  }

  async function refresh(seenIds: string[]) {
    dispatch(refreshStarted(seenIds));
    // RTK Query ignores a refetch while another request for the same feed is running.
    await dispatch(feedApi.util.getRunningQueryThunk('getFeed', feedArguments));
    await Promise.all([query.refetch(), refetchRails()]);
    dispatch(refreshFinished());
  }

  const retryAfterReconnection = useEffectEvent(() => {
    if (failure?.kind === 'offline') retry();
  });
  useEffect(() => {
    if (isOnline) retryAfterReconnection();
  }, [isOnline]);

  return {
    ...rails,
    /** Undefined until the first page is available from the server or the offline cache. */
    entries,
    receivedAt: pages?.[0]?.receivedAt,
    interests: feedArguments.interests,
    failure,
    isComplete: pages !== undefined && query.currentData !== undefined && !query.hasNextPage,
    isOnline,
    isRefreshing,
    loadNextPage,
    refresh,
    retry,
  };
}

export type Feed = ReturnType<typeof useFeed>;
