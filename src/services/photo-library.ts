import { DomainError } from '@core/errors/domain-error';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerAsset,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

/** More than one pixel per point at 5× zoom on a phone. */
const MAX_EDGE_PIXELS = 3072;
const COMPRESSION_QUALITY = 0.8;

type PickResult = { status: 'picked'; base64: string } | { status: 'canceled' | 'denied' };

/** The picker and the encoder each leave a file in the cache directory, which would outlive the session. */
function deleteTemporaryFile(uri: string): void {
  if (Platform.OS !== 'web') new File(uri).delete();
}

/** Encoding the pixels anew drops all metadata, such as the location. Unlike JPEG, WebP keeps transparency. */
async function encodePhoto({ uri, width, height }: ImagePickerAsset): Promise<string | undefined> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const encoded = await image.saveAsync({
    format: SaveFormat.WEBP,
    compress: COMPRESSION_QUALITY,
    base64: true,
  });
  context.release();
  image.release();
  deleteTemporaryFile(encoded.uri);
  return encoded.base64;
}

/** The only place in the app that asks for access to the photo library. */
export async function pickPhoto(): Promise<PickResult> {
  const permission = await requestMediaLibraryPermissionsAsync();
  if (!permission.granted) return { status: 'denied' };
  const asset = (await launchImageLibraryAsync({ mediaTypes: ['images'] })).assets?.[0];
  if (!asset) return { status: 'canceled' };
  const base64 = await encodePhoto(asset).catch(() => undefined);
  deleteTemporaryFile(asset.uri);
  if (!base64) throw new DomainError('imageUnreadable');
  return { status: 'picked', base64 };
}
