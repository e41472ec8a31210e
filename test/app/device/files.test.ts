import { UPLOAD_PART_BYTES } from '@core/api/uploads';
import { DomainError } from '@core/errors/domain-error';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { getInfoAsync } from 'expo-file-system/legacy';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { getDocFromServer } from 'firebase/firestore';

import * as firebase from '@/lib/firebase';
import { pickDataFile } from '@/services/data-files';
import { FileUpload } from '@/services/file-upload';
import { readImage, uploadImagePart } from '@/services/images';
import { pickPhoto } from '@/services/photo-library';

import { installFakeBackend } from '../support/fake-backend';

jest.useFakeTimers();
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system/legacy', () => ({ getInfoAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: {}, SaveFormat: { WEBP: 'webp' } }));
jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: async () => ({ granted: true }),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('firebase/firestore', () => ({ doc: jest.fn(), getDocFromServer: jest.fn() }));

const CANCELLED_RESULT = { canceled: true, assets: null };

async function settleWithTimers(promise) {
  const [[outcome]] = await Promise.all([Promise.allSettled([promise]), jest.runAllTimersAsync()]);
  return outcome;
}

describe('the file picker', () => {
  test('returns null when it is cancelled', async () => {
    getDocumentAsync.mockResolvedValue(CANCELLED_RESULT);

    expect(await pickDataFile()).toBeNull();
  });

  test('measures a file whose provider reports no size or type', async () => {
    getDocumentAsync.mockResolvedValue({ assets: [{ name: 'orders.csv', uri: 'file:///cache/orders.csv' }] });
    getInfoAsync.mockResolvedValue({ exists: true, size: 120 });

    expect(await pickDataFile()).toMatchObject({ name: 'orders.csv', contentType: '', byteCount: 120 });
  });
});

describe('the photo picker', () => {
  function preparePhoto(size = { width: 800, height: 600 }) {
    const files = ['picked.heic', 'encoded.webp'].map((name) => new File(Paths.cache, name));
    for (const file of files) file.create({ overwrite: true });
    const [pickedFile, encodedFile] = files;
    const image = { saveAsync: async () => ({ uri: encodedFile.uri, base64: 'AAAA' }), release: jest.fn() };
    const context = { resize: jest.fn(), renderAsync: jest.fn(async () => image), release: jest.fn() };
    ImageManipulator.manipulate = () => context;
    launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: pickedFile.uri, ...size }] });
    return { files, context };
  }

  test('reports a cancellation', async () => {
    launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT);

    expect(await pickPhoto()).toEqual({ status: 'canceled' });
  });

  test('returns the encoded photo and leaves no file behind', async () => {
    const { files } = preparePhoto();

    expect(await pickPhoto()).toEqual({ status: 'picked', base64: 'AAAA' });
    expect(files.map((file) => file.exists)).toEqual([false, false]);
  });

  test('limits the longer edge of a large photo', async () => {
    const { context } = preparePhoto({ width: 6048, height: 8064 });

    await pickPhoto();

    expect(context.resize).toHaveBeenCalledWith({ height: 3072 });
  });

  test('refuses a photo that cannot be decoded', async () => {
    preparePhoto().context.renderAsync.mockRejectedValue(new Error('Could not decode the image'));

    await expect(pickPhoto()).rejects.toMatchObject({ reason: 'imageUnreadable' });
  });
});

describe('an upload of five parts', () => {
  function startUpload(uploadPart) {
    installFakeBackend({
      callables: {
        startUpload: () => ({ uploadId: 'upload-1', partCount: 5 }),
        uploadPart,
        cancelUpload: jest.fn(),
      },
    });
    const file = { byteCount: 5 * UPLOAD_PART_BYTES, readBase64: async () => 'AAAA', release: jest.fn() };
    const upload = new FileUpload('workspace-1', file);
    return { upload, outcome: settleWithTimers(upload.sendParts(jest.fn())) };
  }

  test('finishes although every part fails once', async () => {
    let attemptCount = 0;
    const { outcome } = startUpload(() => {
      if (++attemptCount % 2 === 1) throw new DomainError('offline');
    });

    expect((await outcome).value).toBe('upload-1');
  });

  test.each([
    ['offline', 4],
    ['uploadNotFound', 1],
  ])('fails with %s after %d attempts', async (reason, expectedCount) => {
    const uploadPart = jest.fn().mockRejectedValue(new DomainError(reason));

    expect((await startUpload(uploadPart).outcome).reason).toMatchObject({ reason });
    expect(uploadPart).toHaveBeenCalledTimes(expectedCount);
  });

  test('is not retried once it is discarded', async () => {
    const uploadPart = jest.fn(async () => {
      await upload.discardCopies();
      throw new DomainError('offline');
    });
    const { upload, outcome } = startUpload(uploadPart);

    await outcome;

    expect(uploadPart).toHaveBeenCalledTimes(1);
  });
});

test('a part of an image is sent again after a lost connection', async () => {
  const saveImagePart = jest.fn().mockRejectedValueOnce(new DomainError('offline'));
  installFakeBackend({ callables: { saveImagePart } });

  const outcome = await settleWithTimers(uploadImagePart('sales', { base64: 'AAAA' }));

  expect(outcome.status).toBe('fulfilled');
});

describe('the download of an image of eight parts', () => {
  function downloadImage(secondsPerPart) {
    jest.spyOn(firebase, 'getFirebase').mockReturnValue({});
    getDocFromServer.mockImplementation(
      () => new Promise((resolve) => setTimeout(resolve, secondsPerPart * 1000, { get: () => 'A' })),
    );
    return settleWithTimers(readImage('dashboards/sales/images/photo?parts=8'));
  }

  test('finishes on a slow connection', async () => {
    expect((await downloadImage(40)).value).toBe('AAAAAAAA');
  });

  test('times out when one part takes over a minute', async () => {
    expect((await downloadImage(61)).reason).toMatchObject({ reason: 'timeout' });
  });
});
