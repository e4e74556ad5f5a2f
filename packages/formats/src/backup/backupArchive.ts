import { UserFacingError } from '@cycling/core/errors';
import { MAX_ARCHIVE_ENTRY_COUNT } from '@cycling/core/limits';
import { z } from 'zod';

import { isZipFile, readZipEntries } from '../archive/readZip';
import { createZipWriter } from '../archive/writeZip';
import { concatBytes } from '../bytes';
import type { InputFile } from '../inputFile';
import { decodeText, encodeText } from '../text';
import { createDamagedBackupError } from './backupErrors';

const FORMAT_VERSION = 1;
const MANIFEST_PATH = 'cycling-backup.json';
/** `JSON.parse` can allocate about 20 times the size of its input. */
const MAX_JSON_BYTES = 10_000_000;
const MAX_PAGE_ROW_COUNT = 20_000;

export type BackupValue = string | number | Uint8Array | null;
export type BackupRow = Readonly<Record<string, BackupValue>>;

/** Some rows of one table. A page is the most that is in memory at a time. */
export interface BackupPage {
  readonly tableName: string;
  readonly rows: readonly BackupRow[];
}

export interface BackupHeader {
  /** The version of the database that the rows come from. */
  readonly schemaVersion: number;
  readonly createdAtMs: number;
}

export interface BackupArchive extends BackupHeader {
  readonly rowCountsByTable: ReadonlyMap<string, number>;
  forEachPage(tableName: string, handleRows: (rows: BackupRow[]) => Promise<void>): Promise<void>;
}

/** `z.array().max()` alone would validate and copy every element before checking the length. */
function createBoundedArraySchema<Element extends z.ZodType>(
  element: Element,
  maxLength: number,
): z.ZodType<z.output<Element>[]> {
  return z
    .custom<z.input<Element>[]>((value) => Array.isArray(value) && value.length <= maxLength)
    .pipe(z.array(element));
}

const versionSchema = z.object({ formatVersion: z.int(), schemaVersion: z.int() });
const manifestSchema = versionSchema.extend({
  createdAtMs: z.number().min(0).max(Date.UTC(2200, 0)),
  pages: createBoundedArraySchema(
    z.object({ tableName: z.string(), rowCount: z.int().positive() }),
    MAX_ARCHIVE_ENTRY_COUNT,
  ),
});
/** A blob is the start and end offsets of its bytes in the page's `.bin` entry. */
const blobRangeSchema = z.tuple([z.int().nonnegative(), z.int().nonnegative()]);
const pageSchema = createBoundedArraySchema(
  z.record(z.string(), z.union([z.number(), z.string(), z.null(), blobRangeSchema])),
  MAX_PAGE_ROW_COUNT,
);

type Manifest = z.infer<typeof manifestSchema>;

function getPagePath(tableName: string, pageIndex: number): string {
  return `${tableName}/${String(pageIndex).padStart(5, '0')}`;
}

/** `producePages` calls `writePage` for each non-empty page, and awaits it. */
export async function writeBackupArchive(
  header: BackupHeader,
  producePages: (writePage: (page: BackupPage) => Promise<void>) => Promise<void>,
  writeChunk: (chunk: Uint8Array) => Promise<void>,
): Promise<void> {
  const zip = createZipWriter(writeChunk, header.createdAtMs);
  const manifest: Manifest = { formatVersion: FORMAT_VERSION, ...header, pages: [] };
  await producePages(async function writePage({ tableName, rows }): Promise<void> {
    const path = getPagePath(tableName, manifest.pages.length);
    const blobs: Uint8Array[] = [];
    let blobOffset = 0;
    const toJsonValue = (value: BackupValue): unknown => {
      if (!(value instanceof Uint8Array)) return value;
      blobs.push(value);
      return [blobOffset, (blobOffset += value.length)];
    };
    const jsonRows = rows.map((row) =>
      Object.fromEntries(
        Object.entries(row).map(([column, value]) => [column, toJsonValue(value)]),
      ),
    );
    const jsonBytes = encodeText(JSON.stringify(jsonRows));
    if (
      rows.length > MAX_PAGE_ROW_COUNT ||
      (jsonBytes.length > MAX_JSON_BYTES && rows.length > 1)
    ) {
      await writePage({ tableName, rows: rows.slice(0, rows.length >> 1) });
      return writePage({ tableName, rows: rows.slice(rows.length >> 1) });
    }
    await zip.writeEntry(`${path}.json`, jsonBytes, 'deflate');
    // Ride streams are deflated already.
    if (blobOffset > 0) await zip.writeEntry(`${path}.bin`, concatBytes(blobs), 'store');
    manifest.pages.push({ tableName, rowCount: rows.length });
  });
  await zip.writeEntry(MANIFEST_PATH, encodeText(JSON.stringify(manifest)), 'deflate');
  await zip.writeDirectory();
}

