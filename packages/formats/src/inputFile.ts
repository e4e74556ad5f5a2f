import { UserFacingError } from '@cycling/core/errors';
import { MAX_FILE_BYTES } from '@cycling/core/limits';

/** A file with random access, so that an archive is read entry by entry. */
export interface InputFile {
  readonly name: string;
  readonly sizeBytes: number;
  /** Returns fewer than `byteCount` bytes only at the end of the file. */
  readBytes(offset: number, byteCount: number): Promise<Uint8Array>;
  /** Present where the picker made a temporary copy of the file. */
  deleteCopy?(): void;
}

export function createMemoryFile(name: string, bytes: Uint8Array): InputFile {
  return {
    name,
    sizeBytes: bytes.length,
    readBytes: async (offset, byteCount) => bytes.subarray(offset, offset + byteCount),
  };
}

export function createBlobFile(name: string, blob: Blob): InputFile {
  return {
    name,
    sizeBytes: blob.size,
    readBytes: async (offset, byteCount) =>
      new Uint8Array(await blob.slice(offset, offset + byteCount).arrayBuffer()),
  };
}

export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes === 0) throw new UserFacingError('sizeBytes is 0', 'The file is empty.');
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new UserFacingError(
      `sizeBytes must be at most ${MAX_FILE_BYTES}, received ${sizeBytes}`,
      `The file is larger than the limit of ${MAX_FILE_BYTES / 1e6} MB.`,
    );
  }
}

export async function readWholeFile(file: InputFile): Promise<Uint8Array> {
  assertFileSize(file.sizeBytes);
  return file.readBytes(0, file.sizeBytes);
}
