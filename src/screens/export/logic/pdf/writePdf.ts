import { loadFormulaRenderer } from '../../../../lib/formula/renderFormula';
import type { ExportJob } from '../exportJob';
import type { PdfLayout } from '../exportRequest';
import { buildBaseName } from '../fileName';
import type { PdfJob } from './htmlBlocks';
import { escapeHtml } from './htmlText';
import { renderNotebook } from './notebookLayout';
import { getPageSetup } from './pageSetup';
import { renderPracticeSheet } from './practiceSheetLayout';
import { buildStyleSheet } from './styleSheet';

const LAYOUT_RENDERERS: Record<PdfLayout, (job: PdfJob) => Promise<string>> = {
  notebook: renderNotebook,
  practiceSheet: renderPracticeSheet,
};

/** Prints the job to a temporary file at `path`, and returns its URI. */
export async function writePdf(job: ExportJob, path: string): Promise<string> {
  const { locale, printer, temporaryFiles } = job.services;
  const page = getPageSetup(locale.getRegionCode());
  const renderLayout = LAYOUT_RENDERERS[job.request.layout];
  const body = await renderLayout({ ...job, renderFormula: await loadFormulaRenderer() });

  // `lang` selects the regional form of the characters that Chinese, Japanese and Korean share.
  const html = `<!DOCTYPE html>
    <html lang="${escapeHtml(locale.getLanguageTag())}">
      <head>
        <meta charset="utf-8">
        <title>${escapeHtml(buildBaseName(job.request, job.today))}</title>
        <style>${buildStyleSheet(page)}</style>
      </head>
      <body>${body}</body>
    </html>`;
  return temporaryFiles.moveFile(await printer.printToPdf(html, page), path);
}
