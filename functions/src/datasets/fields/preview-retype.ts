import type { Notation, RetypePreview } from '@core/api/fields';
import type { CellValue, FieldType } from '@core/datasets/fields';
import { READ_OPTION_CHOICES } from '@core/datasets/file-reading';
import { cross, min, range, sum } from 'd3-array';

import { decodeValue, FIRST_VALUE_CODE, readCell } from '../../engine/dictionary';
import type { Column } from '../../engine/table';
import { countRowsByValue, listFrequentValues } from '../../engine/value-counts';
import { runInTimeSlice } from '../../platform/time-slices';
import type { ConversionSettings } from '../stored-dataset';
import { convertDistinctValues } from './convert-column';

const SAMPLE_COUNT = 3;
const LISTED_VALUE_COUNT = 20;
/** How stored numbers and dates are written as text. */
const STORED_NOTATION: Notation = { decimalMark: 'point', dateOrder: 'dmy' };

/** The values of a column under one notation, by code. */
interface Reading {
  notation: Notation;
  values: CellValue[];
}

/** Every complete notation for `type` that agrees with `chosen`. */
function listNotations(column: Column, type: FieldType, chosen: Notation): Notation[] {
  if (type === 'text' || column.type !== 'text') return [STORED_NOTATION];
  if (type !== 'number') {
    return (chosen.dateOrder ? [chosen.dateOrder] : READ_OPTION_CHOICES.dateOrder).map((dateOrder) => ({
      dateOrder,
    }));
  }
  return cross(
    chosen.decimalMark ? [chosen.decimalMark] : READ_OPTION_CHOICES.decimalMark,
    chosen.creditSign ? [chosen.creditSign] : READ_OPTION_CHOICES.creditSign,
    (decimalMark, creditSign) => ({ decimalMark, creditSign }),
  );
}

function findMergedCodes(codes: readonly number[], { values }: Reading): [number, number] | undefined {
  const codesByValue = new Map<CellValue | undefined, number>();
  for (const code of codes) {
    const earlierCode = codesByValue.get(values[code]);
    if (earlierCode !== undefined) return [earlierCode, code];
    codesByValue.set(values[code], code);
  }
  return undefined;
}

/** Reads `column` as `type` in `notation`, or else in every notation that converts the most rows. */
export async function previewRetype(
  column: Column,
  type: FieldType,
  zones: Omit<ConversionSettings, 'notation'>,
  notation: Notation = {},
): Promise<RetypePreview> {
  const rowCounts = countRowsByValue(column);
  const codes = range(FIRST_VALUE_CODE, rowCounts.length).filter((code) => rowCounts[code]! > 0);
  const countRows = (someCodes: readonly number[]) => sum(someCodes, (code) => rowCounts[code]);
  const listInvalidCodes = ({ values }: Reading) => codes.filter((code) => values[code] === null);

  function readValues(candidate: Notation) {
    const converted = convertDistinctValues(column, type, { ...zones, notation: candidate });
    const reading = {
      notation: candidate,
      values: Array.from(rowCounts, (_count, code) => readCell(converted, code)),
    };
    return { ...reading, invalidRowCount: countRows(listInvalidCodes(reading)) };
  }
  const candidates = await Promise.all(
    listNotations(column, type, notation).map((candidate) => runInTimeSlice(() => readValues(candidate))),
  );
  const invalidRowCount = min(candidates, (candidate) => candidate.invalidRowCount) ?? 0;
  const findDifference = (left: Reading, right: Reading) =>
    codes.find((code) => left.values[code] !== right.values[code]);
  const readings = candidates
    .filter((candidate) => candidate.invalidRowCount === invalidRowCount)
    .filter((reading, index, all) =>
      all.slice(0, index).every((earlier) => findDifference(earlier, reading)),
    );

  const first = readings[0]!;
  const validCodes = codes.filter((code) => first.values[code] !== null);
  const differingCodes = readings.flatMap((reading) => findDifference(first, reading) ?? []);
  const sampleCodes = [...new Set([...differingCodes, ...validCodes.slice(0, SAMPLE_COUNT)])].slice(
    0,
    SAMPLE_COUNT,
  );
  const mergedCodes = findMergedCodes(validCodes, first);
  return {
    readings: readings.map((reading) => ({
      notation: reading.notation,
      samples: sampleCodes.map((code) => ({
        before: decodeValue(column, code),
        after: reading.values[code] ?? null,
      })),
    })),
    valueCount: countRows(codes),
    invalidRowCount,
    invalidValues: listFrequentValues(column, rowCounts, listInvalidCodes(first), LISTED_VALUE_COUNT),
    mergedValues: mergedCodes
      ? [decodeValue(column, mergedCodes[0]), decodeValue(column, mergedCodes[1])]
      : null,
  };
}
