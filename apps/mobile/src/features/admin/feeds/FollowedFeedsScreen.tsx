import { format } from 'date-fns/format';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListChecks from 'lucide-react-native/icons/list-checks';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Rss from 'lucide-react-native/icons/rss';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { toast } from 'sonner-native';

import type { FollowedFeedRecord } from '@/api/generated/schema';
import { ActionMenuSheet } from '@/components/ActionMenuSheet';
import { AppText } from '@/components/AppText';
import { ContentRow } from '@/components/ContentRow';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { spacing } from '@/theme';

import {
  useImportLinkMutation,
  useListFollowedFeedsQuery,
  useRefreshFollowedFeedMutation,
  useUnfollowFeedMutation,
} from '../api/importsApi';
import { useAdminPolling } from '../api/useAdminPolling';
import { ConfirmRequestSheet } from '../ConfirmRequestSheet';
import { JobFailure } from '../JobStatus';
import { returnToConsole } from '../navigation';
import { QueryPlaceholder } from '../QueryPlaceholder';
import { RefreshFailureBanner } from '../RefreshFailureBanner';
import { reportFailure } from '../reportFailure';

export function FollowedFeedsScreen() {
  const feedsQuery = useListFollowedFeedsQuery();
  const feeds = feedsQuery.data?.items;
  useAdminPolling(false);

  return (
    <Screen
      isScrollable
      header={<ScreenHeader navigation="back" title="Followed feeds" />}
      contentStyle={{ gap: spacing.md }}
    >
      {feeds ? (
        <RefreshFailureBanner query={feedsQuery} />
      ) : (
        <QueryPlaceholder query={feedsQuery} />
      )}
      {feeds?.length === 0 ? (
        <EmptyState
          icon={Rss}
          title="No followed feeds"
          message="Import a feed by its link and turn on Follow. Its new episodes then arrive as drafts."
          action={{ label: 'Import a feed', onPress: returnToConsole }}
        />
      ) : (
        <ListGroup>
          {feeds?.map((feed) => (
            <FollowedFeedRow key={feed.id} feed={feed} />
          ))}
        </ListGroup>
      )}
    </Screen>
  );
}

function FollowedFeedRow({ feed }: { feed: FollowedFeedRecord }) {
  const [refreshFeed] = useRefreshFollowedFeedMutation();
  const [importLink] = useImportLinkMutation();
  const [unfollowFeed] = useUnfollowFeedMutation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'unfollow' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const actions = [
    {
      label: 'Check now',
      icon: RefreshCw,
      onPress: () =>
        refreshFeed(feed.id)
          .unwrap()
          .then(() => toast('Checking. New episodes go to the queue.'), reportFailure),
    },
    {
      label: 'Import older episodes',
      icon: ListChecks,
      onPress: () => importLink({ url: feed.url }).unwrap().then(returnToConsole, reportFailure),
    },
    { label: 'Unfollow', icon: X, isDestructive: true, onPress: () => setOpenSheet('unfollow') },
  ];

  return (
    <>
      <ContentRow
        item={{ ...feed, type: 'podcast', topics: [] }}
        status={
          feed.failureReason ? (
            <JobFailure reason={feed.failureReason} />
          ) : (
            <AppText variant="caption">Checked {format(feed.checkedAt, 'MMM d, p')}</AppText>
          )
        }
        accessory={<Icon icon={Ellipsis} color="foregroundSubtle" />}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionMenuSheet
        isOpen={openSheet === 'menu'}
        title={feed.title}
        actions={actions}
        onClose={closeSheet}
      />
      {openSheet === 'unfollow' && (
        <ConfirmRequestSheet
          icon={Rss}
          title={`Unfollow ${feed.title}?`}
          message="New episodes stop arriving. The ones already imported stay."
          confirmLabel="Unfollow"
          onConfirm={() => unfollowFeed(feed.id).unwrap()}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
