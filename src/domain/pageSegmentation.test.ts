import fc from 'fast-check';

import { createLine, createLineColumn } from '../../test/builders/recognizedLines';
import { clipFrame, getArea, getBottom, intersectFrames } from './geometry';
import { detectProblemRegions } from './pageSegmentation';

const imageSize = { width: 1000, height: 1200 };

test('returns no regions for no lines', () => {
  expect(detectProblemRegions([], imageSize)).toEqual([]);
});

test('returns no regions for a page without problem numbers', () => {
  const lines = createLineColumn(['9 January 2027', 'A bag holds', '1.5 kg or', '2.5 kg']);
  expect(detectProblemRegions(lines, imageSize)).toEqual([]);
});

test('spans the page between its margins, down to the next problem', () => {
  const [region] = detectProblemRegions(
    [createLine('1. Add', 100), createLine('2. Divide', 500)],
    imageSize,
  );
  expect(region).toEqual({ left: 40, top: 90, width: 920, height: 400 });
});

test('divides two columns at the margin of the second', () => {
  const lines = [createLine('1. Add', 100), createLine('2. Divide', 300, 550)];
  expect(detectProblemRegions(lines, imageSize)).toMatchObject([
    { left: 40, width: 500 },
    { left: 540, width: 420 },
  ]);
});

test('divides only the row whose problems are side by side', () => {
  const lines = [
    createLine('1. Add', 100),
    createLine('2. Divide', 100, 550),
    createLine('3. Expand', 300, 50, 900),
  ];
  expect(detectProblemRegions(lines, imageSize).map(({ width }) => width)).toEqual([500, 420, 920]);
});

test('divides closely spaced problems in the middle of their gap', () => {
  const [region] = detectProblemRegions(
    [createLine('1. Add', 100), createLine('2. Divide', 124)],
    imageSize,
  );
  expect(getBottom(region)).toBe(122);
});

test('extends the last problem over unrecognized working', () => {
  const [region] = detectProblemRegions([createLine('1. Add', 100)], imageSize);
  expect(getBottom(region)).toBe(520);
});

test.each(['二、填空题', 'Section B', 'Part II: Short answer'])(
  'ends a problem at the heading "%s"',
  (heading) => {
    const [region] = detectProblemRegions(
      createLineColumn(['1. Add', heading, '2. Divide']),
      imageSize,
    );
    expect(getBottom(region)).toBe(190);
  },
);

test('keeps the lettered parts of a question in its region', () => {
  const lines = createLineColumn([
    '1. Read the text',
    'Part A',
    'Why?',
    'Part B',
    'How?',
    '2. Divide',
  ]);
  const [region] = detectProblemRegions(lines, imageSize);
  expect(getBottom(region)).toBe(590);
});

test.each(['Page 1 of 4', '- 2 -', '2', '数学试卷 第1页（共4页）', 'Turn over'])(
  'ends the last problem at the footer "%s"',
  (footer) => {
    const regions = detectProblemRegions(
      [createLine('1. Add', 900), createLine(footer, 1150)],
      imageSize,
    );
    expect(regions.map(getBottom)).toEqual([1150]);
  },
);

test('does not take an answer near the bottom for a page number', () => {
  const regions = detectProblemRegions(
    [createLine('1. Add', 900), createLine('90', 1040, 200)],
    imageSize,
  );
  expect(regions.map(getBottom)).toEqual([1200]);
});

describe('for any lines', () => {
  const arbitraryLines = fc.array(
    fc.record({
      text: fc.constantFrom(
        '1. a',
        '2. b',
        '3. c',
        '4. d',
        '2',
        '3.5个',
        '(1) a',
        '二、填空题',
        'x',
      ),
      frame: fc.record({
        left: fc.nat(950),
        top: fc.nat(1190),
        width: fc.integer({ min: 10, max: 500 }),
        height: fc.integer({ min: 10, max: 60 }),
      }),
    }),
    { maxLength: 25, size: 'max' },
  );
  const assertProperty = (assertion) =>
    fc.assert(fc.property(arbitraryLines, assertion), { seed: 1, numRuns: 500 });

  test('regions lie inside the image', () => {
    assertProperty((lines) => {
      const regions = detectProblemRegions(lines, imageSize);
      expect(regions.map((region) => clipFrame(region, imageSize))).toEqual(regions);
    });
  });

  test('regions do not overlap', () => {
    assertProperty((lines) => {
      const regions = detectProblemRegions(lines, imageSize);
      const overlappingRegions = regions.filter((region) =>
        regions.some((other) => other !== region && getArea(intersectFrames(region, other)) > 0),
      );
      expect(overlappingRegions).toEqual([]);
    });
  });

  test('regions do not depend on the order of the lines', () => {
    assertProperty((lines) => {
      expect(detectProblemRegions([...lines].reverse(), imageSize)).toEqual(
        detectProblemRegions(lines, imageSize),
      );
    });
  });
});
