import Trash from 'lucide-react-native/icons/trash';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { formatBytes, formatCount } from '@/formatting';
import { useAppDispatch } from '@/store/hooks';

import type { Download } from './downloadsSlice';
import { removeDownloads } from './downloadThunks';

interface DeleteDownloadsSheetProps {
  downloads: Download[];
  onClose: () => void;
}

export function DeleteDownloadsSheet({ downloads, onClose }: DeleteDownloadsSheetProps) {
  const dispatch = useAppDispatch();
  const bytes = downloads.reduce(
    (sum, entry) => sum + (entry.state === 'done' ? entry.bytes : 0),
    0,
  );
  const subject =
    downloads.length === 1 ? 'this download' : formatCount(downloads.length, 'download');
  return (
    <ConfirmSheet
      isOpen
      isDestructive
      icon={Trash}
      title={`Delete ${subject}?`}
      message={`This frees ${formatBytes(bytes)}. Your progress and highlights stay.`}
      confirmLabel="Delete"
      cancelLabel="Keep"
      onClose={onClose}
      onConfirm={() => {
        onClose();
        void dispatch(removeDownloads(downloads.map(({ card }) => card.id)));
      }}
    />
  );
}
