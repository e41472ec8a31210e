import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';

import { DomainError } from '@core/errors/domain-error';
import { MAX_FILE_BYTES, MEBIBYTE } from '@core/common/limits';

import { openDelimitedText } from './delimited-source';
import { createContentSizeError, type RowSource } from './row-source';

export type FileContent = { kind: 'json'; rows: unknown } | { kind: 'table'; sources: RowSource[] };

/** Parsed JSON takes many times the memory of its text. */
const MAX_JSON_BYTES = 60 * MEBIBYTE;
const GZIP_SIGNATURE = '1f8b';
const ZIP_SIGNATURE = '504b0304';
const JSON_ROWS_START = /^\s*(\[\s*[{\]]|\{\s*")/;

function hasSignature(bytes: Buffer, hexSignature: string): boolean {
  return bytes.toString('hex', 0, hexSignature.length / 2) === hexSignature;
}

async function decompressGzip(bytes: Buffer): Promise<Buffer> {
  try {
    return await promisify(gunzip)(bytes, { maxOutputLength: MAX_FILE_BYTES });
  } catch (error) {
    if (error instanceof RangeError) throw createContentSizeError(MAX_FILE_BYTES);
    throw new DomainError('fileMalformed', { format: 'gzip' });
  }
}

function decodeText(bytes: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new DomainError('fileNotUtf8');
  }
}

/** Accepts `[…]` and `{"rows": […]}`. */
function parseJson(text: string): unknown {
  if (text.length > MAX_JSON_BYTES) throw createContentSizeError(MAX_JSON_BYTES);
  try {
    const json: unknown = JSON.parse(text);
    return typeof json === 'object' && json !== null && 'rows' in json ? json.rows : json;
  } catch {
    throw new DomainError('fileMalformed', { format: 'JSON' });
  }
}

/** The content decides the format: phones label a CSV as an Excel file, and gzip does not name what it holds. */
export async function openFile(file: Buffer, contentType = ''): Promise<FileContent> {
  const bytes = hasSignature(file, GZIP_SIGNATURE) ? await decompressGzip(file) : file;
  if (hasSignature(bytes, ZIP_SIGNATURE)) {
    const { openWorkbook } = await import('./workbook-source');
    return { kind: 'table', sources: await openWorkbook(bytes) };
  }
  const text = decodeText(bytes);
  if (contentType.includes('json') || JSON_ROWS_START.test(text))
    return { kind: 'json', rows: parseJson(text) };
  return { kind: 'table', sources: [openDelimitedText(text)] };
}
