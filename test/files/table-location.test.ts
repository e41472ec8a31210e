import { describe, expect, test } from 'vitest';

import { listOptionsAsked, previewFile, readFile, readRows } from './support/reading';

async function listFieldNames(content, options) {
  return (await previewFile(content, { options })).fields.map(({ name }) => name);
}

describe('the header', () => {
  test.each([
    ['below details that no blank row ends', 'Owner:,Ana\nStatus:,Final\nsite,kg\nX,4', ['site', 'kg']],
    [
      'of years, below a dated title',
      'Stock,on,2026-05-01\n\nsite,2025,2026\nX,4,5',
      ['site', '2025', '2026'],
    ],
    [
      'of two rows',
      'site,In,,Out,\n,kg,eur,kg,eur\nX,1,2,3,4',
      ['site', 'In kg', 'In eur', 'Out kg', 'Out eur'],
    ],
    [
      'below details without colons',
      'Account,4711\nCurrency,EUR\nBalance,90\n\nsite,kg\nX,4',
      ['site', 'kg'],
    ],
    ['directly below such details', 'Firm,Acme\nPeriod,May\nsite,revenue\nX,4\nY,9', ['site', 'revenue']],
    ['of one cell, above a section heading', 'Acme\n,Total\nIncome,\nFees,4\nRent,9', ['Column 1', 'Total']],
    ['with a name that looks like a comment', '# Report\n# Items,site\n4,X', ['# Items', 'site']],
    [
      'below a title and a line of numbers',
      'Statement\n4711;90\n\nsite;item;kg\nX;P;4\nY;Q;5',
      ['site', 'item', 'kg'],
    ],
    ['with a colon after its first name', 'ID:,site,kg\n17,X,4', ['ID:', 'site', 'kg']],
    ['above a first row that has a word for its number', 'site,kg\nX,pending\nY,4\nZ,5', ['site', 'kg']],
  ])('is found %s', async (_kind, content, expectedNames) => {
    expect(await listFieldNames(content)).toEqual(expectedNames);
  });

  test('is the row that headerRow names', async () => {
    expect(await listFieldNames('made,by\nname,city\nAna,Graz', { headerRow: 2 })).toEqual(['name', 'city']);
  });

  test('takes in the next row with header=two-rows', async () => {
    expect(await listFieldNames('site,weight\n,kg\nX,4', { headerRow: 1, header: 'two-rows' })).toEqual([
      'site',
      'weight kg',
    ]);
  });

  test('is asked about if the first row holds more values than names', async () => {
    expect(await listOptionsAsked('2026-05-01,T1,13.5\n2026-05-02,218,37.5')).toContain('header');
  });

  test('cannot be a blank row', async () => {
    await expect(listFieldNames('a,b\n\n1,2', { headerRow: 2 })).rejects.toThrow('Row 2 is blank');
  });

  test('may be missing, and the columns then go to the fields in order', async () => {
    const settings = { options: { header: 'none' } };
    expect(await readRows('X,4\nY,5', { site: 'text', kg: 'number' }, settings)).toEqual([
      ['X', 4],
      ['Y', 5],
    ]);
  });

  test('is not a row of data whose blank cell matches a numbered field', async () => {
    const types = { 'Column 1': 'text', 'Column 2': 'number', 'Column 3': 'number' };
    await expect(readFile('X,,4\nY,2,5', types)).rejects.toThrow('header=none');
  });
});

