import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Card } from '@/api/generated/schema';
import { AppText } from '@/components/AppText';
import { ContentRow } from '@/components/ContentRow';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { LinearProgress } from '@/components/LinearProgress';
import { PillButton } from '@/components/PillButton';
import { useIsOnline } from '@/features/connectivity/hooks';
import { openItem } from '@/features/navigation/openItem';
import { togglePlayback } from '@/features/player/playbackThunks';
import { selectIsCurrentItem, selectIsPlaying } from '@/features/player/playerSelectors';
import { formatBytes, formatDuration, joinDetails } from '@/formatting';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { spacing } from '@/theme';

import { CancelDownloadButton } from './CancelDownloadButton';
import type { Download } from './downloadsSlice';
import { formatProgress, getProgressFraction, REASON_LABELS } from './downloadText';
import { removeDownloads, requestDownload } from './downloadThunks';
import { selectDownloadProgress } from './selectors';

const BUTTON_SIZE = 36;

interface DownloadRowProps {
  download: Download;
  isEditing: boolean;
}

export const DownloadRow = memo(function DownloadRow({ download, isEditing }: DownloadRowProps) {
  const dispatch = useAppDispatch();
  const { card } = download;
  const removeDownload = () => void dispatch(removeDownloads([card.id]));
  return (
    <ContentRow
      testID="download-row"
      item={download.reason === 'withdrawn' ? { ...card, available: false } : card}
      status={<DownloadStatus download={download} />}
      onPress={() => openItem(card.id)}
      onRemove={removeDownload}
      trailing={
        isEditing ? (
          <IconButton
            icon={Trash}
            label={`Delete download of ${card.title}`}
            color="dangerForeground"
            size={BUTTON_SIZE}
            onPress={removeDownload}
          />
        ) : (
          <DownloadAction download={download} />
        )
      }
    />
  );
});

function DownloadStatus({ download: { card, state, reason, bytes } }: { download: Download }) {
  const isOnline = useIsOnline();
  if (state === 'downloading') return <TransferStatus />;
  if (state === 'queued') {
    return <AppText variant="caption">{isOnline ? 'Queued' : 'Waiting for a connection'}</AppText>;
  }
  if (reason) {
    const color = state === 'failed' ? 'dangerForeground' : 'warningForeground';
    return (
      <View style={styles.status}>
        <Icon icon={CircleAlert} size={14} color={color} />
        <AppText variant="caption" style={styles.statusText}>
          <AppText variant="caption" weight="extraBold" color={color}>
            {REASON_LABELS[reason]}
          </AppText>
          {reason === 'storage' && bytes > 0 && ` · ${formatBytes(bytes)}`}
        </AppText>
      </View>
    );
  }
  return (
    <View style={styles.status}>
      <Icon icon={CircleCheck} size={14} color="successForeground" />
      <AppText variant="caption" style={styles.statusText}>
        {joinDetails(!!card.durationSec && formatDuration(card.durationSec), formatBytes(bytes))}
      </AppText>
    </View>
  );
}

function TransferStatus() {
  const progress = useAppSelector(selectDownloadProgress);
  return (
    <View style={styles.transfer}>
      <AppText variant="caption">{formatProgress(progress)}</AppText>
      <LinearProgress progress={getProgressFraction(progress)} height={5} />
    </View>
  );
}

function DownloadAction({ download }: { download: Download }) {
  const dispatch = useAppDispatch();
  const { card, state } = download;
  if (state === 'done') return <PlayDownloadButton card={card} />;
  if (state === 'queued' || state === 'downloading') {
    return <CancelDownloadButton download={download} size={BUTTON_SIZE} />;
  }
  const label = state === 'failed' ? 'Retry' : 'Renew';
  return (
    <PillButton
      label={label}
      accessibilityLabel={`${label} ${card.title}`}
      onPress={() => dispatch(requestDownload(card))}
    />
  );
}

function PlayDownloadButton({ card }: { card: Card }) {
  const dispatch = useAppDispatch();
  const isPlaying = useAppSelector(
    (state) => selectIsPlaying(state) && selectIsCurrentItem(state, card.id),
  );
  return (
    <IconButton
      icon={isPlaying ? Pause : Play}
      label={`${isPlaying ? 'Pause' : 'Play'} ${card.title}`}
      variant="tinted"
      size={BUTTON_SIZE}
      isFilled
      onPress={() => dispatch(togglePlayback(card))}
    />
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  statusText: { flex: 1 },
  transfer: { gap: spacing.xs },
});
