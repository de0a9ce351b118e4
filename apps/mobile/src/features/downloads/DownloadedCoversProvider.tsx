import { useEffect, useState, type ReactNode } from 'react';

import { LocalCoverUrisContext, type LocalCoverUris } from '@/components/localCoverUris';
import { useServices } from '@/services/services';
import { useAppSelector } from '@/store/hooks';

import { selectCompletedDownloads } from './selectors';

/** Makes every cover below it use the downloaded image of its item. */
export function DownloadedCoversProvider({ children }: { children: ReactNode }) {
  const { fileStore } = useServices();
  const downloads = useAppSelector(selectCompletedDownloads);
  const [uris, setUris] = useState<LocalCoverUris>({});

  useEffect(() => {
    let isCurrent = true;
    const entries = downloads.flatMap(({ card, coverPath }) =>
      coverPath ? fileStore.getFileUri(coverPath).then((uri) => [card.id, uri] as const) : [],
    );
    void Promise.all(entries).then((values) => isCurrent && setUris(Object.fromEntries(values)));
    return () => {
      isCurrent = false;
    };
  }, [downloads, fileStore]);

  return <LocalCoverUrisContext value={uris}>{children}</LocalCoverUrisContext>;
}
