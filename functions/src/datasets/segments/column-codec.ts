import { promisify } from 'node:util';
import { constants, deflate, inflate } from 'node:zlib';

import {
  type Batch,
  batchType,
  Column as ArrowColumn,
  columnFromArray,
  type DataType,
  float64,
  int32,
  list,
  tableFromColumns,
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

/** Schema, record header and padding. */
const ARROW_HEADER_BYTES = 2048;
/** The size of text in memory overstates that of its stream. Numbers and dates need less than this. */
const MAX_CHUNK_BYTES = 1024 * 1024;

type NumericArray = Codes | Int32Array | Float64Array;

function getItemType(values: NumericArray): DataType {
  if (values instanceof Float64Array) return float64();
  if (values instanceof Int32Array) return int32();
  if (values instanceof Uint8Array) return uint8();
  return values instanceof Uint16Array ? uint16() : uint32();
}

function createBatch(options: Omit<ConstructorParameters<typeof Batch>[0], 'nullCount'>): Batch<unknown> {
  const TypedBatch = batchType(options.type) as typeof Batch;
  return new TypedBatch({ nullCount: 0, validity: new Uint8Array(0), ...options });
}

/** One row that holds `values` as a list. The library's list builder would copy them one by one. */
function toListColumn(values: NumericArray): ArrowColumn<unknown> {
  const items = createBatch({ type: getItemType(values), length: values.length, values });
  const offsets = Int32Array.of(0, values.length);
  return new ArrowColumn([createBatch({ type: list(items.type), length: 1, offsets, children: [items] })]);
}

function toArrowColumns(column: Column): Record<string, ArrowColumn<unknown>> {
  const type = columnFromArray([column.type], utf8());
  switch (column.type) {
    case 'text':
      return {
        type,
        codes: toListColumn(column.codes),
        labels: columnFromArray([column.labels], list(utf8())),
      };
    case 'date':
      return {
        type,
        codes: toListColumn(column.codes),
        days: toListColumn(column.days),
        ...(column.seconds && { seconds: toListColumn(column.seconds) }),
      };
    case 'number':
      return {
        type,
        values: toListColumn(column.values),
        decimalPlaces: columnFromArray([column.decimalPlaces], int32()),
      };
  }
}

/** Format 1: a zlib-compressed Arrow IPC stream of one record, whose fields are the column's properties. */
export function encodeColumn(column: Column): Promise<Buffer> {
  const table = tableFromColumns(toArrowColumns(column));
  // tableToIPC returns null only when it is given a sink.
  return deflateAsync(tableToIPC(table, { format: 'stream' }) as Uint8Array, ZLIB_OPTIONS);
}

/**
 * zlib verifies its checksum, so damaged bytes reject instead of giving wrong values. With about the
 * column's size as `expectedBytes`, it inflates in one pass and copies nothing.
 */
export async function decodeColumn(bytes: Buffer, expectedBytes = ZLIB_OPTIONS.chunkSize): Promise<Column> {
  const chunkSize = Math.min(expectedBytes + ARROW_HEADER_BYTES, MAX_CHUNK_BYTES);
  const column = tableFromIPC(await inflateAsync(bytes, { chunkSize })).at(0) as Column;
  // As a view, the codes would keep the labels' bytes alive beside the decoded labels.
  return column.type === 'text' ? { ...column, codes: column.codes.slice() } : column;
}
