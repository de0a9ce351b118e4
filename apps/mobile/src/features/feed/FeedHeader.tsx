import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { router } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Logo } from '@/components/Logo';
import { ScreenHeader } from '@/components/ScreenHeader';
import { OfflineBanner, StatusBanner } from '@/components/StatusBanner';
import { GoalButton } from '@/features/activity/GoalButton';
import { spacing, useIsNarrow } from '@/theme';

import type { Feed } from './useFeed';

export function FeedHeader({ feed }: { feed: Feed }) {
  const isNarrow = useIsNarrow();
  return (
    <View>
      <ScreenHeader
        actions={
          <>
            <GoalButton />
            <IconButton icon={Search} label="Search" onPress={() => router.push('/search')} />
          </>
        }
      >
        <View style={styles.brand}>
          {!isNarrow && <Logo />}
          <AppText
            role="heading"
            variant="titleLarge"
            numberOfLines={1}
            allowFontScaling={false}
            style={styles.title}
          >
            Tangent
          </AppText>
        </View>
      </ScreenHeader>
      <StaleFeedBanner feed={feed} />
    </View>
  );
}

function StaleFeedBanner({ feed: { receivedAt, isOnline, failure, retry } }: { feed: Feed }) {
  if (receivedAt === undefined || (isOnline && !failure)) return null;
  const message = `Showing your feed from ${format(receivedAt, isToday(receivedAt) ? 'p' : 'MMM d')}`;
  if (!isOnline || failure?.kind === 'offline') {
    return <OfflineBanner message={message} onRetry={retry} style={styles.banner} />;
  }
  return (
    <StatusBanner
      icon={CloudAlert}
      title="Couldn’t update"
      message={message}
      action={{ label: 'Retry', icon: RefreshCw, onPress: retry }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1 },
  banner: { marginHorizontal: spacing.lg, marginTop: spacing.xs, marginBottom: 6 },
});
