import { promisify } from 'node:util';
import { constants, deflate, inflate } from 'node:zlib';

import {
  type DataType,
  float64,
  int32,
  list,
  tableFromArrays,
  tableFromIPC,
  tableToIPC,
  uint8,
  uint16,
  uint32,
  utf8,
} from '@uwdata/flechette';

import type { Codes, Column } from '../../engine/table';

const deflateAsync = promisify(deflate);
const inflateAsync = promisify(inflate);

/** On number columns the default level takes eight times as long and saves 5% of the bytes. */
const ZLIB_OPTIONS = { level: constants.Z_BEST_SPEED, chunkSize: 128 * 1024 };

function getCodesType(codes: Codes): DataType {
  if (codes instanceof Uint8Array) return list(uint8());
  return list(codes instanceof Uint16Array ? uint16() : uint32());
}

function getArrowTypes(column: Column): Record<string, DataType> {
  switch (column.type) {
    case 'text':
      return { type: utf8(), codes: getCodesType(column.codes), labels: list(utf8()) };
    case 'date':
      return {
        type: utf8(),
        codes: getCodesType(column.codes),
        days: list(int32()),
        ...(column.seconds && { seconds: list(int32()) }),
      };
    case 'number':
      return { type: utf8(), values: list(float64()), decimalPlaces: int32() };
  }
}

/** Format 1: a zlib-compressed Arrow IPC stream of one record, whose fields are the column's properties. */
export function encodeColumn(column: Column): Promise<Buffer> {
  const record = Object.fromEntries(Object.entries(column).map(([name, value]) => [name, [value]]));
  const table = tableFromArrays(record, { types: getArrowTypes(column) });
  // tableToIPC returns null only when it is given a sink.
  return deflateAsync(tableToIPC(table, { format: 'stream' }) as Uint8Array, ZLIB_OPTIONS);
}

/** zlib verifies its checksum, so damaged bytes reject instead of giving wrong values. */
export async function decodeColumn(bytes: Buffer): Promise<Column> {
  const column = tableFromIPC(await inflateAsync(bytes, ZLIB_OPTIONS)).at(0) as Column;
  // As a view, the codes would keep the labels' bytes alive beside the decoded labels.
  return column.type === 'text' ? { ...column, codes: column.codes.slice() } : column;
}
