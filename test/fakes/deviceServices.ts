import { createEmitter } from '@cycling/core/observable';
import type { InputFile } from '@cycling/formats/inputFile';
import {
  type FilePicker,
  type FileSharer,
  writeFileContent,
} from '@cycling/mobile/src/services/files';
import type { KeyValueStore } from '@cycling/mobile/src/services/keyValueStore';
import type { AppLifecycle } from '@cycling/mobile/src/services/lifecycle';

export function createMemoryKeyValueStore(): KeyValueStore {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

export interface FakeLifecycle extends AppLifecycle {
  emitForeground(): void;
  emitOnline(): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const foreground = createEmitter();
  const online = createEmitter();
  return {
    hasBackgroundDelivery: true,
    onForeground: foreground.subscribe,
    emitForeground: foreground.emit,
    onOnline: online.subscribe,
    emitOnline: online.emit,
  };
}

export interface FakeFilePicker extends FilePicker {
  /** The next `pickFiles` call takes these. */
  readonly selectedFiles: InputFile[];
}

export function createFakeFilePicker(): FakeFilePicker {
  const selectedFiles: InputFile[] = [];
  return { selectedFiles, pickFiles: async () => selectedFiles.splice(0) };
}

export interface FakeFileSharer extends FileSharer {
  readonly sharedFiles: { name: string; mimeType: string; bytes: Buffer }[];
}

export function createFakeFileSharer(): FakeFileSharer {
  const sharedFiles: FakeFileSharer['sharedFiles'] = [];
  return {
    sharedFiles,
    async shareFile(file) {
      const chunks: Uint8Array[] = [];
      await writeFileContent(file, async (chunk) => void chunks.push(chunk));
      sharedFiles.push({ name: file.name, mimeType: file.mimeType, bytes: Buffer.concat(chunks) });
      return true;
    },
  };
}
