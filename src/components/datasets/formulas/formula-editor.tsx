import { sort } from 'd3-array';
import { useTranslation } from 'react-i18next';

import { type Dataset, listFormulaFields } from '@core/datasets/datasets';
import type { FieldType } from '@core/datasets/fields';

import { useErrorMessage } from '@/hooks/use-error-message';

import { getMistakeRange } from './formula-editing';
import { FormulaField } from './formula-field';
import { FormulaPreview } from './formula-preview';
import { useFormulaPreview } from './use-formula-preview';

const CHIP_ORDER: readonly FieldType[] = ['number', 'date', 'datetime', 'text'];

/** The visible fields that the formula may use, numbers first. */
function listChipFields(dataset: Dataset, fieldName: string | undefined) {
  const fields = listFormulaFields(dataset, fieldName).filter(({ isHidden }) => !isHidden);
  return sort(fields, ({ type }) => CHIP_ORDER.indexOf(type));
}

interface FormulaEditorProps {
  dataset: Dataset;
  /** The saved field being edited. */
  fieldName: string | undefined;
  value: string;
  onChange: (formula: string) => void;
  /** Until the user tries to save, an unfinished formula is a hint and not an error. */
  isSubmitted: boolean;
}

export function FormulaEditor({ dataset, fieldName, value, onChange, isSubmitted }: FormulaEditorProps) {
  const { t } = useTranslation('analysis');
  const getErrorMessage = useErrorMessage();
  const { query, mistake } = useFormulaPreview(dataset.id, fieldName, value);
  const isUnfinished = mistake?.reason === 'formulaIncomplete' && !isSubmitted;

  function describeMistake() {
    if (isSubmitted && value.trim() === '') return { message: t('formulas.required'), range: null };
    if (!mistake || isUnfinished) return undefined;
    return { message: getErrorMessage(mistake), range: getMistakeRange(mistake) };
  }

  return (
    <>
      <FormulaField
        value={value}
        onChange={onChange}
        fields={listChipFields(dataset, fieldName)}
        hint={t(isUnfinished ? 'formulas.unfinished' : 'formulas.hint')}
        mistake={describeMistake()}
      />
      <FormulaPreview query={query} />
    </>
  );
}
