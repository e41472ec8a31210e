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
/** About 200 dots per inch across a page. */
const MAX_PRINTED_EDGE_PIXELS = 1440;
const COMPRESSION_QUALITY = 0.8;

type PickResult = { status: 'picked'; base64: string } | { status: 'canceled' | 'denied' };

/** The picker and the encoder each leave a file in the cache directory, which would outlive the session. */
function deleteTemporaryFile(uri: string): void {
  if (Platform.OS !== 'web') new File(uri).delete();
}

/** Encoding the pixels anew drops all metadata, such as the location. Unlike JPEG, WebP keeps transparency. */
async function encodePhoto(
  { uri, width, height }: Pick<ImagePickerAsset, 'uri' | 'width' | 'height'>,
  format = SaveFormat.WEBP,
  maxEdgePixels = MAX_EDGE_PIXELS,
): Promise<string | undefined> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > maxEdgePixels) {
    context.resize(width > height ? { width: maxEdgePixels } : { height: maxEdgePixels });
  }
  const image = await context.renderAsync();
  const encoded = await image.saveAsync({
    format,
    compress: COMPRESSION_QUALITY,
    base64: true,
  });
  context.release();
  image.release();
  deleteTemporaryFile(encoded.uri);
  return encoded.base64;
}

/** A stored picture in a format that a PDF can hold. Both are in base64. */
export async function convertToPng(storedBase64: string): Promise<string> {
  const uri = `data:image/webp;base64,${storedBase64}`;
  const context = ImageManipulator.manipulate(uri);
  const image = await context.renderAsync();
  const { width, height } = image;
  context.release();
  image.release();
  const base64 = await encodePhoto({ uri, width, height }, SaveFormat.PNG, MAX_PRINTED_EDGE_PIXELS);
  if (!base64) throw new DomainError('imageUnreadable');
  return base64;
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
