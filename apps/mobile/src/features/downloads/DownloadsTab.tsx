import DownloadIcon from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { TextButton } from '@/components/TextButton';
import { UpgradePrompt } from '@/components/UpgradePrompt';
import { LibraryList } from '@/features/library/LibraryList';
import { openPaywall } from '@/features/navigation/openPaywall';
import { BROWSE_FEED_ACTION } from '@/features/navigation/openTab';
import { useIsPremium } from '@/features/session/hooks';
import { useAppSelector } from '@/store/hooks';
import { spacing } from '@/theme';

import { DeleteDownloadsSheet } from './DeleteDownloadsSheet';
import { DownloadRow } from './DownloadRow';
import type { Download } from './downloadsSlice';
import { selectDownloads } from './selectors';
import { StorageCard } from './StorageCard';

const openDownloadPaywall = () => openPaywall('download_locked');
const getDownloadKey = ({ card }: Download) => card.id;

function groupDownloads(downloads: Download[]) {
  const filterByState = (...states: Download['state'][]) =>
    downloads.filter(({ state }) => states.includes(state));
  return [
    { title: 'Downloading', entries: filterByState('downloading', 'queued') },
    { title: 'Needs attention', entries: filterByState('failed', 'expired') },
    { title: 'Ready offline', entries: filterByState('done').reverse() },
  ];
}

export function DownloadsTab({ isEditing }: { isEditing: boolean }) {
  const isPremium = useIsPremium();
  const downloads = useAppSelector(selectDownloads);
  const sections = useMemo(() => groupDownloads(downloads), [downloads]);
  const [isConfirming, setIsConfirming] = useState(false);

  const summary = isPremium ? (
    <StorageCard />
  ) : (
    <UpgradePrompt
      variant="subtle"
      title="Your downloads have expired"
      message="They’ll be deleted the next time you open Tangent. Go Premium to keep them."
      onPress={openDownloadPaywall}
    />
  );
  const emptyState = isPremium ? (
    <EmptyState
      icon={DownloadIcon}
      title="No downloads yet"
      message="Tap the download button on an episode or a book to listen without a connection."
      action={BROWSE_FEED_ACTION}
    />
  ) : (
    <EmptyState
      icon={DownloadIcon}
      title="Listen anywhere"
      message="Premium keeps episodes and book audio on your phone, with their transcripts."
      action={{ label: 'See Premium', onPress: openDownloadPaywall }}
    />
  );

  return (
    <>
      <LibraryList
        sections={sections}
        getKey={getDownloadKey}
        renderEntry={(download) => <DownloadRow download={download} isEditing={isEditing} />}
        header={summary}
        footer={
          isEditing && (
            <TextButton
              label="Delete all downloads"
              icon={Trash}
              color="dangerForeground"
              style={styles.deleteAll}
              onPress={() => setIsConfirming(true)}
            />
          )
        }
        emptyState={emptyState}
      />
      {isConfirming && (
        <DeleteDownloadsSheet downloads={downloads} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  deleteAll: { alignSelf: 'center', marginTop: spacing.sm },
});
