import { listSubjectChoices, listTagChoices } from './labelChoices';

const buildLabels = (names) => names.map((name) => ({ id: name, name, color: '#5E82FF' }));
const getNames = (choices) => choices.map((choice) => choice.name);

test('common subjects follow the user’s own without repeating them', () => {
  expect(getNames(listSubjectChoices(buildLabels(['Latin', 'math']), ''))).toEqual([
    'Latin',
    'math',
    'Physics',
    'Chemistry',
    'Biology',
  ]);
});

test('a user with many subjects gets no suggestions', () => {
  expect(getNames(listSubjectChoices(buildLabels([...'ABCDEF']), ''))).toEqual([...'ABCDEF']);
});

test('selected tags are listed beyond the first six', () => {
  expect(getNames(listTagChoices(buildLabels([...'ABCDEFGH']), ['H', 'Z']))).toEqual([
    ...'ABCDEFHZ',
  ]);
});
