import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';

import { MAX_FILE_BYTES, MEBIBYTE } from '@core/common/limits';
import { DomainError } from '@core/errors/domain-error';

import type { QuestionLog } from '../questions';
import { openDelimitedText, removeFormulaEscapes } from './delimited-source';
import { createContentSizeError, type SourceList } from './row-source';
import { decodeText } from './text-encoding';

type FileContent = { jsonRows: unknown } | SourceList;

/** JSON, XLS and markup are parsed whole, which takes many times the memory of the file. */
const MAX_PARSED_BYTES = 60 * MEBIBYTE;
const BYTE_ORDER_MARK = 'efbbbf';
const GZIP_SIGNATURE = '1f8b';
const ZIP_SIGNATURE = '504b0304';
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';
const MARKUP_START = /^\s*<(\?xml|!doctype html|html|head|meta|body|table)\b/i;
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

function checkParsedSize(byteCount: number): void {
  if (byteCount > MAX_PARSED_BYTES) throw createContentSizeError(MAX_PARSED_BYTES);
}

/** Accepts `[…]` and `{"rows": […]}`. */
function parseJson(text: string): unknown {
  checkParsedSize(text.length);
  try {
    const json: unknown = JSON.parse(text);
    return typeof json === 'object' && json !== null && 'rows' in json ? json.rows : json;
  } catch {
    throw new DomainError('fileMalformed', { format: 'JSON' });
  }
}

/**
 * The content decides the format: phones label a CSV as an Excel file, and gzip does not name what it holds.
 * Returns undefined while the question about the encoding is open.
 */
export async function openFile(
  file: Buffer,
  contentType: string,
  log: QuestionLog,
): Promise<FileContent | undefined> {
  const bytes = hasSignature(file, GZIP_SIGNATURE) ? await decompressGzip(file) : file;
  if (hasSignature(bytes, ZIP_SIGNATURE)) return (await import('./workbook-source')).openXlsx(bytes);
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) {
    checkParsedSize(bytes.length);
    return (await import('./workbook-source')).openXls(bytes);
  }
  const text = decodeText(bytes, log);
  if (text === undefined) return undefined;
  if (contentType.includes('json') || JSON_ROWS_START.test(text)) return { jsonRows: parseJson(text) };
  if (MARKUP_START.test(text)) {
    checkParsedSize(text.length);
    return (await import('./workbook-source')).openMarkup(text);
  }
  const source = openDelimitedText(text);
  // The app's own CSV export starts with the mark. In other files, an apostrophe stays as it was typed.
  return { sources: [hasSignature(bytes, BYTE_ORDER_MARK) ? removeFormulaEscapes(source) : source] };
}
