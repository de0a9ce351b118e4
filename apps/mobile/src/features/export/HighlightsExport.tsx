import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { OfflineBanner } from '@/components/StatusBanner';
import { useIsOnline } from '@/features/connectivity/hooks';
import { selectHighlights, selectIsLibraryLoaded } from '@/features/sync/selectors';
import { formatCount } from '@/formatting';
import { useAppSelector } from '@/store/hooks';

import { exportHighlights } from './exportThunks';
import { useExport } from './useExport';

function getMessage(isLoaded: boolean, highlightCount: number): string {
  if (!isLoaded) return 'Your library hasn’t loaded on this phone yet.';
  if (highlightCount === 0) {
    return 'No highlights yet. Press and hold a transcript line or a paragraph to save one.';
  }
  return `${formatCount(highlightCount, 'highlight')} with your notes, as a Markdown file for your notes app. Each links back to its passage.`;
}

/** The export sheet, and the control that `children` renders to open it. */
export function HighlightsExport({ children }: { children: (openSheet: () => void) => ReactNode }) {
  const isOnline = useIsOnline();
  const isLoaded = useAppSelector(selectIsLibraryLoaded);
  const highlightCount = useAppSelector((state) => selectHighlights(state).length);
  const { openSheet, sheetProps } = useExport(exportHighlights);

  return (
    <>
      {children(openSheet)}
      <ConfirmSheet
        {...sheetProps}
        icon={FileText}
        title="Export highlights"
        message={getMessage(isLoaded, highlightCount)}
        isLoading={sheetProps.isLoading || (!isLoaded && isOnline)}
        isConfirmDisabled={!isLoaded || highlightCount === 0}
      >
        {!isOnline && (
          <OfflineBanner
            message={isLoaded ? 'You can export what’s on this phone.' : 'Reconnect to load it.'}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
