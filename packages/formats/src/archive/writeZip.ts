import { deflateSync, Zip, type ZipInputFile } from 'fflate';

import { calculateCrc32 } from './crc';
import { DEFLATE_METHOD, STORED_METHOD } from './readZip';

export interface ZipWriter {
  writeEntry(path: string, content: Uint8Array, method: 'deflate' | 'store'): Promise<void>;
  writeDirectory(): Promise<void>;
}

/** Holds one entry at a time: each call resolves once `writeChunk` has taken its bytes. */
export function createZipWriter(
  writeChunk: (chunk: Uint8Array) => Promise<void>,
  modifiedAtMs: number,
): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });
  const flushChunks = async (): Promise<void> => {
    for (const chunk of pendingChunks.splice(0)) await writeChunk(chunk);
  };
  return {
    writeEntry: (path, content, method) => {
      // Zip retains each input until the end, and a ZipDeflate would retain its buffers with it.
      const input: ZipInputFile = {
        filename: path,
        mtime: modifiedAtMs,
        size: content.length,
        crc: calculateCrc32(content),
        compression: method === 'deflate' ? DEFLATE_METHOD : STORED_METHOD,
      };
      zip.add(input);
      input.ondata!(
        null,
        method === 'deflate' ? deflateSync(content, { level: 3 }) : content.slice(),
        true,
      );
      return flushChunks();
    },
    writeDirectory: () => {
      zip.end();
      return flushChunks();
    },
  };
}
