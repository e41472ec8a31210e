// A value's conversion depends on nothing but that value, so runs that are converted one by one agree.
import type { FieldType } from '@core/datasets/fields';
import { READ_OPTION_CHOICES } from '@core/datasets/file-reading';
import { range } from 'd3-array';

import { buildColumn } from '../../engine/build-column';
import { decodeLabel, groupByValue } from '../../engine/dictionary';
import type { Column } from '../../engine/table';
import { getExactColumn } from '../../engine/time-columns';
import { createDateParser } from '../files/cells/date-text';
import { parseNumberText } from '../files/cells/number-text';
import type { ParsedCell } from '../files/cells/readings';
import { findHeaderZone } from '../files/cells/zone-text';
import { takeRows } from '../segments/column-values';
import type { ConversionSettings } from '../stored-dataset';

function pickReading({ readings }: ParsedCell, convention: number): number {
  return readings[readings.length === 1 ? 0 : convention] ?? NaN;
}

/** Reads a text as a file's cell of `type` is read. NaN if it does not fit. */
function createValueParser(
  type: Exclude<FieldType, 'text'>,
  { notation, timeZone, headerText = '' }: ConversionSettings,
): (text: string) => number {
  const { decimalMark = 'point', creditSign, dateOrder = 'dmy' } = notation;
  switch (type) {
    case 'number': {
      const negativeEntry = creditSign === 'negative' ? 'credit' : 'debit';
      return (text) => {
        const cell = parseNumberText(text);
        const value = pickReading(cell, READ_OPTION_CHOICES.decimalMark.indexOf(decimalMark));
        // Starting from zero turns -0 into 0.
        return cell.entry === negativeEntry ? 0 - value : 0 + value;
      };
    }
    case 'date':
    case 'datetime': {
      const parseDate = createDateParser(timeZone, {
        headerZone: findHeaderZone(headerText),
        keepsTime: type === 'datetime',
      });
      return (text) => pickReading(parseDate(text), READ_OPTION_CHOICES.dateOrder.indexOf(dateOrder));
    }
  }
}

/** One row for each group of `groupByValue(column)`: its value as `type`, or the blank if it does not fit. */
export function convertDistinctValues(column: Column, type: FieldType, settings: ConversionSettings): Column {
  const texts = range(groupByValue(column).groupCount).map((code) => decodeLabel(column, code) ?? '');
  if (type === 'text') return buildColumn({ type, values: texts });
  const parseValue = createValueParser(type, settings);
  return buildColumn({ type, values: texts.map((text) => (text === '' ? NaN : parseValue(text))) });
}

export function convertColumn(column: Column, type: FieldType, settings: ConversionSettings): Column {
  const source = getExactColumn(column);
  return takeRows(convertDistinctValues(source, type, settings), Int32Array.from(groupByValue(source).codes));
}
