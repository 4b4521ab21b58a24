import { createLine } from '../../../test/builders/recognizedLines';
import { excludeMaskedLines, joinRecognizedLines, removeProblemNumber } from './recognizedText';

describe('reading order', () => {
  test('orders lines from top to bottom, then from left to right', () => {
    const lines = [createLine('c', 140), createLine('b', 98, 400), createLine('a', 100)];
    expect(joinRecognizedLines(lines)).toBe('a b\nc');
  });

  test('does not reorder its argument', () => {
    const lines = [createLine('b', 100, 400), createLine('a', 100)];
    joinRecognizedLines(lines);
    expect(lines.map(({ text }) => text)).toEqual(['b', 'a']);
  });
});

describe('joinRecognizedLines', () => {
  test('joins a row with spaces and rows with newlines', () => {
    const lines = [
      createLine('B. 19', 140, 400),
      createLine('A. 18', 140),
      createLine('9 + 9', 100),
    ];
    expect(joinRecognizedLines(lines)).toBe('9 + 9\nA. 18 B. 19');
  });

  test.each([-10, 10])('follows rows that drift by %i pixels per fragment', (drift) => {
    const lines = ['abcd', 'efgh'].flatMap((row, rowIndex) =>
      [...row].map((text, index) =>
        createLine(text, 100 + rowIndex * 32 + index * drift, index * 180, 100),
      ),
    );
    expect(joinRecognizedLines(lines)).toBe('a b c d\ne f g h');
  });

  test('keeps stacked lines apart when skew makes their frames overlap', () => {
    expect(joinRecognizedLines([createLine('b', 110, 48), createLine('a', 100)])).toBe('a\nb');
  });

  test('omits blank lines', () => {
    expect(joinRecognizedLines([createLine(' ', 100), createLine('a ', 200)])).toBe('a');
  });

  test('returns an empty string for no lines', () => {
    expect(joinRecognizedLines([])).toBe('');
  });
});

describe('excludeMaskedLines', () => {
  const line = createLine('x = 5', 100, 0, 100);
  const createMask = (left, width) => ({ left, top: 90, width, height: 40 });

  test('drops a line that is mostly masked', () => {
    expect(excludeMaskedLines([line], [createMask(0, 60)])).toEqual([]);
  });

  test('drops a line that two masks cover together', () => {
    expect(excludeMaskedLines([line], [createMask(0, 40), createMask(60, 40)])).toEqual([]);
  });

  test('keeps a line with a masked blank', () => {
    expect(excludeMaskedLines([line], [createMask(70, 30)])).toEqual([line]);
  });

  test('counts the area under overlapping masks once', () => {
    expect(excludeMaskedLines([line], [createMask(0, 35), createMask(5, 35)])).toEqual([line]);
  });
});

describe('removeProblemNumber', () => {
  test.each([
    ['7. Solve for x', 'Solve for x'],
    ['12) Expand', 'Expand'],
    ['3、解方程', '解方程'],
  ])('removes the number of %j', (text, expectedText) => {
    expect(removeProblemNumber(text)).toBe(expectedText);
  });

  test.each(['2.5 hours pass', '1. Add\n2. Subtract', 'Choose one:\n1. Add'])(
    'keeps %j',
    (text) => {
      expect(removeProblemNumber(text)).toBe(text);
    },
  );
});
