import { createBlobFile } from '@cycling/formats/inputFile';
import { getDocumentAsync } from 'expo-document-picker';
import { type FilePicker, type FileSharer, writeFileContent } from '../services/files';

const DOWNLOAD_URL_LIFETIME_MS = 60_000;

export const filePicker: FilePicker = {
  async pickFiles({ multiple }) {
    const { assets } = await getDocumentAsync({ multiple, base64: false });
    return assets?.map(({ name, file }) => createBlobFile(name, file!)) ?? [];
  },
};

export const fileSharer: FileSharer = {
  async shareFile(file) {
    // A Blob per chunk moves the bytes off the JavaScript heap as they are produced.
    const parts: Blob[] = [];
    await writeFileContent(file, async (chunk) => {
      parts.push(new Blob([chunk as Uint8Array<ArrayBuffer>]));
    });
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob(parts, { type: file.mimeType }));
    link.download = file.name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
    return true;
  },
};
