import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { DomainError } from '@core/errors/domain-error';

import { showToast } from '@/lib/toast';

import { useErrorMessage } from './use-error-message';

/** A mutation that creates a file and shares it. A failure shows a toast. */
export function useShare<Input = void>(share: (input: Input) => Promise<void>) {
  const { t } = useTranslation('sharing');
  const getErrorMessage = useErrorMessage();
  return useMutation({
    mutationFn: share,
    onError: (error) => {
      showToast(error instanceof DomainError ? getErrorMessage(error) : t('failed'), { tone: 'error' });
    },
  });
}
