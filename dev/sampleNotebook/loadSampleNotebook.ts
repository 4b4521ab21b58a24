import { parseISO } from 'date-fns/parseISO';
import { Asset } from 'expo-asset';

import { saveAnalysis } from '../../src/database/analyses/analyses';
import { openDatabase, type Transaction } from '../../src/database/database';
import { createMistake } from '../../src/database/mistakes/mistakeWrites';
import { rateMistake } from '../../src/database/reviews/reviewWrites';
import { addCalendarDays, countDaysBetween, type LocalDate } from '../../src/domain/dates';
import { getImagePath, IMAGE_VARIANTS, type StoredImage } from '../../src/domain/images';
import { applyRating, createSchedule } from '../../src/domain/scheduling';
import type { Services } from '../../src/services/services';
import type { DevSection } from '../devEnvironment';
import { BIOLOGY_MISTAKES } from './biology';
import { CHEMISTRY_MISTAKES } from './chemistry';
import { ENGLISH_MISTAKES } from './english';
import { LONG_TEXT_SAMPLES_BY_SUBJECT } from './longText';
import { MATH_MISTAKES } from './math';
import { PHYSICS_MISTAKES } from './physics';
import type { SampleMistake } from './sampleMistake';

const SAMPLES_BY_SUBJECT = {
  Math: MATH_MISTAKES,
  Physics: PHYSICS_MISTAKES,
  Chemistry: CHEMISTRY_MISTAKES,
  English: ENGLISH_MISTAKES,
  Biology: BIOLOGY_MISTAKES,
};

// Every sample photo has this size, and its handwriting inside this mask.
const PHOTO_SIZE = { width: 960, height: 380 };
const ANSWER_MASK = { left: 0.04, top: 0.5, width: 0.92, height: 0.42 };

export const sampleNotebookSection: DevSection = {
  title: 'Notebook',
  actions: [
    {
      label: 'Load sample notebook',
      run: (services) => loadSamples(services, SAMPLES_BY_SUBJECT),
      restartsApp: true,
    },
    {
      label: 'Load long text',
      run: (services) => loadSamples(services, LONG_TEXT_SAMPLES_BY_SUBJECT),
      restartsApp: true,
    },
  ],
};

async function loadSamples(
  services: Services,
  samplesBySubject: Record<string, SampleMistake[]>,
): Promise<void> {
  const database = await openDatabase(services);

  for (const [subjectName, samples] of Object.entries(samplesBySubject)) {
    await database.runTransaction(async (transaction) => {
      for (const sample of samples) await insertSample(transaction, services, subjectName, sample);
    });
  }
}

async function insertSample(
  transaction: Transaction,
  services: Services,
  subjectName: string,
  sample: SampleMistake,
): Promise<void> {
  const { photo, ratings, dueInDays, analysis, ...content } = sample;
  const creationDate = getCreationDate({ ratings, dueInDays }, transaction.today);
  const image = photo === undefined ? null : await importPhoto(services, photo);

  const mistakeId = await createMistake(backdateTransaction(transaction, creationDate), {
    notes: '',
    ocrRawText: '',
    answerImage: null,
    ...content,
    subjectName,
    image,
    imageMasks: image ? [ANSWER_MASK] : [],
  });
  if (analysis) await saveAnalysis(transaction, mistakeId, { ...analysis, model: 'sample' });

  let schedule = createSchedule(creationDate);
  for (const rating of ratings) {
    await rateMistake(backdateTransaction(transaction, schedule.dueAt), {
      mistakeId,
      rating,
      expectedRepetitions: schedule.repetitions,
    });
    schedule = applyRating(schedule, rating, schedule.dueAt);
  }
}

function getCreationDate(
  { ratings, dueInDays }: Pick<SampleMistake, 'ratings' | 'dueInDays'>,
  today: LocalDate,
): LocalDate {
  const { dueAt } = ratings.reduce(
    (schedule, rating) => applyRating(schedule, rating, schedule.dueAt),
    createSchedule(today),
  );
  return addCalendarDays(today, dueInDays - countDaysBetween(today, dueAt));
}

function backdateTransaction(transaction: Transaction, date: LocalDate): Transaction {
  return { ...transaction, now: parseISO(date).getTime(), today: date };
}

async function importPhoto(
  { createId, documentStore }: Services,
  assetModule: number,
): Promise<StoredImage> {
  const id = createId();
  const { localUri, uri } = await Asset.fromModule(assetModule).downloadAsync();
  for (const variant of IMAGE_VARIANTS) {
    await documentStore.importFile(localUri ?? uri, getImagePath(id, variant));
  }
  return { id, size: PHOTO_SIZE };
}
