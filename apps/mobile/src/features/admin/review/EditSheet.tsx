import { useState, type ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { InlineError } from '@/components/InlineError';
import { RaisedButton } from '@/components/RaisedButton';
import { Sheet } from '@/components/Sheet';

import { useRequestState } from '../useRequestState';

export const MAX_TITLE_LENGTH = 300;

interface EditSheetProps {
  title: string;
  hasChanges: boolean;
  /** Runs before `onSave`, which is skipped when this returns false. */
  validate?: () => boolean;
  /** The sheet closes when this resolves, and stays open with its input when it rejects. */
  onSave: () => Promise<unknown>;
  onClose: () => void;
  children: ReactNode;
  /** Shown below the Save button. */
  footer?: ReactNode;
}

export function EditSheet(props: EditSheetProps) {
  const { title, hasChanges, validate, onSave, onClose } = props;
  const { isPending, errorMessage, runRequest } = useRequestState();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function saveChanges(): void {
    if (validate?.() === false) return;
    if (hasChanges) void runRequest(() => onSave().then(onClose));
    else onClose();
  }

  return (
    <>
      <Sheet
        isOpen
        title={title}
        hasUnsavedChanges={hasChanges}
        onClose={hasChanges ? () => setIsConfirmingDiscard(true) : onClose}
      >
        {props.children}
        {errorMessage ? <InlineError message={errorMessage} /> : null}
        <RaisedButton label="Save" isLoading={isPending} onPress={saveChanges} />
        {props.footer}
      </Sheet>
      <ConfirmSheet
        isOpen={isConfirmingDiscard}
        isDestructive
        title="Discard your changes?"
        message="They haven’t been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
