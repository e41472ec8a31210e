import { expect, it } from 'vitest';

import { parsePastedList } from '@/components/filters/pasted-list';

it.each([
  ['text', 'A-1\r\nB-2\r\n\r\nA-1\r\n', ['A-1', 'B-2']],
  ['text', 'Smith, Jo\nNew York', ['Smith, Jo', 'New York']],
  ['text', 'A-1\tB-2', ['A-1', 'B-2']],
  ['text', 'A-1, B-2\n', ['A-1', 'B-2']],
  ['text', 'Smith, Jo; Lee, Al', ['Smith, Jo', 'Lee, Al']],
  ['text', `'A-1',\n"B-2"`, ['A-1', 'B-2']],
  ['text', ' New York ', ['New York']],
  ['text', ' \n ', []],
  ['number', '10248 10249,10250;\n10251', ['10248', '10249', '10250', '10251']],
  ['number', '998\r\n1,001\r\n', ['998', '1001']],
])('reads the %s list %j', (type, text, expected) => {
  expect(parsePastedList(text, { name: 'id', type })).toEqual(expected);
});
