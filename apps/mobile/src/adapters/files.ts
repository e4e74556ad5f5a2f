import type { InputFile } from '@cycling/formats/inputFile';
import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import Share from 'react-native-share';
import { type FilePicker, type FileSharer, writeFileContent } from '../services/files';

function createInputFile({ name, uri }: DocumentPickerAsset): InputFile {
  const file = new File(uri);
  return {
    name,
    sizeBytes: file.size,
    deleteCopy() {
      if (file.exists) file.delete();
    },
    async readBytes(offset, byteCount) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(Math.max(0, Math.min(byteCount, file.size - offset)));
      } finally {
        handle.close();
      }
    },
  };
}

export const filePicker: FilePicker = {
  async pickFiles({ multiple }) {
    const { assets } = await getDocumentAsync({ multiple, copyToCacheDirectory: true });
    return assets?.map(createInputFile) ?? [];
  },
};

export const fileSharer: FileSharer = {
  async shareFile(outputFile) {
    // The receiving app may read the file after the sheet closes, so it stays until the next share.
    const outputDirectory = new Directory(Paths.cache, 'exports');
    if (outputDirectory.exists) outputDirectory.delete();
    outputDirectory.create();
    const file = new File(outputDirectory, outputFile.name);
    file.create();
    const handle = file.open();
    try {
      await writeFileContent(outputFile, async (chunk) => handle.writeBytes(chunk));
    } finally {
      handle.close();
    }
    const { dismissedAction } = await Share.open({
      url: file.uri,
      type: outputFile.mimeType,
      failOnCancel: false,
    });
    return !dismissedAction;
  },
};
