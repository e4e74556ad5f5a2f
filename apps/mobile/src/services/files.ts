import type { InputFile } from '@cycling/formats/inputFile';

export interface FilePicker {
  /** Resolves to an empty array when the rider cancels. Call it directly from a press handler. */
  pickFiles(options: { readonly multiple: boolean }): Promise<InputFile[]>;
}

/** Produces a file in order, awaiting `writeChunk` for each part, so it is never whole in memory. */
export type ChunkProducer = (writeChunk: (chunk: Uint8Array) => Promise<void>) => Promise<void>;

export interface OutputFile {
  /** Without a path separator. */
  readonly name: string;
  readonly mimeType: string;
  readonly content: Uint8Array | ChunkProducer;
}

export interface FileSharer {
  /** Opens the share sheet, or downloads on the web. Resolves to false when the rider cancels. */
  shareFile(file: OutputFile): Promise<boolean>;
}

export function writeFileContent(
  { content }: OutputFile,
  writeChunk: (chunk: Uint8Array) => Promise<void>,
): Promise<void> {
  return typeof content === 'function' ? content(writeChunk) : writeChunk(content);
}
