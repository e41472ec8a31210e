import { getRowCells } from '@core/datasets/datasets';
import { getDatasetRef } from '@server/datasets/stored-dataset';
import { filterIn } from '@test/engine/support/run-widget';
import { range } from 'd3-array';
import { describe, expect, test } from 'vitest';

import {
  expectRefusal,
  interceptSegmentWrite,
  readDataset,
  readPreviewRows,
  readRowDocuments,
  runJobs,
} from '../datasets/support';
import { getGroups, setUpOrders } from './support';

/** A dataset whose one field, `value`, holds `texts`. */
function setUpTexts(texts, key = []) {
  return setUpOrders(
    texts.map((text) => [text]),
    { fields: [{ name: 'value', type: 'text' }], key },
  );
}

describe('adding a field', () => {
  test('leaves it blank in the stored rows', async () => {
    const { saveField, call, queryGroups } = await setUpOrders();
    await saveField('discount', { type: 'number' });
    await call('appendRows', { rows: [{ discount: 2 }] });
    expect(await queryGroups([], 'count()', 'count([discount])')).toEqual([[4, 1]]);
  });

  test('does not stop a loader whose file lacks it', async () => {
    const { saveField, postCsv } = await setUpOrders();
    await saveField('rep');
    expect(await postCsv(['region,amount,day', 'East,3,2026-07-01'])).toMatchObject({ rowCount: 4 });
  });

  test('does not make a repeated batch count twice', async () => {
    const { saveField, postCsv } = await setUpOrders();
    const postBatch = () => postCsv(['region,amount,day', 'East,3,2026-07-01'], '&batchId=july');
    await postBatch();
    await saveField('rep');
    expect(await postBatch()).toMatchObject({ rowCount: 4, duplicate: true });
  });

  test('is refused at 100 fields', async () => {
    const fields = range(100).map((index) => ({ name: `field ${index}`, type: 'text' }));
    const { saveField } = await setUpOrders([], { fields });
    await expectRefusal(saveField('extra'), 'fieldLimit');
  });
});

describe('changing a type', () => {
  test.each([
    ['number', ['1,234.50', '$7', '(2)', null], [1234.5, 7, -2, null]],
    ['number', ['1.234,50', '1.250'], [1234.5, 1250]],
    ['date', ['13/06/2026', '01/02/2026', '2026-03-04'], ['2026-06-13', '2026-02-01', '2026-03-04']],
  ])('to %s reads %j as a file would be read', async (type, texts, expectedValues) => {
    const { saveField, readRows } = await setUpTexts(texts);
    await saveField('value', { type });
    expect((await readRows()).flat()).toEqual(expectedValues);
  });

  test('keeps a time of day through text, and drops it for a date', async () => {
    const { saveField, readRows } = await setUpTexts(['2026-06-01T18:30:00']);
    for (const type of ['datetime', 'text', 'datetime']) await saveField('value', { type });
    expect(await readRows()).toEqual([['2026-06-01 18:30:00']]);
    await saveField('value', { type: 'date' });
    expect(await readRows()).toEqual([['2026-06-01']]);
  });

  test('previews the values that would not convert, and those that would become equal', async () => {
    const { call } = await setUpTexts(['7', 'tbc', '007', 'n/a', 'tbc', null]);
    expect(await call('previewFieldType', { name: 'value', type: 'number' })).toMatchObject({
      valueCount: 5,
      invalidRowCount: 3,
      invalidValues: [
        { value: 'tbc', rowCount: 2 },
        { value: 'n/a', rowCount: 1 },
      ],
      mergedValues: ['7', '007'],
    });
  });

  test('blanks values that do not convert only when told to', async () => {
    const { saveField, readRows } = await setUpTexts(['7', 'tbc']);
    await expectRefusal(saveField('value', { type: 'number' }), 'fieldValuesInvalid');
    await saveField('value', { type: 'number', invalidValues: 'blank' });
    expect(await readRows()).toEqual([[7], [null]]);
  });

  test('needs a notation for dates that can be read in two ways', async () => {
    const { saveField, readRows } = await setUpTexts(['03/04/2026']);
    await expectRefusal(saveField('value', { type: 'date' }), 'fieldValuesAmbiguous');
    await saveField('value', { type: 'date', notation: { dateOrder: 'mdy' } });
    expect(await readRows()).toEqual([['2026-03-04']]);
  });

  test('is refused if the key would repeat', async () => {
    const { saveField } = await setUpTexts(['7', '007'], ['value']);
    await expectRefusal(saveField('value', { type: 'number' }), 'keyRepeated');
  });

  test('stops an undo after which the key would repeat', async () => {
    const { saveField, load, undoLatestLoad } = await setUpTexts(['7', '007'], ['value']);
    await load([['8']], { mode: 'replace' });
    await saveField('value', { type: 'number' });
    await expectRefusal(undoLatestLoad(), 'undoBreaksKey');
  });

  test('is refused if a formula would break', async () => {
    const { saveField, call } = await setUpOrders();
    await call('saveCalculatedField', { name: 'gross', formula: '[amount] * 2' });
    await expectRefusal(saveField('amount', { type: 'text' }), 'calculatedFieldInUse');
  });

  test('fails a load that was read with the old type', async () => {
    const { saveField, load } = await setUpTexts(['7']);
    interceptSegmentWrite(() => saveField('value', { type: 'number' }));
    await expectRefusal(load([['tbc']]), 'datasetChanged');
  });

  test('reaches the preview, and is no update of the data', async () => {
    const { saveField, datasetId } = await setUpTexts(['7']);
    await runJobs(datasetId);
    const { updatedAt } = await readDataset(datasetId);
    await saveField('value', { type: 'number' });
    await runJobs(datasetId);
    expect(await readPreviewRows(datasetId)).toEqual([[7]]);
    expect(await readDataset(datasetId)).toMatchObject({ updatedAt });
  });
});

