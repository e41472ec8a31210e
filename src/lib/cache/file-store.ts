import { Directory, File, Paths } from 'expo-file-system';
import { hash } from 'ohash';

export interface FileContent {
  base64: string;
  mimeType: string;
}

/** The files that belong to cache entries, by the entry's storage key. */
export interface FileStore {
  /** Null if the file does not exist. */
  getUri(storageKey: string): string | null;
  write(storageKey: string, base64: string): void;
  remove(storageKey: string): void;
}

function getFile(storageKey: string): File {
  return new File(new Directory(Paths.cache, 'device-cache'), hash(storageKey));
}

export const nativeFileStore: FileStore = {
  getUri(storageKey) {
    const file = getFile(storageKey);
    return file.exists ? file.uri : null;
  },
  write(storageKey, base64) {
    const file = getFile(storageKey);
    file.create({ intermediates: true, overwrite: true });
    file.write(base64, { encoding: 'base64' });
  },
  remove(storageKey) {
    const file = getFile(storageKey);
    if (file.exists) file.delete();
  },
};
