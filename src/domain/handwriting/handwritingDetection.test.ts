/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import { readFileSync } from 'node:fs';

import { AlphaType, ColorType, FilterMode, MipmapMode, Skia } from '@shopify/react-native-skia';

import { excludeMaskedLines } from '../capture/recognizedText';
import { fitSize, getArea, intersectFrames } from '../geometry';
import { detectHandwritingRegions, HANDWRITING_DETECTION_LONG_EDGE } from './handwritingDetection';

const BLACK = [0.15, 0.15, 0.15];
const RED = [0.9, 0.2, 0.25];
const RULE_BLUE = [0.6, 0.72, 0.92];

/** Frames in the downscaled equation.jpg. */
const printedLine = {
  text: 'Solve for x: 3x + 7 = 22',
  frame: { left: 54, top: 48, width: 238, height: 19 },
};
const blueLine = {
  text: '3x = 29, x = 29/3',
  frame: { left: 107, top: 97, width: 201, height: 29 },
};
const redLine = { text: 'X x = 5', frame: { left: 348, top: 96, width: 93, height: 25 } };
const equationLines = [printedLine, blueLine, redLine];

function loadPixels(fileName, crop) {
  const bytes = readFileSync(`${__dirname}/../../../test/photos/${fileName}`);
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
  const source = crop ?? { left: 0, top: 0, width: image.width(), height: image.height() };
  const longEdge = HANDWRITING_DETECTION_LONG_EDGE;
  const size = fitSize(source, { width: longEdge, height: longEdge });
  const [width, height] = [Math.round(size.width), Math.round(size.height)];
  const canvas = Skia.Surface.Make(width, height).getCanvas();
  canvas.drawImageRectOptions(
    image,
    Skia.XYWHRect(source.left, source.top, source.width, source.height),
    Skia.XYWHRect(0, 0, width, height),
    FilterMode.Linear,
    MipmapMode.Linear,
  );
  const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  return { width, height, data: canvas.readPixels(0, 0, { width, height, ...format }) };
}

/** Multiplies the RGB channels in `frame` by `factors`, as ink or colored light does. */
function tintFrame({ data, width }, frame, factors) {
  for (let y = frame.top; y < frame.top + frame.height; y++) {
    for (let x = frame.left; x < frame.left + frame.width; x++) {
      factors.forEach((factor, channel) => {
        data[(y * width + x) * 4 + channel] *= factor;
      });
    }
  }
}

function getMaskedFraction({ frame }, masks) {
  return (
    Math.max(0, ...masks.map((mask) => getArea(intersectFrames(frame, mask)))) / getArea(frame)
  );
}

test('covers a blue answer and its red correction completely', () => {
  const masks = detectHandwritingRegions(loadPixels('equation.jpg'), equationLines);
  expect(equationLines.map((line) => getMaskedFraction(line, masks))).toEqual([0, 1, 1]);
});

test('separates handwriting from print without recognized lines', () => {
  const masks = detectHandwritingRegions(loadPixels('equation.jpg'), []);
  expect(equationLines.map((line) => getMaskedFraction(line, masks))).toEqual([0, 1, 1]);
});

test('returns one mask per answer of a whole page', () => {
  expect(detectHandwritingRegions(loadPixels('marked-page.jpg'), [])).toHaveLength(5);
});

test.each([
  [2, { top: 412, height: 284 }, { left: 76, top: 106, width: 184, height: 32 }],
  [4, { top: 979, height: 222 }, { left: 71, top: 71, width: 307, height: 36 }],
  [5, { top: 1201, height: 449 }, { left: 69, top: 143, width: 255, height: 32 }],
])('covers the answer in the crop of problem %i', (_number, rows, answerFrame) => {
  const masks = detectHandwritingRegions(
    loadPixels('marked-page.jpg', { left: 67, width: 1367, ...rows }),
    [],
  );
  expect(getMaskedFraction({ frame: answerFrame }, masks)).toBe(1);
});

test.each([
  ['warm', [1, 0.95, 0.7]],
  ['blue', [0.7, 0.85, 1]],
  ['dim', [0.5, 0.5, 0.5]],
])('masks only handwriting in %s light', (_light, factors) => {
  const pixels = loadPixels('equation.jpg');
  tintFrame(pixels, { left: 0, top: 0, width: pixels.width, height: pixels.height }, factors);
  const masks = detectHandwritingRegions(pixels, equationLines);
  expect(excludeMaskedLines(equationLines, masks)).toEqual([printedLine]);
});

describe('on paper with blue rules', () => {
  function loadRuledPixels(fileName) {
    const pixels = loadPixels(fileName);
    for (let top = 10; top < 200; top += 28) {
      tintFrame(pixels, { left: 0, top, width: pixels.width, height: 2 }, RULE_BLUE);
    }
    return pixels;
  }

  test('masks handwriting that touches a rule', () => {
    const masks = detectHandwritingRegions(loadRuledPixels('equation.jpg'), equationLines);
    expect(excludeMaskedLines(equationLines, masks)).toEqual([printedLine]);
  });

  test('does not mask the rules', () => {
    expect(detectHandwritingRegions(loadRuledPixels('blank.jpg'), [])).toEqual([]);
  });
});

test('does not mask a printed line that a red stroke crosses', () => {
  const pixels = loadPixels('equation.jpg');
  for (let step = 0; step < 36; step++) {
    tintFrame(pixels, { left: 180 + step, top: 78 - step, width: 5, height: 1 }, RED);
  }
  expect(getMaskedFraction(printedLine, detectHandwritingRegions(pixels, equationLines))).toBe(0);
});

test('does not merge masks over unrecognized print', () => {
  const pixels = loadPixels('equation.jpg');
  const frame = { left: 326, top: 104, width: 3, height: 14 };
  tintFrame(pixels, frame, BLACK);
  expect(getMaskedFraction({ frame }, detectHandwritingRegions(pixels, equationLines))).toBe(0);
});

test('does not mask colored type, banners or diagrams', () => {
  expect(detectHandwritingRegions(loadPixels('colored-print.jpg'), [])).toEqual([]);
});

test('does not mask a colored line that reads as a heading', () => {
  const heading = { ...blueLine, text: 'Example 2' };
  const masks = detectHandwritingRegions(loadPixels('equation.jpg'), [printedLine, heading]);
  expect(getMaskedFraction(heading, masks)).toBe(0);
});

test('does not mask color above the first printed line', () => {
  const line = { text: 'Solve', frame: { left: 54, top: 170, width: 238, height: 19 } };
  expect(detectHandwritingRegions(loadPixels('equation.jpg'), [line])).toEqual([]);
});

test('does not mask a blue shadow', () => {
  const pixels = loadPixels('blank.jpg');
  for (let top = 0; top < pixels.height; top++) {
    tintFrame(pixels, { left: 0, top, width: 100 + top, height: 1 }, [0.5, 0.55, 0.7]);
  }
  expect(detectHandwritingRegions(pixels, [])).toEqual([]);
});

test('returns no masks for blank paper', () => {
  expect(detectHandwritingRegions(loadPixels('blank.jpg'), [])).toEqual([]);
});
