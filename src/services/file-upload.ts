import { randomUUID } from 'expo-crypto';

import { callServer } from '@/lib/call-server';
import { sendWithRetries } from '@/lib/send-with-retries';
import { UPLOAD_PART_BYTES } from '@core/api/uploads';
import { DomainError } from '@core/errors/domain-error';

import { bindCallable } from './bind-callable';
import type { DataFile } from './data-files';
import { LOAD_TIMEOUT_MS } from './datasets';

const PART_TIMEOUT_MS = 120_000;

export const inspectUpload = bindCallable('inspectUpload', { timeoutMs: LOAD_TIMEOUT_MS });
export const commitUpload = bindCallable('commitUpload', { timeoutMs: LOAD_TIMEOUT_MS });
export const cancelUpload = bindCallable('cancelUpload');
export const readPastedCells = bindCallable('readPastedCells');

/** Sends a file to the server in parts, once. It can then be inspected and committed by its `uploadId`. */
export class FileUpload {
  /** Identifies the upload on the device before the server has assigned its id. */
  readonly key = randomUUID();
  readonly file: DataFile;
  private readonly workspaceId: string;
  private session: { uploadId: string; partCount: number } | undefined;
  private sentPartCount = 0;
  private isDiscarded = false;

  constructor(workspaceId: string, file: DataFile) {
    this.workspaceId = workspaceId;
    this.file = file;
  }

  /** Resolves to the `uploadId`. After a failure, another call continues with the first unsent part. */
  async sendParts(onProgress: (fraction: number) => void): Promise<string> {
    const { name, contentType, byteCount } = this.file;
    this.session ??= await callServer('startUpload', {
      workspaceId: this.workspaceId,
      fileName: name,
      contentType,
      byteCount,
    });
    const { uploadId, partCount } = this.session;

    while (this.sentPartCount < partCount) {
      const partIndex = this.sentPartCount;
      const position = partIndex * UPLOAD_PART_BYTES;
      const base64 = await this.file.readBase64(position, Math.min(UPLOAD_PART_BYTES, byteCount - position));
      await sendWithRetries(() => {
        if (this.isDiscarded) throw new DomainError('uploadNotFound');
        return callServer('uploadPart', { uploadId, partIndex, base64 }, { timeoutMs: PART_TIMEOUT_MS });
      });
      this.sentPartCount = partIndex + 1;
      onProgress(this.sentPartCount / partCount);
    }
    return uploadId;
  }

  /** Stops sending and deletes both copies of the file. A commit that is still running then fails. */
  async discardCopies(): Promise<void> {
    this.isDiscarded = true;
    // A failure needs no handling: the server expires uploads and the system clears its cache directory.
    await Promise.allSettled([
      this.file.release(),
      this.session && cancelUpload({ uploadId: this.session.uploadId }),
    ]);
  }
}
