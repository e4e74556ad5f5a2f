import { getDocumentAsync } from 'expo-document-picker';
import Share from 'react-native-share';
import { expect, test, vi } from 'vitest';
import { filePicker, fileSharer } from './files';

const bytesByUri = vi.hoisted(() => new Map());

vi.mock('expo-document-picker', () => ({ getDocumentAsync: vi.fn() }));
vi.mock('react-native-share', () => ({ default: { open: vi.fn() } }));
vi.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    get size() {
      return bytesByUri.get(this.uri).length;
    }
    create() {
      bytesByUri.set(this.uri, []);
    }
    open() {
      const bytes = bytesByUri.get(this.uri);
      return {
        writeBytes: (chunk) => bytes.push(...chunk),
        readBytes(byteCount) {
          return Uint8Array.from(bytes.slice(this.offset, this.offset + byteCount));
        },
        close() {},
      };
    }
  }
  return {
    File: Entry,
    Directory: Entry,
    FileMode: { ReadOnly: 'r' },
    Paths: { cache: 'file:///cache' },
  };
});

test('shareFile writes every chunk before it opens the share sheet', async () => {
  let sharedBytes;
  Share.open.mockImplementation(async ({ url }) => {
    sharedBytes = [...bytesByUri.get(url)];
    return { success: true };
  });
  const writeContent = (writeChunk) =>
    writeChunk(Uint8Array.of(1, 2)).then(() => writeChunk(Uint8Array.of(3)));
  expect(
    await fileSharer.shareFile({
      name: 'ride.gpx',
      mimeType: 'application/gpx+xml',
      content: writeContent,
    }),
  ).toBe(true);
  expect(sharedBytes).toEqual([1, 2, 3]);
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/exports/ride.gpx',
    type: 'application/gpx+xml',
    failOnCancel: false,
  });
});

test('shareFile resolves to false when the sheet is dismissed', async () => {
  Share.open.mockResolvedValue({ success: false, dismissedAction: true });
  expect(
    await fileSharer.shareFile({
      name: 'ride.csv',
      mimeType: 'text/csv',
      content: Uint8Array.of(1),
    }),
  ).toBe(false);
});

test('pickFiles returns files with random access, and none after a cancel', async () => {
  bytesByUri.set('file:///picked', [1, 2, 3, 4]);
  getDocumentAsync
    .mockResolvedValueOnce({ assets: [{ name: 'ride.fit', uri: 'file:///picked' }] })
    .mockResolvedValueOnce({ canceled: true, assets: null });
  const [file] = await filePicker.pickFiles({ multiple: true });
  expect([file.sizeBytes, [...(await file.readBytes(2, 10))]]).toEqual([4, [3, 4]]);
  expect(await filePicker.pickFiles({ multiple: true })).toEqual([]);
});
