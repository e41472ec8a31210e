import { sort } from 'd3-array';

import { type Dataset, listFormulaFields } from '@core/datasets/datasets';
import type { FieldType } from '@core/datasets/fields';

import { FormulaField } from './formula-field';
import { FormulaPreview } from './formula-preview';
import { useFormulaMessages } from './use-formula-messages';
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
  const datasetId = dataset.id;
  const { query, mistake } = useFormulaPreview<'formula'>(datasetId, value, (formula) => ({
    kind: 'formula',
    datasetId,
    name: fieldName,
    formula,
  }));
  const messages = useFormulaMessages(value, mistake, isSubmitted);

  return (
    <>
      <FormulaField
        value={value}
        onChange={onChange}
        fields={listChipFields(dataset, fieldName)}
        {...messages}
      />
      <FormulaPreview query={query} />
    </>
  );
}
