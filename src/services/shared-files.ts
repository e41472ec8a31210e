import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const FILE_TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  png: { mimeType: 'image/png', UTI: 'public.png' },
};
/** At four bytes a character, a name stays within the 255 bytes that file systems allow. */
const MAX_NAME_LENGTH = 60;
const FALLBACK_NAME = 'Tallgrass';

export interface SharedFile {
  title: string;
  extension: keyof typeof FILE_TYPES;
  bytes: Uint8Array<ArrayBuffer>;
}

/** Keeps only letters and digits, so that a title cannot name another directory. */
function createFileName({ title, extension }: SharedFile): string {
  const words = title.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [FALLBACK_NAME];
  return `${Array.from(words.join('-')).slice(0, MAX_NAME_LENGTH).join('')}.${extension}`;
}

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

function downloadFile(sharedFile: SharedFile): void {
  const link = document.createElement('a');
  link.download = createFileName(sharedFile);
  link.href = URL.createObjectURL(
    new Blob([sharedFile.bytes], { type: FILE_TYPES[sharedFile.extension].mimeType }),
  );
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Call it whenever a session ends. */
export function removeSharedFiles(): void {
  if (Platform.OS === 'web') return;
  const directory = getSharedDirectory();
  if (directory.exists) directory.delete();
}

/**
 * Opens the system's share sheet; a browser downloads the file. The receiving app may read the file after
 * the sheet has closed, so it is kept until the next share or the end of the session.
 */
export async function shareFile(sharedFile: SharedFile): Promise<void> {
  if (Platform.OS === 'web') return downloadFile(sharedFile);
  removeSharedFiles();
  const file = new File(getSharedDirectory(), createFileName(sharedFile));
  file.create({ intermediates: true });
  file.write(sharedFile.bytes);
  await shareAsync(file.uri, { ...FILE_TYPES[sharedFile.extension], dialogTitle: sharedFile.title });
}