describe('deleting a field', () => {
  test('removes its values from the runs and the row documents', async () => {
    const { call, datasetId } = await setUpOrders();
    await runJobs(datasetId);
    await call('deleteField', { name: 'amount' });
    await runJobs(datasetId);
    const [run] = (await readDataset(datasetId)).manifest.runs;
    const runDocument = await getDatasetRef(datasetId).collection('runs').doc(run.id).get();
    expect(Object.keys(runDocument.get('columns'))).toEqual(['0', '2', 'batch']);
    expect((await readRowDocuments(datasetId))[0].values).not.toHaveProperty('amount');
  });

  test.each([
    ['fieldInKey', 'setDatasetKey', { fields: ['amount'] }],
    ['calculatedFieldInUse', 'saveCalculatedField', { name: 'gross', formula: '[amount] * 2' }],
    ['metricInUse', 'saveMetric', { name: 'Total', formula: 'sum([amount])' }],
  ])('is refused with %s after %s', async (reason, callable, input) => {
    const { call } = await setUpOrders();
    await call(callable, input);
    await expectRefusal(call('deleteField', { name: 'amount' }), reason);
  });

  test('is refused for the last stored field', async () => {
    const { call } = await setUpTexts(['7']);
    await expectRefusal(call('deleteField', { name: 'value' }), 'lastStoredField');
  });
});

describe('a hidden field', () => {
  test('is not offered for filtering', async () => {
    const { saveField, call, datasetId } = await setUpOrders();
    await saveField('region', { isHidden: true });
    const { fields } = await call('aggregate', { kind: 'facets', source: { datasetId } });
    expect(fields.map(({ name }) => name)).toEqual(['day', 'amount']);
  });

  test('keeps working in widgets and filters', async () => {
    const { saveField, publishWidget } = await setUpOrders();
    const queryWidget = await publishWidget();
    await saveField('region', { isHidden: true });
    expect(getGroups(await queryWidget([filterIn('region', 'South')]))).toEqual({ South: 7 });
  });
});

test('a format reaches a viewer’s widget, until it is removed', async () => {
  const { saveField, publishWidget } = await setUpOrders();
  const queryWidget = await publishWidget({ type: 'table' });
  const readFormat = async () => (await queryWidget()).table.columns[1].format;
  await saveField('amount', { format: { style: 'currency', currency: 'EUR' } });
  expect(await readFormat()).toEqual({ style: 'currency', currency: 'EUR' });
  await saveField('amount', { format: null });
  expect(await readFormat()).toBeUndefined();
});

test('a widget follows each change of the order of values', async () => {
  const { saveField, publishWidget } = await setUpOrders();
  const queryWidget = await publishWidget();
  for (const valueOrder of [
    ['South', 'North'],
    ['North', 'South'],
  ]) {
    await saveField('region', { valueOrder });
    expect(Object.keys(getGroups(await queryWidget()))).toEqual(valueOrder);
  }
});

test('a row document that still holds text gives no date', () => {
  expect(getRowCells({ values: { due: 'on request' } }, [{ id: 'due', type: 'date' }])).toEqual([null]);
});