async function reportAsDamage<T>(subject: string, read: () => Promise<T> | T): Promise<T> {
  try {
    return await read();
  } catch (cause) {
    throw createDamagedBackupError(`${subject} is unreadable`, cause);
  }
}

/** Reads only the manifest. Refuses a file that is no backup, or is newer than `maxSchemaVersion`. */
export async function openBackupArchive(
  file: InputFile,
  maxSchemaVersion: number,
): Promise<BackupArchive> {
  const entries = (await isZipFile(file))
    ? await reportAsDamage('ZIP directory', () => readZipEntries(file))
    : [];
  // Safari unpacks a downloaded ZIP, and compressing that directory again prefixes every path.
  const rootPath = entries
    .find(({ path }) => `/${path}`.endsWith(`/${MANIFEST_PATH}`))
    ?.path.slice(0, -MANIFEST_PATH.length);
  if (rootPath === undefined) {
    throw new UserFacingError(
      `file has no entry ${MANIFEST_PATH}`,
      'This file is not a backup from this app. To add ride files or a Strava archive, use Import rides.',
    );
  }
  const entriesByPath = new Map(entries.map((entry) => [entry.path, entry]));
  const readEntry = (path: string): Promise<Uint8Array> =>
    entriesByPath.get(rootPath + path)?.readContent() ?? Promise.resolve(new Uint8Array());
  const readJson = async (path: string): Promise<unknown> => {
    const bytes = await readEntry(path);
    if (bytes.length > MAX_JSON_BYTES)
      throw new RangeError(
        `${path} must have at most ${MAX_JSON_BYTES} bytes, received ${bytes.length}`,
      );
    return JSON.parse(decodeText(bytes));
  };

  const versionedManifest = await reportAsDamage(MANIFEST_PATH, async () =>
    versionSchema.loose().parse(await readJson(MANIFEST_PATH)),
  );
  const { formatVersion, schemaVersion } = versionedManifest;
  if (formatVersion > FORMAT_VERSION || schemaVersion > maxSchemaVersion) {
    throw new UserFacingError(
      `formatVersion and schemaVersion must be at most ${FORMAT_VERSION} and ${maxSchemaVersion}, received ${formatVersion} and ${schemaVersion}`,
      'This backup was made by a newer version of the app. Update the app, then restore it.',
    );
  }
  const { createdAtMs, pages } = await reportAsDamage(MANIFEST_PATH, () =>
    manifestSchema.parse(versionedManifest),
  );

  const readPage = async (path: string, rowCount: number): Promise<BackupRow[]> => {
    const jsonRows = pageSchema
      .refine(({ length }) => length === rowCount)
      .parse(await readJson(`${path}.json`));
    const blobBytes = await readEntry(`${path}.bin`);
    const readBlob = ([startOffset, endOffset]: [number, number]): Uint8Array => {
      if (endOffset > blobBytes.length)
        throw new RangeError(
          `endOffset must be at most ${blobBytes.length}, received ${endOffset}`,
        );
      return new Uint8Array(blobBytes.subarray(startOffset, endOffset));
    };
    return jsonRows.map((row) =>
      Object.fromEntries(
        Object.entries(row).map(([column, value]) => [
          column,
          Array.isArray(value) ? readBlob(value) : value,
        ]),
      ),
    );
  };

  const rowCountsByTable = new Map<string, number>();
  for (const { tableName, rowCount } of pages)
    rowCountsByTable.set(tableName, (rowCountsByTable.get(tableName) ?? 0) + rowCount);
  return {
    schemaVersion,
    createdAtMs,
    rowCountsByTable,
    forEachPage: async (tableName, handleRows) => {
      for (const [pageIndex, page] of pages.entries()) {
        if (page.tableName !== tableName) continue;
        const path = getPagePath(tableName, pageIndex);
        await handleRows(await reportAsDamage(path, () => readPage(path, page.rowCount)));
      }
    },
  };
}
