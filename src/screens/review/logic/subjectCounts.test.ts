import { describeSubjectCounts } from './subjectCounts';

const SUBJECTS = [
  { name: 'Math', mistakeCount: 7 },
  { name: 'Physics', mistakeCount: 3 },
  { name: 'English', mistakeCount: 2 },
  { name: 'Biology', mistakeCount: 1 },
];

test.each([
  [1, '7 Math'],
  [2, '7 Math · 3 Physics'],
  [4, '7 Math · 3 Physics · 3 more'],
])('describes %i subjects as "%s"', (subjectCount, expected) => {
  expect(describeSubjectCounts(SUBJECTS.slice(0, subjectCount))).toBe(expected);
});
