import { getDocumentAsync } from 'expo-document-picker';
// Only this entry can read a byte range as base64, which keeps the encoding off the JavaScript thread.
import { deleteAsync, getInfoAsync, readAsStringAsync } from 'expo-file-system/legacy';

/** Android's document providers report a CSV file under any of the first five. */
const DATA_FILE_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'application/csv',
  'application/vnd.ms-excel',
  'text/plain',
  'text/tab-separated-values',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/vnd.ms-excel.sheet.macroenabled.12',
];

export interface DataFile {
  name: string;
  contentType: string;
  byteCount: number;
  readBase64: (position: number, length: number) => Promise<string>;
  /** Frees the picker's copy of the file. */
  release: () => Promise<void> | void;
}

function readBlobAsBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve((reader.result as string).replace(/^data:[^,]*,/, ''));
    reader.onerror = () => reject(new Error('FileReader could not read the blob', { cause: reader.error }));
    reader.readAsDataURL(blob);
  });
}

/** Opens the system's file picker. Returns null if the user cancels. */
export async function pickDataFile(): Promise<DataFile | null> {
  const { assets } = await getDocumentAsync({
    type: DATA_FILE_TYPES,
    copyToCacheDirectory: true,
    base64: false,
  });
  if (!assets?.[0]) return null;
  const { name, uri, mimeType: contentType = '', file: browserFile } = assets[0];

  if (browserFile) {
    return {
      name,
      contentType,
      byteCount: browserFile.size,
      readBase64: (position, length) => readBlobAsBase64(browserFile.slice(position, position + length)),
      release: () => URL.revokeObjectURL(uri),
    };
  }

  // A document provider may omit or misreport the size, so the copy is measured.
  const info = await getInfoAsync(uri);
  return {
    name,
    contentType,
    byteCount: info.exists ? info.size : 0,
    readBase64: (position, length) => readAsStringAsync(uri, { encoding: 'base64', position, length }),
    release: () => deleteAsync(uri, { idempotent: true }),
  };
}
