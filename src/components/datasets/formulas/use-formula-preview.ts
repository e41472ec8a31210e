import { useDebounce } from 'use-debounce';

import type { QueryKind, QueryRequest } from '@core/api/queries';
import { MAX_FORMULA_LENGTH } from '@core/datasets/formulas';

import { useDatasetQuery } from '@/hooks/use-dataset-query';

import { getMistakeRange } from './formula-editing';

const PREVIEW_DELAY_MS = 350;

/** Checks `formula` on the server once typing pauses, with the request that `createRequest` gives for it. */
export function useFormulaPreview<Kind extends QueryKind>(
  datasetId: string,
  formula: string,
  createRequest: (formula: string) => QueryRequest<Kind>,
) {
  const [checkedFormula] = useDebounce(formula, PREVIEW_DELAY_MS);
  const isEnabled = checkedFormula.trim() !== '' && checkedFormula.length <= MAX_FORMULA_LENGTH;
  const query = useDatasetQuery(createRequest(checkedFormula), { datasetIds: [datasetId], isEnabled });
  const isCurrent = checkedFormula === formula;
  const hasMistake = getMistakeRange(query.error) !== null;
  return {
    /** Null while there is no valid formula to preview. */
    query: isEnabled && !hasMistake ? { ...query, isStale: query.isStale || !isCurrent } : null,
    /** Null unless its range refers to the present text. */
    mistake: hasMistake && isCurrent ? query.error : null,
  };
}
