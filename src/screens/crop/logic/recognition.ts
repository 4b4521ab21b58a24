import { FULL_FRAME, type PhotoCrop, type Recognition } from '../../../domain/capture/capture';
import type { RecognitionScript } from '../../../domain/capture/recognitionScripts';
import {
  excludeMaskedLines,
  joinRecognizedLines,
  type RecognizedLine,
  removeProblemNumber,
} from '../../../domain/capture/recognizedText';
import { denormalizeFrame, type Frame, normalizeFrame } from '../../../domain/geometry';
import {
  detectHandwritingRegions,
  HANDWRITING_DETECTION_LONG_EDGE,
} from '../../../domain/handwriting/handwritingDetection';
import { type ImageFile, MAX_LONG_EDGE_PIXELS } from '../../../domain/images';
import { detectProblemRegions } from '../../../domain/pageSegmentation';
import type { Services } from '../../../services/services';

/** Never rejects: without text or suggested masks, the user can still type and draw them. */
export async function recognizeProblem(
  services: Services,
  image: ImageFile,
  script: RecognitionScript,
): Promise<Recognition> {
  // On iOS, ML Kit also rejects a photo that merely has no text.
  const lines = await services.textRecognizer.recognizeLines(image.uri, script).catch(() => []);
  const masks = await suggestMasks(services, image, lines).catch((error: Error) => {
    services.crashReporter.reportError(error);
    return [];
  });
  const unmaskedLines = excludeMaskedLines(
    lines,
    masks.map((mask) => denormalizeFrame(mask, image)),
  );

  return {
    rawText: joinRecognizedLines(lines),
    unmaskedText: removeProblemNumber(joinRecognizedLines(unmaskedLines)),
    masks,
  };
}

/** Returns a frame for each numbered problem, in fractions of the whole rotated source of `crop`. */
export async function recognizeRegions(
  { imageProcessor, textRecognizer }: Services,
  crop: PhotoCrop,
  script: RecognitionScript,
): Promise<Frame[]> {
  const page = await imageProcessor.cropImage(
    { ...crop, frame: FULL_FRAME },
    MAX_LONG_EDGE_PIXELS.full,
  );
  try {
    const lines = await textRecognizer.recognizeLines(page.uri, script);
    return detectProblemRegions(lines, page).map((region) => normalizeFrame(region, page));
  } finally {
    await imageProcessor.removeImage(page.uri);
  }
}

async function suggestMasks(
  { imageProcessor }: Services,
  image: ImageFile,
  lines: RecognizedLine[],
): Promise<Frame[]> {
  const pixels = await imageProcessor.readPixels(image, HANDWRITING_DETECTION_LONG_EDGE);
  const scaledLines = lines.map(({ text, frame }) => ({
    text,
    frame: denormalizeFrame(normalizeFrame(frame, image), pixels),
  }));
  return detectHandwritingRegions(pixels, scaledLines).map((mask) => normalizeFrame(mask, pixels));
}
