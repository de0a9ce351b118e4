import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { ImportLimits, ImportRecord, ItemType } from '@/api/generated/schema';
import { formatBytes } from '@/formatting';
import type { PickedFile } from '@/services/filePicker';
import { useAppDispatch } from '@/store/hooks';

import { useImportLinkMutation } from '../api/importsApi';
import { uploadFiles } from '../api/uploadFiles';
import { useRequestState } from '../useRequestState';

interface ImportFields {
  type: ItemType;
  link: string;
  transcriptLink: string;
  file?: PickedFile;
  transcriptFile?: PickedFile;
}

const EMPTY_FIELDS = { link: '', transcriptLink: '' };

function describeOversizedFile(file: PickedFile | undefined, maxBytes = Infinity): string | null {
  if (!file?.sizeBytes || file.sizeBytes <= maxBytes) return null;
  return `“${file.name}” is ${formatBytes(file.sizeBytes)}. The limit is ${formatBytes(maxBytes)}.`;
}

export function useImportForm(limits: ImportLimits | undefined) {
  const dispatch = useAppDispatch();
  const [importLink] = useImportLinkMutation();
  const { isPending, errorMessage, setErrorMessage, runRequest } = useRequestState();
  const [fields, setFields] = useState<ImportFields>({ type: 'podcast', ...EMPTY_FIELDS });
  const [uploadProgress, setUploadProgress] = useState(0);
  const [lastJobId, setLastJobId] = useState<string | null>(null);
  const { type, file } = fields;
  const url = fields.link.trim();
  const isRecording = type === 'podcast' || type === 'video';
  const transcriptFile = isRecording ? fields.transcriptFile : undefined;
  const transcriptUrl = (isRecording && fields.transcriptLink.trim()) || undefined;

  function changeFields(changes: Partial<ImportFields>): void {
    setFields((current) => ({ ...current, ...changes }));
    setErrorMessage(null);
    setLastJobId(null);
  }

  function findInputError(): string | null {
    if (!file) return url ? null : 'Paste a link or attach a file.';
    return (
      describeOversizedFile(file, isRecording ? limits?.maxMediaBytes : limits?.maxDocumentBytes) ??
      describeOversizedFile(transcriptFile, limits?.maxDocumentBytes)
    );
  }

  async function createJob(): Promise<ImportRecord> {
    if (!file) return importLink({ type, url, transcriptUrl }).unwrap();
    setUploadProgress(0);
    const result = await dispatch(
      uploadFiles<ImportRecord>({
        method: 'POST',
        url: '/admin/imports/upload',
        fields: { type, file: file.formPart, transcript: transcriptFile?.formPart },
        onProgress: setUploadProgress,
      }),
    );
    if (result.error) throw result.error;
    return result.data;
  }

  function submitImport(onQueued: () => void): void {
    const inputError = findInputError();
    if (inputError) return setErrorMessage(inputError);
    void runRequest(async () => {
      setLastJobId((await createJob()).id);
      setFields({ type, ...EMPTY_FIELDS });
      Keyboard.dismiss();
      onQueued();
    });
  }

  return {
    fields,
    canAddTranscript: isRecording && Boolean(file ?? url),
    isPending,
    uploadProgress,
    errorMessage,
    lastJobId,
    changeFields,
    submitImport,
  };
}
