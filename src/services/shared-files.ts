import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const FILE_TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  xlsx: {
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    UTI: 'org.openxmlformats.spreadsheetml.sheet',
  },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  png: { mimeType: 'image/png', UTI: 'public.png' },
};
/** The limit of the phones' file systems. */
const MAX_NAME_BYTES = 255;
/** Even at four bytes a character, a title leaves room for a date range. */
const MAX_TITLE_LENGTH = 50;
const FALLBACK_NAME = 'Tallgrass';

interface FileDescription {
  title: string;
  /** Formatted dates. They end the file's name whole, or are omitted if it would exceed `MAX_NAME_BYTES`. */
  period?: string | null;
  extension: keyof typeof FILE_TYPES;
}

export interface SharedFile extends FileDescription {
  bytes: Uint8Array<ArrayBuffer>;
}

/** A file that is written in parts. */
interface PendingFile {
  append: (bytes: Uint8Array<ArrayBuffer>) => void;
  /** Opens the system's share sheet; a browser downloads the file. */
  share: () => void | Promise<void>;
}

/** Keeps only letters and digits, so that `text` cannot name another directory. */
function createSlug(text: string): string {
  return text.match(/[\p{L}\p{M}\p{N}]+/gu)?.join('-') ?? '';
}

/** Truncates between words, unless the first word is too long by itself. */
function truncateSlug(slug: string): string {
  const characters = Array.from(slug);
  if (characters.length <= MAX_TITLE_LENGTH) return slug;
  return characters
    .slice(0, MAX_TITLE_LENGTH)
    .join('')
    .replace(/-[^-]*$/, '');
}

function createFileName({ title, period, extension }: FileDescription): string {
  const name = truncateSlug(createSlug(title)) || FALLBACK_NAME;
  const fullName = `${createSlug(`${name} ${period ?? ''}`)}.${extension}`;
  return new TextEncoder().encode(fullName).length <= MAX_NAME_BYTES ? fullName : `${name}.${extension}`;
}

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

function createDownload(description: FileDescription): PendingFile {
  const parts: Blob[] = [];
  return {
    append: (bytes) => void parts.push(new Blob([bytes])),
    share: () => {
      const link = document.createElement('a');
      link.download = createFileName(description);
      link.href = URL.createObjectURL(new Blob(parts, { type: FILE_TYPES[description.extension].mimeType }));
      link.click();
      URL.revokeObjectURL(link.href);
    },
  };
}

/** Call it whenever a session ends. */
export function removeSharedFiles(): void {
  if (Platform.OS === 'web') return;
  const directory = getSharedDirectory();
  if (directory.exists) directory.delete();
}

/**
 * Replaces the last shared file with an empty one. The receiving app may read a file after the share sheet has
 * closed, so it is kept until the next one is created or the session ends.
 */
export function createSharedFile(description: FileDescription): PendingFile {
  if (Platform.OS === 'web') return createDownload(description);
  removeSharedFiles();
  const file = new File(getSharedDirectory(), createFileName(description));
  file.create({ intermediates: true });
  return {
    append: (bytes) => file.write(bytes, { append: true }),
    share: () =>
      shareAsync(file.uri, { ...FILE_TYPES[description.extension], dialogTitle: description.title }),
  };
}

export async function shareFile({ bytes, ...description }: SharedFile): Promise<void> {
  const file = createSharedFile(description);
  file.append(bytes);
  await file.share();
}
