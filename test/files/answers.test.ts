import { describeRefusal } from '@core/alerts/describe-refusal';
import { describe, expect, test } from 'vitest';

import { listOptionsAsked, previewFile, readFile, readRows } from './support/reading';

describe('the encoding', () => {
  // In windows-1252, byte 0x80 is the euro sign.
  const content = Buffer.from('ort;preis\nZürich;5 \x80\n', 'latin1');
  const types = { ort: 'text', preis: 'number' };

  test('is asked for with a line of the file under each choice', async () => {
    const [{ option, choices, samples }] = (await previewFile(content)).questions;
    expect([option, choices[0], samples[0]]).toEqual(['encoding', 'windows-1252', 'Zürich;5 €']);
  });

  test.each([
    ['windows-1252', content],
    ['utf-16le', Buffer.from('\uFEFFort\tpreis\r\nZürich\t5', 'utf16le')],
  ])('%s is decoded', async (encoding, bytes) => {
    expect(await readRows(bytes, types, { options: { encoding } })).toEqual([['Zürich', 5]]);
  });

  test('is refused under an unknown label', async () => {
    await expect(readFile(content, types, { options: { encoding: 'ebcdic' } })).rejects.toThrow(
      'unknown label',
    );
  });

  test('is refused if the bytes are not valid in it', async () => {
    await expect(readFile(content, types, { options: { encoding: 'utf-8' } })).rejects.toThrow(
      'not valid utf-8',
    );
  });

  test('that a dataset remembers is not applied to a UTF-8 file', async () => {
    const { answers } = await readFile(content, types, { options: { encoding: 'windows-1252' } });
    expect(await readRows('ort;preis\nZürich;5', types, { rememberedAnswers: answers })).toEqual([
      ['Zürich', 5],
    ]);
  });
});

describe('an answer', () => {
  const content = 'item,qty,net\na,tbd,1\nb,2,lost\nc,3,5\nd,9,2';
  const types = { qty: 'number', net: 'number' };

  test('does not cover another column', async () => {
    const [{ option, scope }] = (await previewFile(content)).questions;
    const { questions } = await previewFile(content, {
      options: { answers: [{ option, scope, choice: 'blank' }] },
    });
    expect(questions).toMatchObject([
      { parameters: { column: 'net' }, count: 1, rows: [{ row: 3, text: 'lost' }] },
    ]);
  });

  test('is remembered for the same text in the same column', async () => {
    const { answers } = await readFile(content, types, { options: { invalidValues: 'blank' } });
    expect(await readRows('qty,net\ntbd,7', types, { rememberedAnswers: answers })).toEqual([[null, 7]]);
  });

  test('is not remembered for a text that its question did not list', async () => {
    const { answers } = await readFile(content, types, { options: { invalidValues: 'blank' } });
    await expect(readFile('qty,net\n12 pcs,7', types, { rememberedAnswers: answers })).rejects.toThrow(
      '“12 pcs”',
    );
  });

  test('that is remembered gives way to what the next file shows', async () => {
    const { answers } = await readFile('day\n03/04/2026', { day: 'date' }, { options: { dateOrder: 'dmy' } });
    const rows = await readRows(
      'day\n03/04/2026\n03/25/2026',
      { day: 'date' },
      { rememberedAnswers: answers },
    );
    expect(rows.flat()).toEqual(['2026-03-04', '2026-03-25']);
  });
});

describe('letter case', () => {
  const content = 'zone,kg\nwest,1\nWest,5\nWEST,2\nEast,4';

  test('is asked about for a new dataset', async () => {
    expect(await listOptionsAsked(content)).toEqual(['letterCase']);
  });

  test('is kept by an existing dataset', async () => {
    expect((await readRows(content, { zone: 'text' })).flat()).toEqual(['west', 'West', 'WEST', 'East']);
  });

  test('is merged into the usual spelling', async () => {
    const rows = await readRows(content, { zone: 'text' }, { options: { letterCase: 'merge' } });
    expect(rows.flat()).toEqual(['West', 'West', 'West', 'East']);
  });
});

test('the owner’s notice states a refusal in their language, without the loader’s option', async () => {
  const refusal = await readFile('site,kg\nX,4\nY,tbd', { site: 'text', kg: 'number' }).catch(
    (error) => error,
  );
  expect(describeRefusal(refusal, 'de')).toMatch(/^Zeile 3, [^=]+ in der App [^=]+$/);
});
