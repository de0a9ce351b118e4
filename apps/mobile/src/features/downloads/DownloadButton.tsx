import CircleCheck from 'lucide-react-native/icons/circle-check';
import DownloadIcon from 'lucide-react-native/icons/download';
import Lock from 'lucide-react-native/icons/lock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { toast } from 'sonner-native';

import type { Card } from '@/api/generated/schema';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { useIsOnline } from '@/features/connectivity/hooks';
import { useIsPremium } from '@/features/session/hooks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { CancelDownloadButton } from './CancelDownloadButton';
import { DeleteDownloadsSheet } from './DeleteDownloadsSheet';
import { requestDownload } from './downloadThunks';
import { selectDownload } from './selectors';

/** Downloads, cancels, retries or deletes an episode or a book's narration, by its state. */
export function DownloadButton({ card, size = 44 }: { card: Card; size?: number }) {
  const dispatch = useAppDispatch();
  const isPremium = useIsPremium();
  const isOnline = useIsOnline();
  const download = useAppSelector((state) => selectDownload(state, card.id));
  const [isConfirming, setIsConfirming] = useState(false);

  function startDownload() {
    dispatch(requestDownload(card));
    if (isPremium && !isOnline) toast("Will download when you're back online");
  }

  if (download?.state === 'queued' || download?.state === 'downloading') {
    return <CancelDownloadButton download={download} size={size} />;
  }
  if (download?.state === 'done') {
    return (
      <View>
        <IconButton
          icon={CircleCheck}
          label="Downloaded"
          accessibilityHint="Deletes the download"
          color="successForeground"
          size={size}
          onPress={() => setIsConfirming(true)}
        />
        {isConfirming && (
          <DeleteDownloadsSheet downloads={[download]} onClose={() => setIsConfirming(false)} />
        )}
      </View>
    );
  }
  if (download?.state === 'failed') {
    return (
      <IconButton
        icon={RotateCw}
        label="Retry download"
        color="dangerForeground"
        size={size}
        onPress={startDownload}
      />
    );
  }
  return (
    <View>
      <IconButton
        icon={DownloadIcon}
        label="Download"
        accessibilityHint={isPremium ? undefined : 'Needs Premium'}
        size={size}
        onPress={startDownload}
      />
      {!isPremium && (
        <View style={styles.lock}>
          <IconTile icon={Lock} tone="premium" size={20} isRound />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lock: { position: 'absolute', top: -4, right: -4, pointerEvents: 'none' },
});
