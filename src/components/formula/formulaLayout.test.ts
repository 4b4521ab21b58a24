import { parseSourceSegments } from '../../domain/formulas';
import { buildParagraphs, splitIntoWords } from './formulaLayout';

const formula = { svg: '<svg/>', width: 1, height: 1, depth: 0 };

describe('buildParagraphs', () => {
  test.each(['So $$x$$ holds', 'So\n$$x$$\nholds'])(
    'gives the display formula in %j its own paragraph',
    (text) => {
      expect(buildParagraphs(parseSourceSegments(text), () => formula)).toEqual([
        { items: ['So'], isDisplay: false },
        { items: [formula], isDisplay: true },
        { items: ['holds'], isDisplay: false },
      ]);
    },
  );

  test('keeps punctuation on the line of a display formula', () => {
    const paragraphs = buildParagraphs(parseSourceSegments('$$x$$. Next'), () => formula);

    expect(paragraphs.map(({ items }) => items)).toEqual([[formula, '.'], ['Next']]);
  });

  test('keeps a blank line', () => {
    const paragraphs = buildParagraphs(parseSourceSegments('First\n\n$x$'), () => formula);

    expect(paragraphs.map(({ items }) => items)).toEqual([['First'], [], [formula]]);
  });
});

describe('splitIntoWords', () => {
  test('keeps a formula with the punctuation that touches it', () => {
    expect(splitIntoWords(['a root (', formula, '), so'])).toEqual([
      ['a '],
      ['root '],
      ['(', formula, '), '],
      ['so'],
    ]);
  });

  test('splits between CJK characters but not before their punctuation', () => {
    expect(splitIntoWords(['已知', formula, '，求', formula, '值。'])).toEqual([
      ['已'],
      ['知'],
      [formula, '，'],
      ['求'],
      [formula],
      ['值。'],
    ]);
  });
});
