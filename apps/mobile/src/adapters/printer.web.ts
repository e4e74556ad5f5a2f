import type { Printer } from '../services/printer';

/** expo-print ignores `html` on the web and prints the app's own page, so this prints a hidden frame. */
export const printer: Printer = {
  async printHtml(html) {
    const frame = document.createElement('iframe');
    frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
    frame.srcdoc = html;
    await new Promise((resolve) => {
      frame.addEventListener('load', resolve);
      document.body.append(frame);
    });
    frame.contentWindow!.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
    frame.contentWindow!.print();
  },
  renderPdf: null,
};
