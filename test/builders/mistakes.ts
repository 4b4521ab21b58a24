import type { Database } from '../../src/database/database';
import { getMistake } from '../../src/database/mistakes/mistakeDetails';
import { listMistakes } from '../../src/database/mistakes/mistakeList';
import { createMistake } from '../../src/database/mistakes/mistakeWrites';
import { rateMistake } from '../../src/database/reviews/reviewWrites';
import { saveSchedule } from '../../src/database/reviews/schedules';
import type { MistakeFilter, MistakeInput, MistakeSort } from '../../src/domain/mistake';
import { createReviewState, type ReviewState } from '../../src/domain/reviewEvents';
import type { Rating } from '../../src/domain/scheduling';

export function buildMistakeInput(overrides: Partial<MistakeInput> = {}): MistakeInput {
  return {
    subjectName: 'Math',
    tagNames: [],
    problemText: 'Solve 3x + 7 = 22',
    ocrRawText: '',
    wrongAnswer: '',
    correctAnswer: '',
    notes: '',
    errorType: 'other',
    image: null,
    imageMasks: [],
    answerImage: null,
    ...overrides,
  };
}

export type MistakeSeed = Partial<MistakeInput> & { schedule?: Partial<ReviewState> };

/** Returns the new id. `schedule` is stored as given, without a review log behind it. */
export function insertMistake(database: Database, { schedule, ...input }: MistakeSeed = {}) {
  return database.runTransaction(async (transaction) => {
    const id = await createMistake(transaction, buildMistakeInput(input));
    if (schedule) {
      await saveSchedule(transaction, id, { ...createReviewState(transaction.today), ...schedule });
    }
    return id;
  });
}

export async function getSchedule(database: Database, mistakeId: string) {
  return (await getMistake(database, mistakeId))!.schedule;
}

export async function insertRating(database: Database, mistakeId: string, rating: Rating) {
  const { repetitions } = await getSchedule(database, mistakeId);
  const savedRating = await database.runTransaction((transaction) =>
    rateMistake(transaction, { mistakeId, rating, expectedRepetitions: repetitions }),
  );
  return savedRating!;
}

export async function listTitles(
  database: Database,
  filter: MistakeFilter = {},
  sort: MistakeSort = 'newest',
) {
  const rows = await listMistakes(database, { filter, sort });
  return rows.map((row) => row.title);
}
