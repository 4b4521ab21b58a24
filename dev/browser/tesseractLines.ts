import { type ImageLike, type Line, PSM, type Worker } from 'tesseract.js';

import type { RecognizedLine } from '../../src/domain/capture/recognizedText';

const MIN_LINE_CONFIDENCE = 30;
const SAUVOLA_THRESHOLDING = '2';
const CJK_SPACE_PATTERN = /(?<=[\u3000-\u9fff\uff00-\uffef]) +(?=[\u3000-\u9fff\uff00-\uffef])/g;

function convertLine({ text, bbox }: Line): RecognizedLine {
  return {
    text: text.trim().replace(CJK_SPACE_PATTERN, ''),
    frame: { left: bbox.x0, top: bbox.y0, width: bbox.x1 - bbox.x0, height: bbox.y1 - bbox.y0 },
  };
}

/** Recognizes `image` with tesseract.js, and returns lines like those of ML Kit. */
export async function recognizeLines(worker: Worker, image: ImageLike): Promise<RecognizedLine[]> {
  await worker.setParameters({
    // Sparse mode ends a line at a wide gap, so columns and answer options stay separate.
    tessedit_pageseg_mode: PSM.SPARSE_TEXT,
    // The default global threshold turns the shading of blank paper into characters.
    thresholding_method: SAUVOLA_THRESHOLDING,
  });
  const { data } = await worker.recognize(image, {}, { blocks: true });
  return (data.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .filter((line) => line.confidence >= MIN_LINE_CONFIDENCE)
    .map(convertLine);
}
