import Mic from 'lucide-react-native/icons/mic';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import type { AdminSegment } from '@/api/generated/schema';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { PillButton } from '@/components/PillButton';
import { formatTimestamp } from '@/formatting';
import { useAppDispatch } from '@/store/hooks';
import { useIsNarrow } from '@/theme';

import { getItemUrl, useRemoveNarrationMutation } from '../api/itemsApi';
import { uploadFiles } from '../api/uploadFiles';
import { ConfirmRequestSheet } from '../ConfirmRequestSheet';
import { JobFailure, JobProgress } from '../JobStatus';
import { usePickFile } from '../usePickFile';
import { useRequestState } from '../useRequestState';

export function describeNarration({ durationSec }: AdminSegment): string {
  return durationSec === null ? 'No narration' : `Narrated · ${formatTimestamp(durationSec)}`;
}

export function NarrationRow({ itemId, chapter }: { itemId: string; chapter: AdminSegment }) {
  const dispatch = useAppDispatch();
  const [removeNarration] = useRemoveNarrationMutation();
  const { isPending, errorMessage, runRequest } = useRequestState();
  const [progress, setProgress] = useState(0);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const isNarrow = useIsNarrow();
  const hasNarration = chapter.durationSec !== null;

  const pickRecording = usePickFile(({ formPart: file }) =>
    runRequest(async () => {
      const url = `${getItemUrl(itemId)}/segments/${chapter.id}/narration`;
      setProgress(0);
      const { error } = await dispatch(
        uploadFiles({ method: 'PUT', url, fields: { file }, onProgress: setProgress }),
      );
      if (error) throw error;
    }),
  );

  return (
    <>
      <ListRow
        leading={!isNarrow && <IconTile icon={Mic} tone="book" size={30} />}
        title={describeNarration(chapter)}
        trailing={
          <>
            <PillButton
              label={hasNarration ? 'Replace' : 'Upload'}
              accessibilityLabel="Upload a recording"
              disabled={isPending}
              onPress={pickRecording}
            />
            {hasNarration && (
              <IconButton
                icon={Trash}
                size={36}
                label="Remove narration"
                onPress={() => setIsConfirmingRemoval(true)}
              />
            )}
          </>
        }
      >
        {isPending && <JobProgress label="Uploading" progress={progress} />}
        {errorMessage ? <JobFailure reason={errorMessage} /> : null}
      </ListRow>
      {isConfirmingRemoval && (
        <ConfirmRequestSheet
          icon={Mic}
          title="Remove this narration?"
          message="The chapter stays, without audio."
          confirmLabel="Remove"
          onConfirm={() => removeNarration({ itemId, segmentId: chapter.id }).unwrap()}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </>
  );
}
