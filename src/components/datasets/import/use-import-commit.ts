import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useWrite } from '@/hooks/use-write';
import { showToast } from '@/lib/toast';
import { cancelUpload, commitUpload } from '@/services/file-upload';
import type { CallableInput } from '@core/api/callables';

interface ImportCommitCallbacks {
  onImported: (datasetId: string) => void;
  onCancelled: () => void;
  /** The dataset has changed since the file was reviewed. */
  onOutdated: () => void;
}

/** A cancellation can come too late, so the commit's own outcome decides which callback runs. */
export function useImportCommit(
  uploadId: string,
  { onImported, onCancelled, onOutdated }: ImportCommitCallbacks,
) {
  const { t } = useTranslation('imports');
  const isCancelRequestedRef = useRef(false);
  const cancel = useWrite(() => cancelUpload({ uploadId }));
  const commit = useWrite(commitUpload, {
    isErrorShownInline: true,
    onSuccess: ({ duplicate, loadedRowCount, unchangedRowCount }, { target }) => {
      const count = target.mode === 'upsert' ? loadedRowCount - unchangedRowCount : loadedRowCount;
      showToast(duplicate ? t('duplicate') : t('done', { count }));
    },
  });

  function startCommit(input: Omit<CallableInput<'commitUpload'>, 'uploadId'>) {
    commit.mutate(
      { ...input, uploadId },
      {
        onSuccess: ({ datasetId }) => onImported(datasetId),
        onError: ({ reason }) => {
          if (reason === 'loadOverlaps') onOutdated();
          // Deleting the upload makes the commit miss either the upload or one of its parts.
          if (isCancelRequestedRef.current && ['uploadNotFound', 'uploadIncomplete'].includes(reason))
            onCancelled();
        },
      },
    );
  }

  function cancelCommit() {
    isCancelRequestedRef.current = true;
    cancel.mutate();
  }

  return {
    startCommit,
    cancelCommit,
    isPending: commit.isPending,
    isCancelling: cancel.isPending || cancel.isSuccess,
    // The renewed review asks about an overlap in the user's words.
    error: commit.error?.reason === 'loadOverlaps' ? null : commit.error,
  };
}
