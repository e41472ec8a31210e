import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { DomainError } from '@core/errors/domain-error';

import { toDomainError } from '@/lib/errors';
import { showToast } from '@/lib/toast';

import { useErrorMessage } from './use-error-message';

interface WriteOptions<Result, Input> {
  onSuccess?: (result: Result, input: Input) => unknown;
  /** The caller shows `error` itself, so no toast appears. */
  isErrorShownInline?: boolean;
}

/** A mutation around `commitWrite` or `callServer`. A failure shows a toast and changes nothing on screen. */
export function useWrite<Result, Input = void>(
  write: (input: Input) => Promise<Result>,
  { onSuccess, isErrorShownInline = false }: WriteOptions<Result, Input> = {},
): UseMutationResult<Result, DomainError, Input> {
  const getErrorMessage = useErrorMessage();
  return useMutation({
    mutationFn: async (input: Input) => {
      try {
        return await write(input);
      } catch (cause) {
        const error = toDomainError(cause);
        // The request may have reached the server although its answer did not arrive in time.
        throw error.reason === 'timeout' ? new DomainError('writeUnconfirmed') : error;
      }
    },
    onSuccess,
    onError: (error) => {
      if (!isErrorShownInline) showToast(getErrorMessage(error), { tone: 'error' });
    },
  });
}
