import { useDebounce } from 'use-debounce';

import { MAX_FORMULA_LENGTH } from '@core/datasets/formulas';

import { useDatasetQuery } from '@/hooks/use-dataset-query';

import { getMistakeRange } from './formula-editing';

const PREVIEW_DELAY_MS = 350;

/** Checks `formula` on the server once typing pauses. `name` is that of the saved field being edited. */
export function useFormulaPreview(datasetId: string, name: string | undefined, formula: string) {
  const [checkedFormula] = useDebounce(formula, PREVIEW_DELAY_MS);
  const isEnabled = checkedFormula.trim() !== '' && checkedFormula.length <= MAX_FORMULA_LENGTH;
  const query = useDatasetQuery(
    { kind: 'formula', datasetId, name, formula: checkedFormula },
    { datasetIds: [datasetId], isEnabled },
  );
  const isCurrent = checkedFormula === formula;
  const hasMistake = getMistakeRange(query.error) !== null;
  return {
    /** Null while there is no valid formula to preview. */
    query: isEnabled && !hasMistake ? { ...query, isStale: query.isStale || !isCurrent } : null,
    /** Null unless its range refers to the present text. */
    mistake: hasMistake && isCurrent ? query.error : null,
  };
}
