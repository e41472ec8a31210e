import { useTranslation } from 'react-i18next';

import type { DomainError } from '@core/errors/domain-error';

import { useErrorMessage } from '@/hooks/use-error-message';

import { getMistakeRange } from './formula-editing';

/** The hint and the error of a formula input. Until the user tries to save, an unfinished formula is no error. */
export function useFormulaMessages(formula: string, mistake: DomainError | null, isSubmitted: boolean) {
  const { t } = useTranslation('analysis');
  const getErrorMessage = useErrorMessage();
  const isUnfinished = mistake?.reason === 'formulaIncomplete' && !isSubmitted;

  function describeMistake() {
    if (isSubmitted && formula.trim() === '') return { message: t('formulas.required'), range: null };
    if (!mistake || isUnfinished) return undefined;
    return { message: getErrorMessage(mistake), range: getMistakeRange(mistake) };
  }

  return { hint: t(isUnfinished ? 'formulas.unfinished' : 'formulas.hint'), mistake: describeMistake() };
}
