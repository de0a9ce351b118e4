import { useState } from 'react';

import { mapFailure, type ApiFailure } from '@/api/failure';
import { useAppDispatch } from '@/store/hooks';
import type { AppThunk } from '@/store/types';

/** The state of an export's sheet, which closes once the file has been shared. */
export function useExport(exportFile: () => AppThunk<Promise<void>>) {
  const dispatch = useAppDispatch();
  const [isOpen, setIsOpen] = useState(false);
  const [isLoading, setIsLoading] = useState(false);
  const [failure, setFailure] = useState<ApiFailure | null>(null);

  function openSheet() {
    setFailure(null);
    setIsOpen(true);
  }

  function startExport() {
    setFailure(null);
    setIsLoading(true);
    dispatch(exportFile())
      .then(() => setIsOpen(false))
      .catch((error: unknown) => setFailure(mapFailure(error)))
      .finally(() => setIsLoading(false));
  }

  const sheetProps = {
    isOpen,
    isLoading,
    // The sheets show a banner for being offline.
    error: failure?.kind === 'offline' ? null : failure?.message,
    confirmLabel: failure ? 'Try again' : 'Export',
    onConfirm: startExport,
    onClose: () => setIsOpen(false),
  };
  return { openSheet, sheetProps };
}
