/** Lengths are in points (1/72 inch). */
export type PageSetup = { width: number; height: number; margin: number };

export interface Printer {
  /**
   * Prints `html` to a PDF in the cache, and returns its URI. Images must be data URIs.
   * Android ignores `page.margin`, so `html` must repeat it in an `@page` rule.
   */
  printToPdf(html: string, page: PageSetup): Promise<string>;
}
