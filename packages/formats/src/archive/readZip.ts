import { UserFacingError } from '@cycling/core/errors';
import { MAX_ARCHIVE_ENTRY_COUNT } from '@cycling/core/limits';

import { createDataView } from '../bytes';
import { assertFileSize, type InputFile } from '../inputFile';
import { decodeText } from '../text';
import { calculateCrc32 } from './crc';
import { createDamagedDataError, inflateEntry } from './inflate';

// Record layouts follow PKWARE's APPNOTE.TXT, section 4.3. fflate's readers need the whole archive
// in memory or read it in file order, whereas an import needs the index first and no photos.
const LOCAL_HEADER = { signature: 0x04034b50, sizeBytes: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, sizeBytes: 46 };
const END_RECORD = { signature: 0x06054b50, sizeBytes: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, sizeBytes: 20 };
const ZIP64_END_RECORD_BYTES = 56;
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_MARKER = 0xffffffff;
const MAX_COMMENT_BYTES = 0xffff;
const MAX_DIRECTORY_BYTES = MAX_ARCHIVE_ENTRY_COUNT * 1000;
const ENCRYPTED_FLAG = 1;
export const STORED_METHOD = 0;
export const DEFLATE_METHOD = 8;

export interface ZipEntry {
  readonly path: string;
  /** Decompresses the entry and verifies its checksum. */
  readContent(): Promise<Uint8Array>;
}

interface Directory {
  readonly entryCount: number;
  readonly sizeBytes: number;
  readonly offset: number;
}

interface EntryHeader {
  readonly flags: number;
  readonly method: number;
  readonly crc: number;
  readonly sizeBytes: number;
  readonly compressedBytes: number;
  readonly offset: number;
}

function createZipError(message: string, options?: ErrorOptions): UserFacingError {
  return new UserFacingError(message, 'The ZIP archive is damaged or incomplete.', options);
}

function readUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

async function readRange(file: InputFile, offset: number, byteCount: number): Promise<Uint8Array> {
  if (offset + byteCount > file.sizeBytes) {
    throw createZipError(
      `${byteCount} bytes at offset ${offset} exceed sizeBytes ${file.sizeBytes}`,
    );
  }
  return file.readBytes(offset, byteCount);
}

async function locateDirectory(file: InputFile): Promise<Directory> {
  const tailBytes = Math.min(
    file.sizeBytes,
    ZIP64_LOCATOR.sizeBytes + END_RECORD.sizeBytes + MAX_COMMENT_BYTES,
  );
  const tail = createDataView(await readRange(file, file.sizeBytes - tailBytes, tailBytes));
  let endOffset = tailBytes - END_RECORD.sizeBytes;
  while (endOffset >= 0 && tail.getUint32(endOffset, true) !== END_RECORD.signature) endOffset--;
  if (endOffset < 0) throw createZipError('end of central directory record is missing');

  const locatorOffset = endOffset - ZIP64_LOCATOR.sizeBytes;
  if (locatorOffset < 0 || tail.getUint32(locatorOffset, true) !== ZIP64_LOCATOR.signature) {
    return {
      entryCount: tail.getUint16(endOffset + 10, true),
      sizeBytes: tail.getUint32(endOffset + 12, true),
      offset: tail.getUint32(endOffset + 16, true),
    };
  }
  const record = createDataView(
    await readRange(file, readUint64(tail, locatorOffset + 8), ZIP64_END_RECORD_BYTES),
  );
  return {
    entryCount: readUint64(record, 32),
    sizeBytes: readUint64(record, 40),
    offset: readUint64(record, 48),
  };
}

function parseEntryHeader(header: DataView, extraFields: DataView): EntryHeader {
  let zip64ValueCount = 0;
  // The ZIP64 extra field holds, in this order, only the values that overflow their 32 bits.
  const [sizeBytes, compressedBytes, offset] = [24, 20, 42].map((valueOffset) => {
    const value = header.getUint32(valueOffset, true);
    if (value !== ZIP64_MARKER) return value;
    let fieldOffset = 0;
    while (extraFields.getUint16(fieldOffset, true) !== ZIP64_EXTRA_FIELD_ID) {
      fieldOffset += 4 + extraFields.getUint16(fieldOffset + 2, true);
    }
    return readUint64(extraFields, fieldOffset + 4 + 8 * zip64ValueCount++);
  }) as [number, number, number];
  return {
    flags: header.getUint16(8, true),
    method: header.getUint16(10, true),
    crc: header.getUint32(16, true),
    sizeBytes,
    compressedBytes,
    offset,
  };
}

