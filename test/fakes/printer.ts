import type { Printer } from '@cycling/mobile/src/services/printer';

export interface FakePrinter extends Printer {
  readonly printedDocuments: string[];
}

export function createFakePrinter(): FakePrinter {
  const printedDocuments: string[] = [];
  return {
    printedDocuments,
    printHtml: async (html) => void printedDocuments.push(html),
    renderPdf: null,
  };
}
