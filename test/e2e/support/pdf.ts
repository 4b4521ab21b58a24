import type { Page } from '@playwright/test';
import { extractText, getDocumentProxy } from 'unpdf';

type StructureNode = { alt?: string; children?: StructureNode[] };

/** In a tagged PDF, an image is a node with alternative text on each page that shows part of it. */
function countImages({ alt, children = [] }: StructureNode): number {
  return alt ? 1 : children.reduce((imageCount, child) => imageCount + countImages(child), 0);
}

/** Prints `html` to a PDF in Chromium, and returns the text and the image count of each page. */
export async function printPdfPages(page: Page, html: string) {
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  const bytes = await printPage.pdf({ preferCSSPageSize: true, tagged: true });
  await printPage.close();

  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const { text: pageTexts } = await extractText(pdf);
  return Promise.all(
    pageTexts.map(async (text, index) => {
      const pdfPage = await pdf.getPage(index + 1);
      return { text, imageCount: countImages(await pdfPage.getStructTree()) };
    }),
  );
}
