import { UserFacingError } from '@cycling/core/errors';

import { isZipFile, readZipEntries, type ZipEntry } from '../archive/readZip';
import { type InputFile, readWholeFile } from '../inputFile';
import { decodeText } from '../text';
import { type DecodedRide, decodeRideFile } from './decodeRideFile';
import { createOtherSportError } from './sport';
import {
  type ManualActivity,
  readStravaIndex,
  type StravaActivity,
  toManualActivity,
} from './stravaIndex';

const INDEX_PATH_PATTERN = /(^|\/)activities\.csv$/i;
const RIDE_PATH_PATTERN = /\.((fit|gpx|tcx)(\.gz)?|zip)$/i;
/** The resource forks that macOS adds to an archive. */
const METADATA_PATH_PATTERN = /(^|\/)\._/;

export type ImportedRide = (DecodedRide & Partial<Pick<StravaActivity, 'rpe'>>) | ManualActivity;

/** A file, archive entry or index row. Nothing of it is in memory until it is read. */
export interface ImportItem {
  readonly name: string;
  /** Rejects with a `UserFacingError` that names the cause when the item holds no ride. */
  readRides(): Promise<readonly ImportedRide[]>;
}

function createFailedItem(name: string, error: unknown): ImportItem {
  return { name, readRides: () => Promise.reject(error) };
}

function createEntryItem(entry: ZipEntry): ImportItem {
  return {
    name: entry.path,
    async readRides() {
      if (!/\.zip$/i.test(entry.path)) return decodeRideFile(await entry.readContent());
      throw new UserFacingError(
        `entry ${entry.path} is a nested archive`,
        'This is an archive inside an archive. Unzip the outer one, then import this file.',
      );
    },
  };
}

function createActivityItem(activity: StravaActivity, entry: ZipEntry | undefined): ImportItem {
  const { title, sport, filePath, rowNumber, rpe } = activity;
  const location = entry ? filePath : `activities.csv, row ${rowNumber}`;
  return {
    name: title ? `${title} (${location})` : location,
    async readRides() {
      if (sport?.isCycling === false) throw createOtherSportError(sport.name);
      if (entry) {
        const rides = decodeRideFile(await entry.readContent(), activity);
        return rides.map((ride) => ({ ...ride, rpe }));
      }
      if (filePath === '') return [toManualActivity(activity)];
      throw new UserFacingError(
        `archive has no entry ${filePath}`,
        `Its file, “${filePath}”, is not in the archive.`,
      );
    },
  };
}

async function listArchiveItems(file: InputFile): Promise<ImportItem[]> {
  const entries = (await readZipEntries(file)).filter(
    ({ path }) => !METADATA_PATH_PATTERN.test(path),
  );
  const unlistedEntries = new Map(entries.map((entry) => [entry.path, entry]));
  const items: ImportItem[] = [];
  const indexEntry = entries.find(({ path }) => INDEX_PATH_PATTERN.test(path));
  if (indexEntry) {
    const rootPath = indexEntry.path.replace(INDEX_PATH_PATTERN, '$1');
    try {
      const activities = readStravaIndex(decodeText(await indexEntry.readContent())) ?? [];
      for (const activity of activities)
        items.push(createActivityItem(activity, unlistedEntries.get(rootPath + activity.filePath)));
      for (const { filePath } of activities) unlistedEntries.delete(rootPath + filePath);
    } catch (error) {
      items.push(createFailedItem(indexEntry.path, error));
    }
  }
  for (const entry of unlistedEntries.values()) {
    if (RIDE_PATH_PATTERN.test(entry.path)) items.push(createEntryItem(entry));
  }
  if (items.length > 0) return items;
  throw new UserFacingError(
    'archive has no ride entries',
    'The archive holds no FIT, GPX or TCX files. If it is a backup of this app, open it in Backup and restore.',
  );
}

/** One item for a ride file, and one per activity for a ZIP archive. Never rejects. */
export async function listImportItems(file: InputFile): Promise<ImportItem[]> {
  try {
    if (await isZipFile(file)) return await listArchiveItems(file);
    return [{ name: file.name, readRides: async () => decodeRideFile(await readWholeFile(file)) }];
  } catch (error) {
    return [createFailedItem(file.name, error)];
  }
}
