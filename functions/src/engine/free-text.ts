// Free text, such as comments, is too large to load only to count it, and too varied to be a category.
import type { FieldProfile } from '@core/dashboards/viewer-fields';
import { sum } from 'd3-array';

import { BLANK_CODE, FIRST_VALUE_CODE } from './dictionary';
import { memoizeByColumn } from './memoize';
import type { TextColumn } from './table';

const MAX_CATEGORY_VALUE_COUNT = 10_000;
const MAX_MEAN_NAME_LENGTH = 60;

/** All that answers say of free text. Both follow exactly from the runs' statistics. */
export type CellCounts = Pick<FieldProfile, 'blankCount' | 'valueCount'>;

interface TextMeasures extends CellCounts {
  distinctCount: number;
  /** The characters of all cells together. */
  textLength: number;
}

export function isFreeText({ distinctCount, textLength, valueCount }: TextMeasures): boolean {
  return distinctCount > MAX_CATEGORY_VALUE_COUNT && textLength > MAX_MEAN_NAME_LENGTH * valueCount;
}

export const measureText = memoizeByColumn(({ codes, labels }: TextColumn): TextMeasures => {
  const blankCount = sum(codes, (code) => Number(code === BLANK_CODE));
  return {
    blankCount,
    valueCount: codes.length - blankCount,
    distinctCount: labels.length - FIRST_VALUE_CODE,
    textLength: sum(codes, (code) => labels[code]!.length),
  };
});
