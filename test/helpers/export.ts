import { createExportFile } from '../../src/screens/export/logic/createExportFile';
import type { ExportContext } from '../../src/screens/export/logic/exportJob';
import type { ExportRequest } from '../../src/screens/export/logic/exportRequest';
import type { TestDevice } from '../builders/device';

export const PROBLEM_PHOTO = { id: 'problem-photo', size: { width: 2000, height: 1000 } };
export const ANSWER_PHOTO = { id: 'answer-photo', size: { width: 1000, height: 2000 } };
export const UNSYNCED_PHOTO = { id: 'unsynced-photo', size: null };

/** Exports every mistake as a PDF notebook with images, unless `request` says otherwise. */
export function runExport(
  { database, services }: TestDevice,
  request: Partial<ExportRequest> = {},
  context: Partial<ExportContext> = {},
) {
  return createExportFile(
    {
      title: 'Math',
      filter: {},
      format: 'pdf',
      layout: 'notebook',
      includesImages: true,
      ...request,
    },
    {
      reader: database,
      services,
      signal: new AbortController().signal,
      onProgress: () => undefined,
      ...context,
    },
  );
}

export function getPrintedHtml({ services }: TestDevice): string {
  return services.printer.printToPdf.mock.lastCall[0];
}

/** Returns the text of `html` without its tags, with character references decoded. */
export function extractText(html: string) {
  const characters = { amp: '&', lt: '<', gt: '>', quot: '"', nbsp: ' ' };
  return html
    .replaceAll('<br>', '\n')
    .replace(/<[^>]*>/g, '')
    .replace(
      /&(?:#(\d+)|(\w+));/g,
      (_, code, name) => characters[name] ?? String.fromCharCode(code),
    );
}
