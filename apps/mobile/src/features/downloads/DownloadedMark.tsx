import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { useAppSelector } from '@/store/hooks';

import { selectDownload } from './selectors';

/** Renders nothing unless the item is ready offline. */
export function DownloadedMark({ itemId }: { itemId: string }) {
  const isDownloaded = useAppSelector((state) => selectDownload(state, itemId)?.state === 'done');
  if (!isDownloaded) return null;
  return (
    <View accessible role="img" aria-label="Downloaded">
      <Icon icon={CircleArrowDown} size={16} color="successForeground" />
    </View>
  );
}
