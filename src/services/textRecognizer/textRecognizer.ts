import type { RecognitionScript } from '../../domain/capture/recognitionScripts';
import type { RecognizedLine } from '../../domain/capture/recognizedText';

export interface TextRecognizer {
  /** Runs on the device. `imageUri` must have no EXIF rotation. The lines come in any order. */
  recognizeLines(imageUri: string, script: RecognitionScript): Promise<RecognizedLine[]>;
}
