import { toast } from 'sonner-native';

import type { SavedHighlight } from '@/api/generated/schema';
import { deleteHighlight, restoreHighlight } from '@/features/sync/highlightThunks';
import type { AppThunk, RootState } from '@/store/types';

import { sheetClosed, sheetOpened } from './highlightSheetSlice';

function selectEditedHighlight({ highlightSheet }: RootState): SavedHighlight | null {
  const { highlight, note } = highlightSheet;
  return highlight && { ...highlight, note: note.trim() || null };
}

/** Every way of closing the sheet saves a changed note. */
export function closeHighlightSheet(): AppThunk {
  return (dispatch, getState) => {
    const editedHighlight = selectEditedHighlight(getState());
    if (!editedHighlight) return;
    if (editedHighlight.note !== getState().highlightSheet.highlight?.note) {
      dispatch(restoreHighlight(editedHighlight));
      toast.success('Note saved');
    }
    dispatch(sheetClosed());
  };
}

export function openHighlightSheet(highlight: SavedHighlight, { isNew = false } = {}): AppThunk {
  return (dispatch) => {
    dispatch(closeHighlightSheet());
    dispatch(sheetOpened({ highlight, isNew }));
  };
}

/** Deletes the sheet's highlight. Undo restores it with the note as typed. */
export function removeOpenHighlight(): AppThunk {
  return (dispatch, getState) => {
    const editedHighlight = selectEditedHighlight(getState());
    if (!editedHighlight) return;
    dispatch(deleteHighlight(editedHighlight.id));
    dispatch(sheetClosed());
    toast('Highlight removed', {
      action: { label: 'Undo', onClick: () => dispatch(restoreHighlight(editedHighlight)) },
    });
  };
}