describe('stacked tables', () => {
  const content = 'Visits\nweek,visits\n1,70\n2,90\n\nOrders\nweek,orders\n1,5\n2,8';

  test('are offered by their header rows', async () => {
    const [question] = (await previewFile(content)).questions;
    expect(question).toMatchObject({
      option: 'headerRow',
      choices: ['2', '7', 'all'],
      samples: ['Visits: week · visits', 'Orders: week · orders'],
    });
  });

  test.each([
    [
      2,
      [
        [1, 70],
        [2, 90],
      ],
    ],
    [
      7,
      [
        [1, 5],
        [2, 8],
      ],
    ],
  ])('give only their own rows with headerRow=%i', async (headerRow, sampleRows) => {
    expect(await previewFile(content, { options: { headerRow } })).toMatchObject({
      sampleRows,
      questions: [],
    });
  });

  test('with the same columns are joined by headerRow=all', async () => {
    const twinTables = content.replace('orders', 'visits');
    expect(
      (await readRows(twinTables, { visits: 'number' }, { options: { headerRow: 'all' } })).flat(),
    ).toEqual([70, 90, 5, 8]);
  });

  test('are told apart in the next file, where the chosen one starts much further down', async () => {
    const types = { week: 'number', orders: 'number' };
    const { answers } = await readFile(content, types, { options: { headerRow: 7 } });
    const longerContent = content.replace('1,70\n', '1,70\n'.repeat(80));
    expect(await readRows(longerContent, types, { rememberedAnswers: answers })).toEqual([
      [1, 5],
      [2, 8],
    ]);
  });
});

describe.each([
  ['share a column name', 'site,kg\nX,4\nY,5\nsite,eur\nX,70\nY,90'],
  ['rename two number columns', 'site,a,b\nX,4,1\nY,5,7\nitem,d,e\nP,70,3\nQ,90,6'],
  ['name a measure', 'site,kg\nX,4\nY,5\nitem,units\nP,70\nQ,90'],
  ['differ in width', 'site,kg\nX,4\nY,5\nitem,d,e\nP,70,3\nQ,90,6'],
])('tables without a blank row between them that %s', (_kind, content) => {
  test('are offered by their header rows', async () => {
    expect((await previewFile(content)).questions).toMatchObject([
      { option: 'headerRow', choices: ['1', '4', 'all'] },
    ]);
  });

  test.each([
    [1, [4, 5]],
    [4, [70, 90]],
  ])('give only their own rows with headerRow=%i', async (headerRow, expectedValues) => {
    const { sampleRows } = await previewFile(content, { options: { headerRow } });
    expect(sampleRows.map((row) => row[1])).toEqual(expectedValues);
  });
});

test.each([
  ['a word among numbers', 'site,kg\nX,4\nY,lost\nZ,7'],
  ['a heading of a section', 'day,site,kg\n2026-05-01,X,4\n\nJune,draft,\n2026-06-01,Y,7\n2026-06-02,Y,2'],
  ['a word among numbers, where a blank line follows every row', 'site,kg\n\nX,4\n\nY,lost\n\nZ,7'],
])('%s starts no second table', async (_kind, content) => {
  expect(await listOptionsAsked(content)).toEqual(['invalidValues']);
});

test('the lines of a printed list are not rows', async () => {
  const preview = await previewFile(
    '-----------\n|bin|  kg |\n|---|-----|\n|A  | 4,5 |\n|B  | 1,5-|\n-----------',
  );
  expect(preview.sampleRows).toEqual([
    ['A', 4.5],
    ['B', -1.5],
  ]);
});

test('a single column of names is not split at their commas', async () => {
  expect((await previewFile('author\nDoe, Jane\nRoe, Rick')).sampleRows).toEqual([
    ['Doe, Jane'],
    ['Roe, Rick'],
  ]);
});

test('a single column of dates is not split at their commas', async () => {
  const preview = await previewFile('day\nMay 1, 2026\nMay 2, 2026');
  expect(preview.sampleRows).toEqual([['2026-05-01'], ['2026-05-02']]);
});

test('the shorter of two tables side by side gains no blank rows', async () => {
  const settings = { options: { skipColumns: ['item', 'eur'] } };
  const preview = await previewFile('site,kg,,item,eur\nX,4,,P,70\n,,,Q,90', settings);
  expect(preview.sampleRows).toEqual([['X', 4]]);
});

