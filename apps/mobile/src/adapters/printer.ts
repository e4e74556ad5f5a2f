import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import type { Printer } from '../services/printer';

/** In points. Only iOS reads them; Android takes its margins from the document's `@page` rule. */
const PAGE_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

export const printer: Printer = {
  async printHtml(html) {
    try {
      await printAsync({ html, margins: PAGE_MARGINS });
    } catch (error) {
      // iOS rejects when the dialog is closed without printing.
      if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },
  async renderPdf(html) {
    const file = new File((await printToFileAsync({ html, margins: PAGE_MARGINS })).uri);
    try {
      return await file.bytes();
    } finally {
      file.delete();
    }
  },
};
