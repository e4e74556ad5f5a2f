import { UserFacingError } from '@cycling/core/errors';
import { MAX_FILE_BYTES } from '@cycling/core/limits';
import { type FlateError, FlateErrorCode, Gunzip, Inflate } from 'fflate';

import { concatBytes, createDataView } from '../bytes';
import { assertFileSize } from '../inputFile';
import { calculateCrc32 } from './crc';

/** Deflate expands by at most 1,032 times, so one step overshoots a limit by under 9 MB. */
const INPUT_STEP_BYTES = 8192;
const GZIP_MIN_BYTES = 18;
const MAX_RIDE_COMPRESSION_RATIO = 100;

interface Inflation {
  readonly status: 'complete' | 'truncated' | 'oversized' | 'invalid';
  readonly chunks: readonly Uint8Array[];
}

export function createDamagedDataError(message: string): UserFacingError {
  return new UserFacingError(message, 'The file is damaged: it cannot be decompressed.');
}

function inflateInSteps(bytes: Uint8Array, stream: Gunzip | Inflate, maxBytes: number): Inflation {
  const chunks: Uint8Array[] = [];
  let outputBytes = 0;
  stream.ondata = (chunk) => {
    chunks.push(chunk);
    outputBytes += chunk.length;
  };
  try {
    for (let offset = 0; offset < bytes.length; offset += INPUT_STEP_BYTES) {
      const endOffset = offset + INPUT_STEP_BYTES;
      stream.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
      if (outputBytes > maxBytes) return { status: 'oversized', chunks: [] };
    }
    return { status: 'complete', chunks };
  } catch (error) {
    const isTruncated = (error as FlateError).code === FlateErrorCode.UnexpectedEOF;
    return { status: isTruncated && outputBytes > 0 ? 'truncated' : 'invalid', chunks };
  }
}

/** Inflates raw deflate data, and stops as soon as it exceeds its declared `sizeBytes`. */
export function inflateEntry(bytes: Uint8Array, sizeBytes: number): Uint8Array {
  const { status, chunks } = inflateInSteps(bytes, new Inflate(), sizeBytes);
  if (status !== 'complete') throw createDamagedDataError(`deflate stream is ${status}`);
  return concatBytes(chunks);
}

export function isGzip(bytes: Uint8Array): boolean {
  return bytes.length >= GZIP_MIN_BYTES && bytes[0] === 0x1f && bytes[1] === 0x8b;
}

/** A truncated stream yields what it holds. Output above the file size limit is refused. */
export function gunzipFile(bytes: Uint8Array): Uint8Array {
  const trailer = createDataView(bytes.subarray(-8));
  const declaredBytes = trailer.getUint32(4, true);
  // A truncated file ends in arbitrary bytes, so a large declared size counts only once the output
  // outgrows what a ride of this compressed size can be.
  const maxBytes =
    declaredBytes > MAX_FILE_BYTES
      ? Math.min(MAX_FILE_BYTES, bytes.length * MAX_RIDE_COMPRESSION_RATIO)
      : MAX_FILE_BYTES;
  const stream = new Gunzip();
  let memberCount = 1;
  stream.onmember = () => void memberCount++;
  const { status, chunks } = inflateInSteps(bytes, stream, maxBytes);
  if (status === 'oversized') assertFileSize(Math.max(declaredBytes, maxBytes + 1));
  if (status === 'invalid') throw createDamagedDataError('gzip stream is invalid');
  const output = concatBytes(chunks);
  assertFileSize(output.length);
  const lastMember = memberCount > 1 ? output.subarray(output.length - declaredBytes) : output;
  if (status === 'complete' && calculateCrc32(lastMember) !== trailer.getUint32(0, true)) {
    throw createDamagedDataError('gzip CRC-32 does not match');
  }
  return output;
}
