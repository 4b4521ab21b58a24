import { createLine, createLineColumn } from '../../test/builders/recognizedLines';
import { detectProblemRegions } from './pageSegmentation';

/** Returns the text of the first line of each detected region. */
function detectFirstLines(lines) {
  const sortedLines = [...lines].sort((first, second) => first.frame.top - second.frame.top);
  return detectProblemRegions(lines, { width: 1000, height: 1200 }).map(
    ({ left, top, width }) =>
      sortedLines.find(
        ({ frame }) => frame.top >= top && frame.left >= left && frame.left < left + width,
      ).text,
  );
}

describe('numbering styles', () => {
  test.each([
    ['1. Add', '2. Divide'],
    ['1.Add', '2.Divide'],
    ['1) Add', '2) Divide'],
    ['(1) Add', '(2) Divide'],
    ['[1] Add', '[2] Divide'],
    ['Q1 Add', 'Q.2 Divide'],
    ['Question 1', 'QUESTION 2 (4 marks)'],
    ['Problem 1: Add', 'Problem 2: Divide'],
    ['Exercise 1', 'Exercise 2'],
    ['#1 Add', '#2 Divide'],
    ['1 Simplify', '2 Factorise'],
    ['1 Work out the area', '2 (a) Expand'],
    ['4.1 A block slides', '4.2 Find the force'],
    ['I. Add', 'II. Divide'],
    ['1、计算', '2、5个苹果'],
    ['1．计算', '2．解方程'],
    ['１．计算', '２．解方程'],
    ['（1）计算', '（2）解方程'],
    ['①计算', '②解方程'],
    ['第1题', '第 2 题'],
    ['第十题', '第十一题'],
    ['例1 计算', '【例2】解方程'],
    ['一、计算', '二、解方程'],
    ['問1 計算しなさい', '問2 解きなさい'],
  ])('begins problems at "%s" and "%s"', (first, second) => {
    expect(detectFirstLines(createLineColumn(['Unit test', first, 'x = 5', second]))).toEqual([
      first,
      second,
    ]);
  });

  test.each([
    ['(a) Expand', '(b) Factorise'],
    ['(1) Expand', '(2) Factorise'],
    ['1) Expand', '2) Factorise'],
    ['①计算', '②化简'],
    ['A. 18', 'B. 19'],
    ['I. x is even', 'II. x is prime'],
    ['1. Heat it', '2. Cool it'],
  ])('keeps "%s" and "%s" inside their problem', (first, second) => {
    expect(detectFirstLines(createLineColumn(['6. Add', first, second, '7. Divide']))).toEqual([
      '6. Add',
      '7. Divide',
    ]);
  });

  test.each([
    ['1. Choose', '2. Divide'],
    ['1) Choose', '2) Divide'],
    ['Question 1', 'Question 2'],
    ['1 Choose the true statement', '2 Work out the area'],
  ])('ignores an indented list between "%s" and "%s"', (first, second) => {
    const lines = [
      createLine(first, 50),
      ...createLineColumn(['1. Red', '2. Green', '3. Blue'], 90),
      createLine(second, 400),
    ];
    expect(detectFirstLines(lines)).toEqual([first, second]);
  });

  test('prefers problem numbers to the number of their exercise', () => {
    expect(detectFirstLines(createLineColumn(['Exercise 4', '1. Add', '2. Divide']))).toEqual([
      '1. Add',
      '2. Divide',
    ]);
  });

  test.each(['7', '7.', '(7)'])('accepts "%s" recognized as its own line', (number) => {
    expect(
      detectFirstLines([
        createLine(number, 100, 50, 20),
        createLine('Work out the area', 101, 100),
      ]),
    ).toEqual([number]);
  });
});

