// A whole domain is read from the dictionary, so a label that no row has would reveal a hidden row.
import { lookUpColumn } from '@server/datasets/lookups/lookup-columns';
import { takeLeadingRows, takeRows } from '@server/datasets/segments/column-values';
import { buildTextColumn } from '@server/engine/build-column';
import { decodeValue } from '@server/engine/dictionary';
import { getDomain } from '@server/engine/facets/domain';
import { compileFormula } from '@server/engine/formulas/compile-formula';
import { getFormulaColumn } from '@server/engine/formulas/formula-columns';
import { applyValueGroups } from '@server/engine/formulas/value-groups';
import { expect, it } from 'vitest';

import { createTable } from '../support/run-widget';

const ALL_REGIONS = buildTextColumn(['North', 'Secret']);
const VISIBLE = createTable({ region: 'text' }, [['North']]);
const VALUE_GROUPS = {
  groups: [
    { name: 'Unused', values: ['Secret'] },
    { name: 'North', values: ['North'] },
  ],
  otherName: 'Rest',
};

const compileText = (text) => compileFormula(text, VISIBLE.fields);

it.each([
  ['a narrowed column', takeRows(ALL_REGIONS, Int32Array.of(0))],
  ['a column after an undo', takeLeadingRows(ALL_REGIONS, 1)],
  ['a lookup', lookUpColumn(VISIBLE.columns.get('region'), ALL_REGIONS, ALL_REGIONS)],
  ['a formula', getFormulaColumn(VISIBLE, compileText('if([region] = "West", "Unused", [region])'))],
  ['value groups', getFormulaColumn(VISIBLE, applyValueGroups(compileText('[region]'), VALUE_GROUPS))],
])('lists only the values that occur in the rows of %s', (_name, column) => {
  const codes = getDomain({ column, domainRows: null }).listCodes();
  expect(Array.from(codes, (code) => decodeValue(column, code))).toEqual(['North']);
});
