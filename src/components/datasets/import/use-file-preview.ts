import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useLanguage } from '@/i18n/language-store';
import { type FileUpload, inspectUpload } from '@/services/file-upload';
import type { ImportPreview } from '@core/api/uploads';

import { NO_CHOICES } from './import-choices';

export type FilePreviewState = ReturnType<typeof useFilePreview>;

/** Sends the file, then asks the server how it reads under the current choices. */
export function useFilePreview(upload: FileUpload, datasetId: string | undefined) {
  const language = useLanguage();
  const [sentFraction, setSentFraction] = useState(0);
  const [choices, setChoices] = useState(NO_CHOICES);

  const sending = useQuery({
    queryKey: ['upload', upload.key],
    queryFn: () => upload.sendParts(setSentFraction),
    staleTime: Infinity,
    gcTime: 0,
  });
  useEffect(() => () => void upload.discardCopies(), [upload]);

  const uploadId = sending.data;
  const request = { datasetId, language, ...choices };
  const inspection = useQuery({
    queryKey: ['upload-preview', uploadId, request],
    queryFn: uploadId ? () => inspectUpload({ uploadId, ...request }) : skipToken,
    staleTime: Infinity,
    gcTime: 0,
  });

  // The last preview stays on screen while another loads or fails, so that the choice can be taken back.
  const [preview, setPreview] = useState<ImportPreview>();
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
