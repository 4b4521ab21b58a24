import { printToFileAsync } from 'expo-print';

import type { Printer } from './printer';

/** expo-print never settles when the system terminates its web view for lack of memory. */
const PRINT_TIMEOUT_MS = 180_000;

export const expoPrinter: Printer = {
  printToPdf(html, { width, height, margin }) {
    const margins = { top: margin, right: margin, bottom: margin, left: margin };

    return new Promise((resolve, reject) => {
      const timer = setTimeout(
        () => reject(new Error(`printToFileAsync timed out after ${PRINT_TIMEOUT_MS} ms`)),
        PRINT_TIMEOUT_MS,
      );
      // Without `textZoom`, Android applies the system font scale to the page.
      printToFileAsync({ html, width, height, margins, textZoom: 100 })
        .then(({ uri }) => resolve(uri), reject)
        .finally(() => clearTimeout(timer));
    });
  },
};
