import FileDown from 'lucide-react-native/icons/file-down';

import { IconButton } from '@/components/IconButton';

import { HighlightsExport } from './HighlightsExport';

export function ExportHighlightsButton() {
  return (
    <HighlightsExport>
      {(openSheet) => <IconButton icon={FileDown} label="Export highlights" onPress={openSheet} />}
    </HighlightsExport>
  );
}
