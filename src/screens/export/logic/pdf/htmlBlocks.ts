import { fitSize, type Frame, type Size } from '../../../../domain/geometry';
import type { FormulaRenderer } from '../../../../lib/formula/renderFormula';
import { getStoredImageFile } from '../../../../services/storedImages';
import { EXCLUDED_PHOTO_TEXT, UNSYNCED_PHOTO_TEXT } from '../documentText';
import { type Entry, type EntryPart, getEntryPart } from '../entries';
import type { ExportJob } from '../exportJob';
import { convertToHtml, escapeHtml, renderPlaceholder } from './htmlText';

export type PdfJob = ExportJob & { renderFormula: FormulaRenderer };

/** In points. The height leaves room on the first page for its header and a work area. */
const MAX_PHOTO_SIZE: Size = { width: 300, height: 360 };
/** About 200 pixels per inch at `MAX_PHOTO_SIZE`. */
const PHOTO_LONG_EDGE_PIXELS = 1000;

export function renderHeader(caption: string, title: string, details: string): string {
  return `<header>
    <p class="caption">${escapeHtml(caption)}</p>
    <h1>${escapeHtml(title)}</h1>
    <p class="details">${escapeHtml(details)}</p>
  </header>`;
}

export function renderArticle({ number }: Entry, blocks: string[]): string {
  return `<article><div class="number">${number}.</div>${blocks.join('')}</article>`;
}

/** Renders the text and the photo of a problem or an answer. Returns '' when it has neither. */
export async function renderPart(
  job: PdfJob,
  entry: Entry,
  part: EntryPart,
  masks: Frame[] = [],
): Promise<string> {
  const { text, image } = getEntryPart(entry, part);
  const html = convertToHtml(text, job.renderFormula);
  if (!image) return html;
  if (!job.request.includesImages) return html || renderPlaceholder(EXCLUDED_PHOTO_TEXT);
  if (!image.size) return html + renderPlaceholder(UNSYNCED_PHOTO_TEXT);

  const { documentStore, imageProcessor } = job.services;
  const file = getStoredImageFile(documentStore, image.id, image.size);
  const base64 = await imageProcessor.encodeBase64(file, PHOTO_LONG_EDGE_PIXELS);
  return `${html}<figure style="width: ${fitSize(image.size, MAX_PHOTO_SIZE).width.toFixed(1)}pt">
    <img alt="Photo of the ${part}" src="data:image/jpeg;base64,${base64}">${renderMasks(masks)}
  </figure>`;
}

/** Masks are SVG shapes, because a printer may omit CSS backgrounds. */
function renderMasks(masks: Frame[]): string {
  const rectangles = masks.map(
    ({ left, top, width, height }) =>
      `<rect x="${left}" y="${top}" width="${width}" height="${height}"/>`,
  );
  return rectangles.length > 0
    ? `<svg class="masks" viewBox="0 0 1 1" preserveAspectRatio="none">${rectangles.join('')}</svg>`
    : '';
}
