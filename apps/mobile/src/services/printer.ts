export interface Printer {
  /** Opens the system's print dialog for a self-contained HTML document. A cancel is no error. */
  printHtml(html: string): Promise<void>;
  /** Null on the web, where the print dialog itself saves a PDF. */
  readonly renderPdf: ((html: string) => Promise<Uint8Array>) | null;
}
