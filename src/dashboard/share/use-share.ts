import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { DomainError } from '@core/errors/domain-error';

import { showToast } from '@/lib/toast';
import { useErrorMessage } from '@/hooks/use-error-message';
import { type SharedFile, shareFile } from '@/services/shared-files';

/** A mutation that creates a file and shares it. A failure shows a toast. */
export function useShare<Input = void>(createFile: (input: Input) => SharedFile | Promise<SharedFile>) {
  const { t } = useTranslation('analysis');
  const getErrorMessage = useErrorMessage();
  return useMutation({
    mutationFn: async (input: Input) => shareFile(await createFile(input)),
    onError: (error) => {
      showToast(error instanceof DomainError ? getErrorMessage(error) : t('share.failed'), { tone: 'error' });
    },
  });
}
