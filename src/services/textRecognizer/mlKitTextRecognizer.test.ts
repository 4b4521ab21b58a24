import TextRecognition from '@react-native-ml-kit/text-recognition';

import { RECOGNITION_SCRIPTS } from '../../domain/capture/recognitionScripts';
import { mlKitTextRecognizer } from './mlKitTextRecognizer';

const URI = 'file:///cache/a.jpg';
const FRAME = { left: 1, top: 2, width: 30, height: 4 };

const recognize = jest.spyOn(TextRecognition, 'recognize');
const stubBlocks = (blocks) => recognize.mockResolvedValue({ text: '', blocks });

test.each(RECOGNITION_SCRIPTS)('selects the %s model', async (script) => {
  stubBlocks([]);

  await mlKitTextRecognizer.recognizeLines(URI, script);

  expect(recognize).toHaveBeenCalledWith(URI, script);
});

test('returns the lines of every block', async () => {
  stubBlocks([
    { lines: [{ text: 'a', frame: FRAME, elements: [] }] },
    { lines: [{ text: 'b', frame: FRAME, elements: [] }] },
  ]);

  expect(await mlKitTextRecognizer.recognizeLines(URI, 'Latin')).toEqual([
    { text: 'a', frame: FRAME },
    { text: 'b', frame: FRAME },
  ]);
});

test('a line without a frame takes that of its block', async () => {
  stubBlocks([{ frame: FRAME, lines: [{ text: 'a' }] }]);

  expect(await mlKitTextRecognizer.recognizeLines(URI, 'Latin')).toEqual([
    { text: 'a', frame: FRAME },
  ]);
});

test('rejects when recognition fails', async () => {
  recognize.mockRejectedValue(new Error('Text recognition failed'));

  await expect(mlKitTextRecognizer.recognizeLines(URI, 'Latin')).rejects.toThrow(
    'Text recognition failed',
  );
});
