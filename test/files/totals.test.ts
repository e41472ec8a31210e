import { sum } from 'd3-array';
import { randomInt, randomLcg } from 'd3-random';
import { describe, expect, test } from 'vitest';

import { previewFile, readFile, readRows } from './support/reading';

async function listCandidateRows(lines) {
  const { questions } = await previewFile(lines.join('\n'));
  return questions.find(({ option }) => option === 'totalsRow')?.rows.map(({ row }) => row) ?? [];
}

describe('a totals row is found', () => {
  test.each([
    ['last, under a word of another language', 'ville,net|Lyon,40|Nice,25|Somme,65', [4]],
    ['last, under a name that no list has', 'desk,calls|A,41|B,17|C,29|Whole floor,87', [5]],
    ['below two round numbers, under an unknown word', 'site,net|Shop,100|Web,50|Company,150', [4]],
    ['above two round numbers, under an unknown word', 'site,net|Company,900|Shop,700|Web,200', [2]],
    ['alone, if the first row equals the rest', 'site,net|A,30|B,10|C,15|D,5|Total,60', [6]],
    ['alone, if the row above equals the rest', 'site,net|A,10|B,15|C,5|D,30|Total,60', [6]],
    [
      'as round subtotals under unknown words',
      'rep,net|Ana,100|Bo,200|Inland,300|Cy,400|Di,150|Export,550',
      [4, 7],
    ],
    [
      'as a mean under an unknown word',
      'site,net|Oulu,1200|Pori,2750|Salo,3310|Kemi,940|Keskiarvo,2050',
      [6],
    ],
    ['below two numbers that it continues', 'site,net|Shop,10|Web,20|Company,30', [4]],
    ['below two small counts', 'team,calls|Red,3|Blue,4|Everyone,7', [4]],
    ['rounded, where one row is most of it', 'site,net|A,1001|B,2002|C,9003.4|Group,12006', [5]],
    ['after a mean under an unknown word', 'rep,net|A,100|B,250|C,400|Schnitt,250|Total,750', [5, 6]],
    ['under an unknown word that recurs', 'site,kg|X,10|X,20|X kopā,30|Y,5|Y kopā,5|Pavisam,35', [4, 6, 7]],
    ['with a date of its own', 'day,item,net|2026-03-01,a,10|2026-03-02,b,20|2026-03-09,Total,30', [4]],
    [
      'with a date of its own, under an unknown word',
      'day,item,net|2026-03-01,a,10.2|2026-03-02,b,20.55|2026-03-05,c,48|2026-03-09,Closing,78.75',
      [5],
    ],
    [
      'at the end of the month of two round numbers',
      'day,item,net|2026-03-01,Tea,100|2026-03-02,Jam,50|2026-03-31,Closing,150',
      [4],
    ],
    ['after a customer who looks like a subtotal', 'name,net|A,10|B,15|Total,25|C,7|Total,57', [4, 6]],
    [
      'by a word in place of its date',
      'day,net|2026-01-03,50|2026-01-09,-8|2026-01-12,7|Payments Total,-3',
      [5],
    ],
    [
      'as a balance without id and date',
      'id,day,text,net|a,2026-01-03,x,5|b,2026-01-09,y,8|c,2026-01-12,x,1|,,Balance,913',
      [5],
    ],
    ['last, without a label', 'desk,calls|A,4|B,3|,7', [4]],
    ['first', 'page,views|All pages,900|Home,650|Pricing,250', [2]],
    ['twice in a row', 'ad,state,spend|A,On,1.25|B,Off,3|Total: Search,--,4.25|Total: All,--,4.25', [4, 5]],
    ['with rounded rows', 'team,share|A,33.3|B,33.3|C,33.3|Total,100', [5]],
    ['with a mean, under unknown words', 'a,b|w,1200|x,2700|y,3300|Kaikki,7200|Keskiarvo,2400', [5, 6]],
    [
      'dated at the end of its month',
      'day,item,net|2026-01-03,a,5|2026-01-09,b,8|2026-01-31,Total,13|2026-02-03,a,4|2026-02-28,Total,4',
      [4, 6],
    ],
    ['as a balance below a statement', 'day,text,net|2026-01-03,a,5|2026-01-09,b,8||,Balance,913', [5]],
    [
      'as a repeat of the total above',
      'line,eur|Sales,700|Goods,300|Gross profit,400|Net income,400',
      [4, 5],
    ],
    ['as a mean', 'rep,deals|Ana,3|Bo,4|Cy,9|Average,5.33', [5]],
    ['with a count after it', 'rep,deals|Ana,3|Bo,4|Cy,9|Sum,16|Count,3', [5, 6]],
    ['labelled in a later column', 'site,item,kg|X,a,4|X,b,9|X,Subtotal,13|Y,a,2|Y,Subtotal,2', [4, 6]],
    ['as unlabelled subtotals', 'site,item,kg|X,a,4|X,b,9|X,,13|Y,a,2|Y,b,6|Y,,8', [4, 7]],
    ['after a group that has no subtotal', 'site,kg|W,5|X,4|X,9|X Total,13|Grand Total,18', [5, 6]],
    [
      'in nested groups',
      'name,kg|a,1|b,4|X Total,5|c,2|d,7|Y Total,9|East Total,14|e,3|f,8|Z Total,11|West Total,11|Grand Total,25',
      [4, 7, 8, 11, 12, 13],
    ],
    [
      'above its group, as a pivot table has it',
      'name,kg|East,13|a,4|b,9|West,8|a,2|b,6|Grand Total,21',
      [2, 5, 8],
    ],
    [
      'above its group, without any word',
      'name,net|East,135.5|a,42.25|b,93.25|West,87.1|a,21|b,66.1',
      [2, 5],
    ],
    [
      'as a difference of totals',
      'line,eur|Goods,700|Repairs,120|Total revenue,820|Wages,300|Rent,90|Total costs,390|Net profit,430',
      [4, 7, 8],
    ],
    [
      'when it covers more rows than the export has',
      'sku,day,net|a,2026-05-01,4|b,2026-05-02,9|Total,,250',
      [4],
    ],
  ])('%s', async (_kind, text, expectedRows) => {
    expect(await listCandidateRows(text.split('|'))).toEqual(expectedRows);
  });
});

