import { isUtf8 } from 'node:buffer';

import { DomainError } from '@core/errors/domain-error';

import { type QuestionLog, quoteText } from '../questions';

const OFFERED_ENCODINGS = [
  'windows-1252',
  'utf-16le',
  'utf-16be',
  'windows-1250',
  'macintosh',
  'windows-1251',
  'windows-1253',
  'windows-1254',
  'windows-1257',
  'iso-8859-2',
  'gb18030',
  'big5',
  'shift_jis',
  'euc-kr',
  'windows-1255',
  'windows-1256',
  'windows-874',
];
const SAMPLE_BYTES = 8_192;
const SAMPLE_CONTEXT_LENGTH = 20;
const NON_ASCII = /[^\p{ASCII}]/u;

/** Without `stream`, Node 20 decodes windows-1252 as Latin-1, which loses the euro sign. */
function decodeBytes(bytes: Buffer, encoding: string, { fatal = true } = {}): string {
  try {
    return new TextDecoder(encoding, { fatal }).decode(bytes, { stream: encoding !== 'utf-8' });
  } catch (error) {
    if (error instanceof RangeError)
      throw new DomainError('invalidInput', { detail: `encoding: unknown label “${encoding}”` });
    throw new DomainError('fileMalformed', { format: encoding });
  }
}

/** The first line that differs between encodings; undefined if `text` is not valid lines of text. */
function findSampleLine(text: string): string | undefined {
  const lines = text.split(/[\r\n]+/);
  if (lines.length < 2 || text.includes('\uFFFD') || lines.slice(0, 3).join('').includes('\0'))
    return undefined;
  const line = lines.find((candidate) => NON_ASCII.test(candidate)) ?? lines[0] ?? '';
  const start = Math.max(0, line.search(NON_ASCII) - SAMPLE_CONTEXT_LENGTH);
  return quoteText(line.slice(start).replaceAll('\t', ' '));
}

function askForEncoding(bytes: Buffer, log: QuestionLog): string | undefined {
  const firstIndex = bytes.findIndex((byte) => byte === 0 || byte > 0x7f);
  const start = Math.max(0, firstIndex - SAMPLE_BYTES / 2);
  const sampleBytes = bytes.subarray(start, start + SAMPLE_BYTES);
  const offers = OFFERED_ENCODINGS.flatMap((encoding) => {
    const sample = findSampleLine(decodeBytes(sampleBytes, encoding, { fatal: false }));
    return sample === undefined ? [] : [{ encoding, sample }];
  });
  if (offers.length === 0) throw new DomainError('fileMalformed', { format: 'CSV' });
  return log.askQuestion({
    option: 'encoding',
    reason: 'fileNotUtf8',
    choices: [...new Set([...offers.map(({ encoding }) => encoding), log.options.encoding ?? []].flat())],
    samples: offers.map(({ sample }) => sample),
  });
}

/** Returns undefined while the question about the encoding is open. */
export function decodeText(bytes: Buffer, log: QuestionLog): string | undefined {
  // Plain letters in UTF-16 are valid UTF-8 too, with a NUL beside each.
  const isUtf8Text = isUtf8(bytes) && !bytes.subarray(0, 2).includes(0);
  const encoding = isUtf8Text ? (log.options.encoding ?? 'utf-8') : askForEncoding(bytes, log);
  return encoding === undefined ? undefined : decodeBytes(bytes, encoding);
}