describe('sequence', () => {
  test.each([
    '2.5 kg of rice',
    '2.5kg',
    '2.5% of 80',
    '2.5',
    '2 apples',
    '2:30 pm',
    '3.5个',
    '19.',
  ])('begins no problem at "%s" after problem 1', (text) => {
    expect(detectFirstLines(createLineColumn(['1. Add', text]))).toEqual(['1. Add']);
  });

  test('prefers a clear number to a decimal with the same digit', () => {
    expect(detectFirstLines(createLineColumn(['2.平均每人', '3.5个', '3.解方程']))).toEqual([
      '2.平均每人',
      '3.解方程',
    ]);
  });

  test.each([
    ['text that starts with a digit', ['2.计算', '3.5名同学排队', '4.解方程']],
    ['only calculations', ['1.25×4=', '2.36÷6=', '3.12+9=']],
    ['a lost period', ['2.计算', '3建一座水池', '4某化肥厂']],
    ['a digit misread as a letter', ['4. Add', 'S. Divide']],
    ['a start at 6', ['6. Add', '7. Divide']],
    ['a gap', ['1. Add', '2. Divide', '4. Expand']],
    ['a restart without a heading', ['4. Add', '5. Divide', '1. Expand', '2. Solve']],
  ])('follows numbering with %s', (_description, texts) => {
    expect(detectFirstLines(createLineColumn(texts))).toEqual(texts);
  });

  test('follows numbering that restarts in a new section', () => {
    const lines = createLineColumn(['一、选择题', '1.甲', '二、填空题', '1.乙', '2.丙']);
    expect(detectFirstLines(lines)).toEqual(['1.甲', '1.乙', '2.丙']);
  });

  test('locates a missed number by its hanging indent', () => {
    const lines = [
      ...createLineColumn(['1. Add', '& Divide', '3. Expand']),
      createLine('A. 18', 140, 80),
      createLine('A. 4', 240, 80),
    ];
    expect(detectFirstLines(lines)).toEqual(['1. Add', '& Divide', '3. Expand']);
  });

  test('does not take a wrapped line for a missed number', () => {
    const lines = [
      createLine('1. Add', 100),
      createLine('the numbers', 125),
      createLine('x = 5', 200, 90),
      createLine('3. Expand', 300),
    ];
    expect(detectFirstLines(lines)).toEqual(['1. Add', '3. Expand']);
  });

  test('follows a margin skewed by 3 degrees', () => {
    const lines = [
      createLine('1. Add', 100, 50),
      createLine('2. Divide', 500, 71),
      createLine('3. Expand', 900, 92),
    ];
    expect(detectFirstLines(lines)).toEqual(['1. Add', '2. Divide', '3. Expand']);
  });
});

describe('columns', () => {
  test.each([
    ['down', ['1. a', '2. b'], ['3. c', '4. d']],
    ['across', ['1. a', '3. c'], ['2. b', '4. d']],
  ])('orders two columns that are numbered %s', (_direction, leftTexts, rightTexts) => {
    const lines = [
      ...createLineColumn(rightTexts, 550),
      createLine('Unit test', 30, 350),
      ...createLineColumn(leftTexts),
    ];
    expect(detectFirstLines(lines)).toEqual(['1. a', '2. b', '3. c', '4. d']);
  });

  test('accepts a second column with one problem', () => {
    const lines = [...createLineColumn(['1. a', '2. b']), createLine('3. c', 100, 550)];
    expect(detectFirstLines(lines)).toEqual(['1. a', '2. b', '3. c']);
  });

  test('does not take a number under a full-width line for a column', () => {
    const lines = [createLine('1. Add', 100, 50, 900), createLine('4.', 300, 550, 30)];
    expect(detectFirstLines(lines)).toEqual(['1. Add']);
  });

  test('does not take numbered answer blanks for a column', () => {
    const lines = [
      ...createLineColumn(['1. a', '2. b']),
      ...createLineColumn(['1. ____', '2. ____'], 650),
    ];
    expect(detectFirstLines(lines)).toEqual(['1. a', '2. b']);
  });
});
