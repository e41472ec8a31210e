import { formatErrorMessage } from '@core/errors/domain-error';
import { useCallback } from 'react';

import { useLanguage } from '@/i18n/language-store';
import { toDomainError } from '@/lib/errors';

/** Returns a function that words any error in the user's language. */
export function useErrorMessage(): (error: unknown) => string {
  const language = useLanguage();
  return useCallback(
    (error) => {
      const { reason, parameters } = toDomainError(error);
      return formatErrorMessage(reason, parameters, language);
    },
    [language],
  );
}