describe('no question is raised by', () => {
  test.each([
    ['three round numbers', 'desk,calls|A,10|B,20|C,30'],
    ['three multiples of one number', 'site,net|North,100|South,200|East,300'],
    ['three numbered labels', 'site,net|Store 1,100|Store 2,50|Store 3,150'],
    ['three small counts', 'site,calls|North,2|South,3|East,5'],
    ['a cycle of 1, 2 and 3', `desk,calls${'|A,1|B,2|C,3'.repeat(50)}`],
    ['a doubling series', 'desk,calls|A,1|B,2|C,4|D,8|E,16|F,32|G,64|H,128'],
    ['three months', 'month,net|January,10|February,20|March,30'],
    ['numbered rows', 'id,name,manager|1,Ana,|2,Ben,1|3,Cyd,2|4,Dan,2|5,Eve,2|6,Fay,1|7,Gus,6|8,Hal,6'],
    ['account numbers that add up', 'name,account number,net|Ana,11111,5|Ben,11111,9|Total Fund,22222,2'],
    [
      'a sale of all the shares that were bought',
      'day,shares,price|2026-01-05,2.699,110|2026-02-05,2.594,116|2026-03-05,2.601,115|2026-04-07,7.894,102',
    ],
    [
      'names with a total’s word among equal rows',
      `name,count${`${'|Acme,1'.repeat(9)}|All Saints,1`.repeat(3)}|Zeta,1`,
    ],
    [
      'further lines of orders',
      'order,day,item,net|A,2026-01-03,x,5|,,y,8|B,2026-01-09,x,1|C,2026-01-12,x,2|,,z,40',
    ],
    [
      'middling ratings in many columns',
      ['name,a,b,c,d,e,f,g,h', ...[1, 5, 2, 4, 3].map((rating) => `Ana${`,${rating}`.repeat(8)}`)].join('|'),
    ],
    ['equal rows', 'desk,calls|A,5|B,5|C,5|D,5'],
    ['a customer named Total', 'customer,net|Aral,14|Esso,3|Total,40'],
    [
      'a payment that settles two invoices',
      'day,kind,net|2026-05-01,bill,120.45|2026-05-02,bill,80.1|2026-05-09,paid,200.55',
    ],
  ])('%s', async (_kind, text) => {
    expect(await listCandidateRows(text.split('|'))).toEqual([]);
  });

  test('long files of small numbers, with blank labels and a customer named Total', async () => {
    const pickInteger = (min, max) => randomInt.source(random)(min, max)();
    const random = randomLcg(0.21);
    const names = ['Aral', 'BP', 'Cepsa', 'Eni', 'Esso', 'Galp', 'OMV', 'Shell', 'Total', ''];
    for (let fileIndex = 0; fileIndex < 30; fileIndex++) {
      const lines = Array.from({ length: 400 }, () => `${names[pickInteger(0, 10)]},${pickInteger(1, 6)}`);
      expect(await listCandidateRows(['customer,units', ...lines])).toEqual([]);
    }
  });
});

const TYPES = { customer: 'text', note: 'text', net: 'number' };

test('skipping subtotals keeps a customer whose row looks like them', async () => {
  const content =
    'customer,note,net\nAcme,x,4\nTotal Wine,,30\nBolt,x,9\nEast Total,,43\nCog,x,2\nDyn,x,6\nWest Total,,8';
  const rows = await readRows(content, TYPES, { options: { totalsRow: 'skip' } });
  expect(sum(rows, (row) => row[2])).toBe(51);
});

test('keepRows exempts a listed row from the answer', async () => {
  const options = { totalsRow: 'skip', keepRows: [4] };
  expect(await readRows('customer,note,net\nA,x,4\nB,x,9\nTotal,x,13', TYPES, { options })).toHaveLength(3);
});

test('a label counts in a column that the dataset lacks', async () => {
  await expect(readFile('name,net\na,10\nb,20\nTotal,30', { net: 'number' })).rejects.toThrow(
    'totalsRow=skip',
  );
});

test('the refusal gives the count and the rows', async () => {
  const content = 'customer,note,net\nA,x,4\nB,x,9\nTotal,,13\nAverage,,6.5';
  await expect(readFile(content, TYPES)).rejects.toThrow('This concerns 2 rows: 4, 5.');
});

describe('the preview sets each sum beside', () => {
  test.each([
    ['a grand total', 'A,x,4\nB,x,9\nTotal,,13', { value: 13, isMatching: true }],
    [
      'the sum of subtotals',
      'A,x,1\nB,x,3\nEast Total,,4\nC,x,2\nD,x,7\nWest Total,,9',
      { value: 13, isMatching: true },
    ],
    ['a total that differs', 'A,x,4\nB,x,9\nTotal,,20', { value: 20, isMatching: false }],
    ['nothing, if the file gives only a mean', 'A,x,4\nB,x,9\nAverage,,6.5', null],
  ])('%s', async (_kind, lines, fileTotal) => {
    expect((await previewFile(`customer,note,net\n${lines}`)).sums).toEqual([
      { field: 'net', sum: 13, fileTotal },
    ]);
  });
});
