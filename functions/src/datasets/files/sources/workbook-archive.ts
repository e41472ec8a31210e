import { posix } from 'node:path';

import { MEBIBYTE } from '@core/common/limits';
import { unzipSync } from 'fflate';
import { Parser } from 'saxen';

import { createContentSizeError } from './row-source';

interface WorkbookParts {
  /** By relationship id. A chart sheet is one without cells. */
  sheets: Map<string, Buffer>;
  sharedStrings: Buffer | undefined;
  /** By path: the parts that hold no cells. */
  metadata: Map<string, Buffer>;
}

/** A number takes about 35 bytes of XML, several times its size in delimited text. */
export const MAX_WORKBOOK_XML_BYTES = 320 * MEBIBYTE;
const UNUSED_PART = /^META-INF|pivotCache|calcChain/;
const WORKBOOK_RELATIONSHIPS = /(^|\/)_rels\/workbook[^/]*\.rels$/;

/** Part names ignore letter case, and some writers separate them with backslashes. */
function normalizePath(path: string): string {
  return path.replaceAll('\\', '/').toLowerCase();
}

/** An entry is inflated into a buffer of its declared size, so the declared sizes bound the memory. */
function unpackXmlParts(bytes: Uint8Array): Map<string, Buffer> {
  let unpackedBytes = 0;
  const entries = unzipSync(bytes, {
    filter: ({ name, size, originalSize }) => {
      if (!/\.(xml|rels)$/.test(name) || UNUSED_PART.test(name)) return false;
      unpackedBytes += Math.max(size, originalSize);
      if (unpackedBytes > MAX_WORKBOOK_XML_BYTES) throw createContentSizeError(MAX_WORKBOOK_XML_BYTES);
      return true;
    },
  });
  return new Map(
    Object.entries(entries).map(([path, { buffer, byteOffset, length }]) => [
      normalizePath(path),
      Buffer.from(buffer, byteOffset, length),
    ]),
  );
}

/** Refuses a file that would take too much memory to unpack. */
export function unpackWorkbook(bytes: Uint8Array): WorkbookParts {
  const metadata = unpackXmlParts(bytes);
  const parts: WorkbookParts = { sheets: new Map(), sharedStrings: undefined, metadata };
  const [relationshipsPath, relationships] =
    [...metadata].find(([path]) => WORKBOOK_RELATIONSHIPS.test(path)) ?? [];
  if (!relationships) throw new Error('The workbook has no relationships part');

  new Parser()
    .on('openTag', (_name, getAttributes) => {
      const { Id: id = '', Type: type = '', Target: target = '' } = getAttributes();
      const path = posix.resolve(`/${relationshipsPath}`, '../..', normalizePath(target)).slice(1);
      const content = metadata.get(path);
      if (!content || !/(sheet|sharedStrings)$/.test(type)) return;
      metadata.delete(path);
      if (type.endsWith('sheet')) parts.sheets.set(id, content);
      else parts.sharedStrings = content;
    })
    .parse(relationships.toString());
  return parts;
}
