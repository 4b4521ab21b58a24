import { openTestDatabase } from '../../../test/builders/database';
import { insertMistake, insertRating } from '../../../test/builders/mistakes';
import { mistakes } from '../schema/mistakes';
import { getMistake } from './mistakeDetails';
import { setMistakeDeleted, updateMistake } from './mistakeWrites';

let database;
beforeEach(async () => {
  database = await openTestDatabase();
});

const applyChanges = (id, changes) =>
  database.runTransaction((transaction) => updateMistake(transaction, id, changes));
const setDeleted = (id, deleted) =>
  database.runTransaction((transaction) => setMistakeDeleted(transaction, { id, deleted }));
const getUpdatedAt = async () => (await database.orm.select().from(mistakes).get()).updatedAt;

test('a saved mistake is read back with all of its content', async () => {
  const content = {
    problemText: 'Solve 2x = 8',
    ocrRawText: 'So1ve 2x = 8',
    wrongAnswer: 'x = 6',
    correctAnswer: 'x = 4',
    notes: 'Divide, do not subtract',
    errorType: 'concept',
    image: { id: 'problem-image', size: { width: 2000, height: 500 } },
    imageMasks: [{ left: 0, top: 0.5, width: 1, height: 0.5 }],
    answerImage: { id: 'answer-image', size: { width: 800, height: 600 } },
  };

  const id = await insertMistake(database, content);

  expect(await getMistake(database, id)).toMatchObject(content);
});

test('an update leaves the other fields unchanged', async () => {
  const id = await insertMistake(database, {
    notes: 'Note',
    tagNames: ['Midterm'],
    image: { id: 'image', size: { width: 2, height: 1 } },
  });
  const original = await getMistake(database, id);

  await applyChanges(id, { wrongAnswer: '7' });

  expect(await getMistake(database, id)).toEqual({ ...original, wrongAnswer: '7' });
});

test('an update can remove the image', async () => {
  const id = await insertMistake(database, {
    image: { id: 'image', size: { width: 2, height: 1 } },
  });

  await applyChanges(id, { image: null });

  expect((await getMistake(database, id)).image).toBeNull();
});

test('editing only the notes leaves the version of the mistake unchanged', async () => {
  const id = await insertMistake(database);
  const updatedAt = await getUpdatedAt();

  await applyChanges(id, { notes: 'New note' });

  expect(await getUpdatedAt()).toBe(updatedAt);
});

test('updatedAt grows when the clock has been set back', async () => {
  const id = await insertMistake(database);
  const updatedAt = await getUpdatedAt();
  database.clock.advanceTime({ days: -1 });

  await applyChanges(id, { problemText: 'Edited' });

  expect(await getUpdatedAt()).toBe(updatedAt + 1);
});

test('a restored mistake equals the deleted one', async () => {
  const id = await insertMistake(database, { tagNames: ['Midterm'], notes: 'Note' });
  await insertRating(database, id, 'easy');
  const original = await getMistake(database, id);
  await setDeleted(id, true);

  await setDeleted(id, false);

  expect(await getMistake(database, id)).toEqual(original);
});

test('saving an edit restores a mistake that was deleted meanwhile', async () => {
  const id = await insertMistake(database);
  await setDeleted(id, true);

  await applyChanges(id, { notes: 'Still needed' });

  expect(await getMistake(database, id)).toMatchObject({ notes: 'Still needed' });
});
