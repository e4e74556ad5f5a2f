import { Gzip } from 'fflate';
import { concatBytes } from '../bytes';

const CHUNK_BYTES = 131_072;

/** Yields once per input chunk, so that the caller can let the UI draw. Equal input gives equal bytes. */
export function* gzipInChunks(bytes: Uint8Array): Generator<Uint8Array> {
  const outputChunks: Uint8Array[] = [];
  const gzip = new Gzip({ level: 3, mtime: 0 }, (chunk) => outputChunks.push(chunk));
  let offset = 0;
  do {
    const endOffset = offset + CHUNK_BYTES;
    gzip.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
    yield concatBytes(outputChunks.splice(0));
    offset = endOffset;
  } while (offset < bytes.length);
}
