import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';

import { mapFailure } from '@/api/failure';
import type { GenerationRequest, ItemTask } from '@/api/generated/schema';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { RaisedButton } from '@/components/RaisedButton';

import { useGenerateItemMutation, useRunItemActionMutation } from './api/itemsApi';
import { reportFailure } from './reportFailure';

type Generation = GenerationRequest & { itemId: string };

/** Starts an item's jobs. Render `editConflictSheet`, which asks before edits are replaced. */
export function useItemJobs() {
  const [generateItem] = useGenerateItemMutation();
  const [runItemAction] = useRunItemActionMutation();
  const [conflict, setConflict] = useState<{ request: Generation; message: string } | null>(null);

  async function regenerate(request: Generation): Promise<void> {
    setConflict(null);
    const { error } = await generateItem(request);
    if (!error) return;
    const { code, message } = mapFailure(error);
    if (code === 'has_edits') setConflict({ request, message });
    else reportFailure(error);
  }

  function startJob(itemId: string, task: ItemTask): void {
    if (task === 'generate') void regenerate({ itemId });
    else runItemAction({ itemId, action: 'narrate' }).unwrap().catch(reportFailure);
  }

  // Keeping the edits of the only requested part leaves nothing to regenerate.
  const isSinglePart = conflict?.request.parts?.length === 1;
  const editConflictSheet = conflict && (
    <ConfirmSheet
      isOpen
      isDestructive
      icon={RefreshCw}
      title="Replace your edits?"
      message={conflict.message}
      confirmLabel="Discard edits and regenerate"
      cancelLabel={isSinglePart ? 'Keep my edits' : 'Cancel'}
      onConfirm={() => void regenerate({ ...conflict.request, edits: 'discard' })}
      onClose={() => setConflict(null)}
    >
      {!isSinglePart && (
        <RaisedButton
          label="Keep edits, regenerate the rest"
          onPress={() => void regenerate({ ...conflict.request, edits: 'keep' })}
        />
      )}
    </ConfirmSheet>
  );

  return { regenerate, startJob, editConflictSheet };
}
