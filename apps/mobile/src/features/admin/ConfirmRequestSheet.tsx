import type { ComponentProps } from 'react';

import { ConfirmSheet } from '@/components/ConfirmSheet';

import { useRequestState } from './useRequestState';

type ConfirmRequestSheetProps = Pick<
  ComponentProps<typeof ConfirmSheet>,
  'icon' | 'title' | 'message' | 'confirmLabel' | 'onClose'
> & {
  /** The sheet closes when this resolves, and shows the failure when it rejects. */
  onConfirm: () => Promise<unknown>;
};

/** Confirms a destructive request. */
export function ConfirmRequestSheet({ onConfirm, ...sheetProps }: ConfirmRequestSheetProps) {
  const { isPending, errorMessage, runRequest } = useRequestState();
  return (
    <ConfirmSheet
      {...sheetProps}
      isOpen
      isDestructive
      isLoading={isPending}
      error={errorMessage}
      onConfirm={() => void runRequest(() => onConfirm().then(sheetProps.onClose))}
    />
  );
}
