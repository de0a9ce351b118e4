import { router, useLocalSearchParams } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';

import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

import { useGetAdminItemQuery } from '../api/itemsApi';
import { isJobActive, useAdminPolling } from '../api/useAdminPolling';
import { QueryPlaceholder } from '../QueryPlaceholder';
import { RefreshFailureBanner } from '../RefreshFailureBanner';
import { ItemEditor } from './ItemEditor';
import { StatusActions } from './StatusActions';

export function ReviewScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const itemQuery = useGetAdminItemQuery(id, { refetchOnMountOrArgChange: true });
  const item = itemQuery.currentData;
  useAdminPolling(item?.jobs.some(isJobActive) ?? false);

  const previewButton = item && (
    <IconButton
      icon={Eye}
      label="Preview"
      onPress={() => router.push(`/admin/item/${id}/preview`)}
    />
  );
  return (
    <Screen
      isScrollable={!item}
      header={<ScreenHeader navigation="back" title="Review" actions={previewButton} />}
      footer={item && <StatusActions item={item} />}
    >
      {item ? (
        <ItemEditor item={item} banner={<RefreshFailureBanner query={itemQuery} />} />
      ) : (
        <QueryPlaceholder query={itemQuery} />
      )}
    </Screen>
  );
}
