import { openTestDatabase } from '../../../test/builders/database';
import { insertMistake, listTitles } from '../../../test/builders/mistakes';
import { DuplicateLabelNameError } from '../../domain/labels';
import { getMistake } from '../mistakes/mistakeDetails';
import { setMistakeDeleted } from '../mistakes/mistakeWrites';
import { listCountedLabels, listLabels } from './labelQueries';
import { createLabel, deleteSubject, deleteTag, updateLabel } from './labelWrites';

let database;
beforeEach(async () => {
  database = await openTestDatabase();
});

async function listNames(kind) {
  return (await listLabels(database, kind)).map((label) => label.name);
}

function renameSubject(subject, name) {
  return database.runTransaction((transaction) =>
    updateLabel(transaction, 'subject', { ...subject, name }),
  );
}

test('tags that differ in case and surrounding spaces are one tag', async () => {
  await insertMistake(database, { tagNames: ['Équations'] });
  await insertMistake(database, { tagNames: [' équations '] });

  expect(await listNames('tag')).toEqual(['Équations']);
});

test('stores names with punctuation intact', async () => {
  const id = await insertMistake(database, {
    subjectName: 'Math/Stats',
    tagNames: ["Hooke's law"],
  });

  expect(await getMistake(database, id)).toMatchObject({
    subject: { name: 'Math/Stats' },
    tags: [{ name: "Hooke's law" }],
  });
});

test.each([
  ['subject', 'x'.repeat(41), 'Use 40 characters or fewer'],
  ['tag', 'x'.repeat(31), 'Use 30 characters or fewer'],
  ['tag', '   ', 'Enter a name'],
])('rejects the %s name %j', async (kind, name, message) => {
  const creation = database.runTransaction((transaction) =>
    createLabel(transaction, kind, { name, color: '#5E82FF' }),
  );

  await expect(creation).rejects.toThrow(message);
});

test('new subjects receive different colors', async () => {
  await insertMistake(database, { subjectName: 'Math' });
  await insertMistake(database, { subjectName: 'Physics' });

  expect(await listLabels(database, 'subject')).toMatchObject([
    { color: '#5E82FF' },
    { color: '#F2762E' },
  ]);
});

test('rejects a rename to the name of another subject', async () => {
  await insertMistake(database, { subjectName: 'Math' });
  await insertMistake(database, { subjectName: 'Physics' });
  const [math] = await listLabels(database, 'subject');

  await expect(renameSubject(math, 'PHYSICS')).rejects.toThrow(DuplicateLabelNameError);
});

test('accepts a rename that changes only the case', async () => {
  await insertMistake(database, { subjectName: 'math' });
  const [math] = await listLabels(database, 'subject');

  await renameSubject(math, 'Math');

  expect(await listNames('subject')).toEqual(['Math']);
});

test('deleting a subject moves its mistakes to the target', async () => {
  await insertMistake(database, { subjectName: 'Math', problemText: 'A' });
  await insertMistake(database, { subjectName: 'Physics', problemText: 'B' });
  const [math, physics] = await listLabels(database, 'subject');

  await database.runTransaction((transaction) =>
    deleteSubject(transaction, { id: physics.id, targetSubjectId: math.id }),
  );

  expect(await listTitles(database, { subjectId: math.id })).toEqual(['B', 'A']);
});

test('a mistake whose subject was deleted without a target is Unsorted', async () => {
  const id = await insertMistake(database);
  const [math] = await listLabels(database, 'subject');

  await database.runTransaction((transaction) =>
    deleteSubject(transaction, { id: math.id, targetSubjectId: null }),
  );

  expect((await getMistake(database, id)).subject.name).toBe('Unsorted');
});

test('deleting a tag removes it from its mistakes', async () => {
  const id = await insertMistake(database, { tagNames: ['Final', 'Midterm'] });
  const [finalTag] = await listLabels(database, 'tag');

  await database.runTransaction((transaction) => deleteTag(transaction, finalTag.id));

  expect((await getMistake(database, id)).tags).toMatchObject([{ name: 'Midterm' }]);
});

test.each(['subject', 'tag'])('the count of a %s excludes deleted mistakes', async (kind) => {
  await insertMistake(database, { tagNames: ['Midterm'] });
  const id = await insertMistake(database, { tagNames: ['Midterm'] });

  await database.runTransaction((transaction) =>
    setMistakeDeleted(transaction, { id, deleted: true }),
  );

  expect(await listCountedLabels(database, kind)).toMatchObject([{ mistakeCount: 1 }]);
});