describe('period columns', () => {
  const options = { periodColumns: 'rows', totalsRow: 'skip' };

  test.each(['Jan 2027,Feb 2027', '202701,202702', '01.2027,02.2027', 'janv. 2027,févr. 2027'])(
    'named %s raise a question',
    async (names) => {
      expect(await listOptionsAsked(`team,${names}\nOps,5,6`)).toEqual(['periodColumns']);
    },
  );

  test('become rows, without the totals row and column', async () => {
    const preview = await previewFile('Plan 2027\nteam,Jan,Feb,Total\nOps,5,6,11\nLab,,2,2\nTotal,5,8,13', {
      options,
    });
    expect(preview.sampleRows).toEqual([
      ['Ops', '2027-01-01', 5],
      ['Ops', '2027-02-01', 6],
      ['Lab', '2027-02-01', 2],
    ]);
  });

  test('run into the next year after December', async () => {
    const preview = await previewFile('team,Dec,Jan\nOps,5,6', { options: { ...options, periodYear: 2020 } });
    expect(preview.sampleRows.map((row) => row[1])).toEqual(['2020-12-01', '2021-01-01']);
  });

  test('take the year of each row from a column', async () => {
    const preview = await previewFile('Year,Jan,Feb\n2024,5,\n2025,,6', { options });
    expect(preview.sampleRows.map((row) => row[1])).toEqual(['2024-01-01', '2025-02-01']);
  });

  test('give a field for each measure', async () => {
    const content = 'team,Plan 2025,Plan 2026,Actual 2025,Actual 2026\nOps,1,2,3,4';
    expect(await listFieldNames(content, options)).toEqual(['team', 'Year', 'Plan', 'Actual']);
  });

  test('fill the date and the number field of an existing dataset', async () => {
    const types = { budget: 'number', team: 'text', period: 'date' };
    expect(await readRows('team,2027-01,2027-02\nOps,5,6', types, { options })).toEqual([
      [5, 'Ops', '2027-01-01'],
      [6, 'Ops', '2027-02-01'],
    ]);
  });
});

describe('an unwanted column', () => {
  const content = `ticket,log\nT-1,${'x'.repeat(1500)}`;

  test('can be left out', async () => {
    expect(await previewFile(content, { options: { skipColumns: ['log'] } })).toMatchObject({
      sampleRows: [['T-1']],
      skippedColumns: ['log'],
      questions: [],
    });
  });

  test('can be shortened', async () => {
    const [[text]] = await readRows(content, { log: 'text' }, { options: { longCells: 'shorten' } });
    expect(text).toBe(`${'x'.repeat(999)}…`);
  });

  test('is dropped if it is empty and the file has too many', async () => {
    const customNames = Array.from({ length: 120 }, (_value, index) => `custom${index}`);
    expect(await listFieldNames(`ticket,hours,${customNames.join()}\nT-1,3`)).toEqual(['ticket', 'hours']);
  });
});

test('a row with too many cells can be left out', async () => {
  const settings = { options: { wideRows: 'skip' } };
  expect(await readRows('site,kg\nX, Ltd,4\nY,5', { site: 'text', kg: 'number' }, settings)).toEqual([
    ['Y', 5],
  ]);
});

test('the preview has the last rows and the date range', async () => {
  const lines = Array.from({ length: 20 }, (_value, index) => `2026-05-${index + 10},site ${index}`);
  const { lastRows, dateRanges } = await previewFile(['day,site', ...lines].join('\n'));
  expect(lastRows.map((row) => row[1])).toEqual(['site 17', 'site 18', 'site 19']);
  expect(dateRanges).toEqual([{ field: 'day', from: '2026-05-10', to: '2026-05-29' }]);
});

test('the fields for month columns are named in the user’s language', async () => {
  const settings = { language: 'de', options: { periodColumns: 'rows' } };
  expect(await previewFile('Team;Jan 2026;Feb 2026\nNord;4;7', settings)).toMatchObject({
    fields: [{ name: 'Team' }, { name: 'Monat' }, { name: 'Wert' }],
    sums: [{ sum: 11 }],
  });
});
