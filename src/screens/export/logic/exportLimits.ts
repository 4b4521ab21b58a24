import type { ExportCounts } from '../../../database/mistakes/mistakeExport';
import { formatCount } from '../../../lib/format';
import type { ExportFormat, ExportRequest } from './exportRequest';

type ExportLimits = { fileType: string; maxMistakeCount: number; maxPhotoCount: number };

const LIMITS: Record<ExportFormat, ExportLimits> = {
  // The system's printer holds the HTML and the PDF in memory.
  pdf: { fileType: 'PDF', maxMistakeCount: 1000, maxPhotoCount: 300 },
  // The zip file is a second copy of its photos, which takes gigabytes of storage at this count.
  markdown: { fileType: 'zip file', maxMistakeCount: Infinity, maxPhotoCount: 5000 },
};

export function describePhotoLimit(format: ExportFormat): string {
  const { fileType, maxPhotoCount } = LIMITS[format];
  return `Up to ${formatCount(maxPhotoCount, 'photo')} per ${fileType}`;
}

/** Returns why the export cannot start, in the user's words, or null when it can. */
export function getRefusalMessage(
  { format, includesImages }: Pick<ExportRequest, 'format' | 'includesImages'>,
  { mistakeCount, photoCount }: ExportCounts,
): string | null {
  const { fileType, maxMistakeCount, maxPhotoCount } = LIMITS[format];

  if (mistakeCount === 0) {
    return 'No mistakes match. Choose a wider scope or include mastered ones.';
  }
  if (mistakeCount > maxMistakeCount) {
    return `A ${fileType} holds up to ${formatCount(maxMistakeCount, 'mistake')}. Choose a narrower scope or export Markdown.`;
  }
  if (includesImages && photoCount > maxPhotoCount) {
    return `A ${fileType} holds up to ${formatCount(maxPhotoCount, 'photo')}, and these mistakes have ${formatCount(photoCount, 'photo')}. Choose a narrower scope or leave out images.`;
  }
  return null;
}
