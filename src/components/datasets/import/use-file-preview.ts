import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { callServer } from '@/lib/call-server';
import { LOAD_TIMEOUT_MS } from '@/services/datasets';
import type { FileUpload } from '@/services/file-upload';
import type { FilePreview } from '@core/datasets/file-reading';

import { getReadOptions, type ImportChoices } from './import-choices';

export type FilePreviewState = ReturnType<typeof useFilePreview>;

/** Sends the file, then asks the server how it reads under the current choices. */
export function useFilePreview(upload: FileUpload, datasetId: string | undefined) {
  const [sentFraction, setSentFraction] = useState(0);
  const [choices, setChoices] = useState<ImportChoices>({ answers: [] });

  const sending = useQuery({
    queryKey: ['upload', upload.key],
    queryFn: () => upload.sendParts(setSentFraction),
    staleTime: Infinity,
    gcTime: 0,
  });
  useEffect(() => () => void upload.discardCopies(), [upload]);

  const uploadId = sending.data;
  const request = { datasetId, fields: choices.fields, options: getReadOptions(choices) };
  const inspection = useQuery({
    queryKey: ['upload-preview', uploadId, request],
    queryFn: uploadId
      ? () => callServer('inspectUpload', { uploadId, ...request }, { timeoutMs: LOAD_TIMEOUT_MS })
      : skipToken,
    staleTime: Infinity,
    gcTime: 0,
  });

  // The last preview stays on screen while another loads or fails, so that the choice can be taken back.
  const [preview, setPreview] = useState<FilePreview>();
  if (inspection.data && inspection.data !== preview) setPreview(inspection.data);

  const currentStep = uploadId ? inspection : sending;
  return {
    uploadId,
    sentFraction,
    choices,
    setChoices,
    preview,
    isPreviewCurrent: inspection.isSuccess,
    error: currentStep.isFetching ? null : currentStep.error,
    retry: () => void currentStep.refetch(),
  };
}
