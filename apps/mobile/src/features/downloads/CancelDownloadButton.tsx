import Square from 'lucide-react-native/icons/square';

import { CircularProgress } from '@/components/CircularProgress';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { getHitSlop } from '@/theme';

import type { Download } from './downloadsSlice';
import { getProgressFraction } from './downloadText';
import { removeDownloads } from './downloadThunks';
import { selectDownloadProgress } from './selectors';

/** A progress ring around a stop icon, for a queued or running download. */
export function CancelDownloadButton({ download, size }: { download: Download; size: number }) {
  const dispatch = useAppDispatch();
  const fraction = useAppSelector((state) =>
    download.state === 'downloading' ? getProgressFraction(selectDownloadProgress(state)) : 0,
  );
  return (
    <Touchable
      aria-label={`Cancel download of ${download.card.title}`}
      haptic="light"
      hitSlop={getHitSlop(size)}
      onPress={() => void dispatch(removeDownloads([download.card.id]))}
    >
      <CircularProgress progress={fraction} size={size} strokeWidth={3}>
        <Icon icon={Square} size={12} color="linkForeground" isFilled />
      </CircularProgress>
    </Touchable>
  );
}
