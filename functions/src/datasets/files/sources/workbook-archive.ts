import { MEBIBYTE } from '@core/common/limits';
import { DomainError } from '@core/errors/domain-error';
import { type Unzipped, unzipSync } from 'fflate';

import { createContentSizeError, MAX_CELLS_PER_FILE } from './row-source';

/** A number takes about 35 bytes of XML, several times its size in delimited text. */
export const MAX_WORKBOOK_XML_BYTES = 320 * MEBIBYTE;

/** An entry is inflated into a buffer of its declared size, so the declared sizes bound the memory. */
function unpackXmlParts(bytes: Uint8Array): Unzipped {
  let unpackedBytes = 0;
  return unzipSync(bytes, {
    filter: ({ name, size, originalSize }) => {
      if (!/\.(xml|rels)$/.test(name) || name.startsWith('META-INF')) return false;
      unpackedBytes += Math.max(size, originalSize);
      if (unpackedBytes > MAX_WORKBOOK_XML_BYTES) throw createContentSizeError(MAX_WORKBOOK_XML_BYTES);
      return true;
    },
  });
}

function getColumnNumber(letters: string): number {
  return Array.from(letters).reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}

/** A row is an array as long as its last column, so far-off values can cost gigabytes. */
function countSpannedCells(xml: string): number {
  let lastRowNumber = 0;
  for (const [, rowNumber] of xml.matchAll(/[<:]row\s(?:[^<>]{0,300}\s)?r=["'](\d+)/g)) {
    lastRowNumber = Math.max(lastRowNumber, Number(rowNumber));
  }
  // Columns up to Z are not looked for: they stay within the limit on every row of a sheet.
  const filledColumns = new Set<string>();
  for (const [, letters = ''] of xml.matchAll(/\sr=["']([A-Z]{2,})\d+["'][^<>/]{0,300}>/g)) {
    filledColumns.add(letters);
  }
  return (
    lastRowNumber * [...filledColumns].reduce((last, letters) => Math.max(last, getColumnNumber(letters)), 1)
  );
}

/** The XML parts of an XLSX file by path. Refuses a file that would take too much memory to parse. */
export function unpackWorkbook(bytes: Uint8Array): { parts: Map<string, Buffer>; hasFormulas: boolean } {
  const parts = new Map<string, Buffer>();
  let cellCount = 0;
  let hasFormulas = false;
  for (const [path, content] of Object.entries(unpackXmlParts(bytes))) {
    const buffer = Buffer.from(content.buffer, content.byteOffset, content.length);
    parts.set(path, buffer);
    if (path.endsWith('sharedStrings.xml')) continue;
    const xml = buffer.toString('latin1');
    hasFormulas ||= /[<:]f[\s/>]/.test(xml);
    cellCount += countSpannedCells(xml);
    if (cellCount > MAX_CELLS_PER_FILE)
      throw new DomainError('fileTooManyCells', { limit: MAX_CELLS_PER_FILE });
  }
  return { parts, hasFormulas };
}
