import { toast } from 'sonner-native';

import type { PickedFile } from '@/services/filePicker';
import { useServices } from '@/services/services';

/** Returns a function that opens the system picker and passes the chosen file to `onPick`. */
export function usePickFile(onPick: (file: PickedFile) => void): () => void {
  const { filePicker } = useServices();
  return () =>
    void filePicker.pickFile().then(
      (file) => file && onPick(file),
      () => toast.error('Couldn’t open that file'),
    );
}
