import FileDown from 'lucide-react-native/icons/file-down';
import FileText from 'lucide-react-native/icons/file-text';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { SettingsRow } from '@/components/SettingsRow';
import { OfflineBanner } from '@/components/StatusBanner';
import { useIsOnline } from '@/features/connectivity/hooks';

import { exportUserData } from './exportThunks';
import { HighlightsExport } from './HighlightsExport';
import { useExport } from './useExport';

export function ExportHighlightsRow() {
  return (
    <HighlightsExport>
      {(openSheet) => (
        <SettingsRow
          icon={FileText}
          tone="neutral"
          label="Export highlights"
          value="Markdown"
          onPress={openSheet}
        />
      )}
    </HighlightsExport>
  );
}

export function ExportDataRow() {
  const isOnline = useIsOnline();
  const { openSheet, sheetProps } = useExport(exportUserData);
  return (
    <>
      <SettingsRow
        icon={FileDown}
        tone="neutral"
        label="Export your data"
        value="JSON"
        onPress={openSheet}
      />
      <ConfirmSheet
        {...sheetProps}
        icon={FileDown}
        title="Export your data"
        message="One JSON file with your profile, library, highlights, questions and learning time."
      >
        {!isOnline && <OfflineBanner message="Reconnect to export your data." />}
      </ConfirmSheet>
    </>
  );
}
