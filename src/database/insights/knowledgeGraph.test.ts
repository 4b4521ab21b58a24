import { openTestDatabase, type TestDatabase } from '../../../test/builders/database';
import { insertAnalyzedMistake } from '../../../test/builders/insights';
import { listLabels } from '../labels/labelQueries';
import { setMistakeDeleted } from '../mistakes/mistakeWrites';
import { getKnowledgeGraph } from './knowledgeGraph';

let database: TestDatabase;
beforeEach(async () => {
  database = await openTestDatabase();
});

test('joins two points once however many mistakes they share', async () => {
  await insertAnalyzedMistake(database, ['limits', 'series']);
  await insertAnalyzedMistake(database, ['series', 'limits']);
  await insertAnalyzedMistake(database, ['vectors']);

  expect((await getKnowledgeGraph(database)).edges).toEqual([
    { source: 'limits', target: 'series' },
  ]);
});

test('omits the edges of a deleted mistake', async () => {
  await insertAnalyzedMistake(database, ['limits']);
  await insertAnalyzedMistake(database, ['series']);
  const id = await insertAnalyzedMistake(database, ['limits', 'series']);
  await database.runTransaction((transaction) =>
    setMistakeDeleted(transaction, { id, deleted: true }),
  );

  expect((await getKnowledgeGraph(database)).edges).toEqual([]);
});

test('counts only the mistakes of subjectId', async () => {
  await insertAnalyzedMistake(database, ['vectors'], { subjectName: 'Math' });
  const [math] = await listLabels(database, 'subject');
  await insertAnalyzedMistake(database, ['vectors', 'friction'], { subjectName: 'Physics' });

  expect(await getKnowledgeGraph(database, math!.id)).toMatchObject({
    points: [{ name: 'vectors', mistakeCount: 1 }],
    edges: [],
    totalPointCount: 1,
  });
});

describe('with 151 points', () => {
  beforeEach(async () => {
    const names = Array.from({ length: 150 }, (_, index) => `topic ${index}`);
    await insertAnalyzedMistake(database, names);
    await insertAnalyzedMistake(database, [...names, 'smallest']);
  });

  test('omits the smallest point', async () => {
    const { points } = await getKnowledgeGraph(database);

    expect(points.map(({ mistakeCount }) => mistakeCount)).toEqual(Array(150).fill(2));
  });

  test('omits the edges of the smallest point', async () => {
    expect((await getKnowledgeGraph(database)).edges).toHaveLength(11_175);
  });
});