async function readEntryContent(file: InputFile, entry: EntryHeader): Promise<Uint8Array> {
  const { flags, method, sizeBytes, offset } = entry;
  if (flags & ENCRYPTED_FLAG || (method !== STORED_METHOD && method !== DEFLATE_METHOD)) {
    throw new UserFacingError(
      `unsupported ZIP entry: flags ${flags}, method ${method}`,
      'The file is password-protected or uses an unsupported compression. Unzip the archive first.',
    );
  }
  assertFileSize(sizeBytes);
  assertFileSize(entry.compressedBytes);
  const header = createDataView(await readRange(file, offset, LOCAL_HEADER.sizeBytes));
  const dataOffset =
    offset + LOCAL_HEADER.sizeBytes + header.getUint16(26, true) + header.getUint16(28, true);
  const data = await readRange(file, dataOffset, entry.compressedBytes);
  const content = method === STORED_METHOD ? data : inflateEntry(data, sizeBytes);
  if (calculateCrc32(content) !== entry.crc)
    throw createDamagedDataError('ZIP entry CRC-32 does not match');
  return content;
}

function parseDirectory(file: InputFile, bytes: Uint8Array, entryCount: number): ZipEntry[] {
  const entries: ZipEntry[] = [];
  let totalCompressedBytes = 0;
  let offset = 0;
  while (entries.length < entryCount) {
    const header = createDataView(bytes.subarray(offset));
    if (header.getUint32(0, true) !== DIRECTORY_HEADER.signature) {
      throw new RangeError(`no directory header at offset ${offset}`);
    }
    const pathOffset = offset + DIRECTORY_HEADER.sizeBytes;
    const extraOffset = pathOffset + header.getUint16(28, true);
    const commentOffset = extraOffset + header.getUint16(30, true);
    const entry = parseEntryHeader(
      header,
      createDataView(bytes.subarray(extraOffset, commentOffset)),
    );
    entries.push({
      path: decodeText(bytes.subarray(pathOffset, extraOffset)).replace(/\\/g, '/'),
      readContent: () => readEntryContent(file, entry),
    });
    totalCompressedBytes += entry.compressedBytes;
    offset = commentOffset + header.getUint16(32, true);
  }
  if (offset !== bytes.length)
    throw new RangeError(`entryCount ${entryCount} does not fill the directory`);
  // Entries that share their data multiply one small stream into terabytes.
  if (totalCompressedBytes > file.sizeBytes) throw new RangeError('entries overlap');
  return entries;
}

export async function isZipFile(file: InputFile): Promise<boolean> {
  if (file.sizeBytes < END_RECORD.sizeBytes) return false;
  const signature = createDataView(await file.readBytes(0, 4)).getUint32(0, true);
  return signature === LOCAL_HEADER.signature || signature === END_RECORD.signature;
}

/** Reads only the central directory; each entry's content is read on demand. */
export async function readZipEntries(file: InputFile): Promise<ZipEntry[]> {
  const { entryCount, sizeBytes, offset } = await locateDirectory(file);
  if (entryCount > MAX_ARCHIVE_ENTRY_COUNT) {
    throw new UserFacingError(
      `entryCount must be at most ${MAX_ARCHIVE_ENTRY_COUNT}, received ${entryCount}`,
      `The archive holds more than the limit of ${MAX_ARCHIVE_ENTRY_COUNT.toLocaleString('en-US')} files.`,
    );
  }
  if (sizeBytes > MAX_DIRECTORY_BYTES) {
    throw createZipError(
      `directory size must be at most ${MAX_DIRECTORY_BYTES}, received ${sizeBytes}`,
    );
  }
  const bytes = await readRange(file, offset, sizeBytes);
  try {
    return parseDirectory(file, bytes, entryCount);
  } catch (cause) {
    throw createZipError('central directory is malformed', { cause });
  }
}
