import { saveAnalysis } from '../../src/database/analyses/analyses';
import type { Database } from '../../src/database/database';
import type { WeakPoint } from '../../src/domain/weakness';
import { createNodeShape } from '../../src/screens/knowledgeGraph/logic/nodeShape';
import { insertMistake, type MistakeSeed } from './mistakes';

const ANALYSIS = {
  cause: 'The sign of 7 was kept.',
  solutionSteps: ['Subtract 7.', 'Divide by 3.'],
  knowledgePoints: ['linear equations'],
  suggestion: 'Substitute the result.',
  model: 'test',
};

export function insertAnalysis(database: Database, mistakeId: string, analysis = ANALYSIS) {
  return database.runTransaction((transaction) => saveAnalysis(transaction, mistakeId, analysis));
}

export async function insertAnalyzedMistake(
  database: Database,
  knowledgePoints: string[],
  seed: MistakeSeed = {},
) {
  const id = await insertMistake(database, seed);
  await insertAnalysis(database, id, { ...ANALYSIS, knowledgePoints });
  return id;
}

export function buildWeakPoint(name: string, mistakeCount = 1): WeakPoint {
  return { name, mistakeCount, weakness: 1, lapseCount: 0 };
}

/** Returns a node whose radius is 17. */
export function buildGraphNode(name: string, x = 0, y = 0) {
  return { ...createNodeShape(buildWeakPoint(name), 1), x, y };
}
