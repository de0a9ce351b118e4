import { toast } from 'sonner-native';

import type { Card } from '@/api/generated/schema';
import { setInteraction } from '@/features/sync/interactionThunks';
import type { AppThunk } from '@/store/types';

/** Offers Undo unless the item is withdrawn, which the server would refuse to save again. */
export function removeSavedItem(card: Card): AppThunk {
  return (dispatch) => {
    dispatch(setInteraction(card, 'save', false));
    const action = { label: 'Undo', onClick: () => dispatch(setInteraction(card, 'save', true)) };
    toast('Removed from saved', card.available ? { action } : {});
  };
}
