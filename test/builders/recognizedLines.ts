import type { RecognizedLine } from '../../src/domain/capture/recognizedText';

/** Creates a recognized line that is 20 pixels high. */
export function createLine(text: string, top: number, left = 50, width = 300): RecognizedLine {
  return { text, frame: { left, top, width, height: 20 } };
}

/** Creates one line per text, with tops at 100, 200, 300 and so on. */
export function createLineColumn(texts: readonly string[], left = 50): RecognizedLine[] {
  return texts.map((text, index) => createLine(text, (index + 1) * 100, left));
}
