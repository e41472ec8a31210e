import { describe, expect, test } from 'vitest';

import { setUpOrders } from './support';

const fields = ['gross', 'net'].map((name) => ({ name, type: 'number' }));

test('a field keeps its column after it takes the name of a deleted field', async () => {
  const { call, saveField, postCsv, readRows } = await setUpOrders([], { fields });
  await call('deleteField', { name: 'gross' });
  await saveField('net', { newName: 'gross' });
  await postCsv(['gross,net', '12,10']);
  expect(await readRows()).toEqual([[10]]);
});

test.each([
  ['the unchanged export', ['gross,net', '12,10']],
  ['a download of the dataset', ['net,gross', '12,10']],
])('after two fields swap names, %s fills the same fields', async (_label, lines) => {
  const { saveField, postCsv, readRows } = await setUpOrders([], { fields });
  await saveField('gross', { newName: 'other' });
  await saveField('net', { newName: 'gross' });
  await saveField('other', { newName: 'net' });
  await postCsv(lines);
  expect(await readRows()).toEqual([[12, 10]]);
});

describe('a field that was added later and has values', () => {
  async function setUpAddedField() {
    const fixture = await setUpOrders([[12, 10]], { fields });
    await fixture.saveField('rep');
    await fixture.postCsv(['gross,net,rep', '24,20,Ana']);
    return fixture;
  }

  test('may be absent from a file', async () => {
    const { postCsv } = await setUpAddedField();
    expect(await postCsv(['gross,net', '6,5'])).toMatchObject({ rowCount: 3 });
  });

  test('is asked about if its column seems renamed', async () => {
    const { postCsv } = await setUpAddedField();
    const { error } = await postCsv(['gross,net,sales rep', '6,5,Bo']);
    expect(error.parameters).toMatchObject({ option: 'missingFields', column: 'rep' });
  });
});

test('the first file of an empty dataset is asked about letter case', async () => {
  const { postCsv } = await setUpOrders([], { fields: [{ name: 'region', type: 'text' }] });
  expect((await postCsv(['region', 'North', 'north'])).error.parameters.option).toBe('letterCase');
});

test('an undone load’s answer does not apply to the next file', async () => {
  const { postCsv, undoLatestLoad } = await setUpOrders([], { fields: [{ name: 'day', type: 'date' }] });
  await postCsv(['day', '03/04/2026'], '&dateOrder=mdy');
  await undoLatestLoad();
  expect((await postCsv(['day', '03/04/2026'])).error.parameters.option).toBe('dateOrder');
});
