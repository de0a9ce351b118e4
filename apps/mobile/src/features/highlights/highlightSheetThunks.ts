import { toast } from 'sonner-native';

import type { SavedHighlight } from '@/api/generated/schema';
import {
  deleteHighlight,
  restoreHighlight,
  updateHighlightNote,
} from '@/features/sync/highlightThunks';
import { selectHighlight } from '@/features/sync/selectors';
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
    const { id, note } = editedHighlight;
    if (note !== getState().highlightSheet.highlight?.note) {
      const isDeleted = !selectHighlight(getState(), id);
      dispatch(isDeleted ? restoreHighlight(editedHighlight) : updateHighlightNote(id, note));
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
