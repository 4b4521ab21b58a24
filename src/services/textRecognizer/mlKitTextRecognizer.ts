import TextRecognition, { TextRecognitionScript } from '@react-native-ml-kit/text-recognition';

import type { RecognitionScript } from '../../domain/capture/recognitionScripts';
import type { TextRecognizer } from './textRecognizer';

const ML_KIT_SCRIPTS: Record<RecognitionScript, TextRecognitionScript> = {
  Latin: TextRecognitionScript.LATIN,
  Chinese: TextRecognitionScript.CHINESE,
  Japanese: TextRecognitionScript.JAPANESE,
  Korean: TextRecognitionScript.KOREAN,
  Devanagari: TextRecognitionScript.DEVANAGARI,
};

export const mlKitTextRecognizer: TextRecognizer = {
  async recognizeLines(imageUri, script) {
    const { blocks } = await TextRecognition.recognize(imageUri, ML_KIT_SCRIPTS[script]);
    return blocks.flatMap((block) =>
      block.lines.flatMap(({ text, frame = block.frame }) => (frame ? [{ text, frame }] : [])),
    );
  },
};
