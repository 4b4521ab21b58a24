import fc from 'fast-check';

import { getAnalyses } from '../../src/database/analyses/analyses';
import { getLatestWeakSummary } from '../../src/database/analyses/weakSummaries';
import { listCountedLabels } from '../../src/database/labels/labelQueries';
import { getMistakes } from '../../src/database/mistakes/mistakeDetails';
import { listReviewLogs } from '../../src/database/reviews/reviewHistory';
import { toLocalDate } from '../../src/domain/dates';
import { getImagePath } from '../../src/domain/images';
import { applyReviewEvent, createReviewState } from '../../src/domain/reviewEvents';
import { normalizeName } from '../../src/domain/text';
import { selectValues, type SyncDevice } from '../builders/syncDevices';
import { createSimulation, scenarioArbitrary, type Simulation } from './simulation';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 12);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);

test.each(SEEDS)('devices converge without losing data, seed %i', async (seed) => {
  await fc.assert(fc.asyncProperty(scenarioArbitrary, runScenario), {
    seed,
    numRuns: 1,
    unbiased: true,
    endOnFailure: true,
  });
});

async function runScenario({ clockSkewHours, steps }) {
  const simulation = await createSimulation(clockSkewHours);
  for (const index of [0, 1, 2]) {
    await simulation.runStep({
      type: 'createMistake',
      deviceIndex: index,
      targetIndex: index,
      valueIndex: index,
    });
  }
  await simulation.syncUntilIdle();

  for (const step of steps) await simulation.runStep(step);
  simulation.advanceClocks({ seconds: 6 });
  await simulation.syncUntilIdle();

  const notebook = await readNotebook(simulation.devices[0]);
  expectConsistentNotebook(notebook);
  await expectNotebookOnEveryDevice(simulation, notebook);

  // The end of every retention period must not change what the user sees.
  simulation.advanceClocks({ days: 32 });
  for (const device of simulation.devices) await simulation.launchApp(device);
  await simulation.syncUntilIdle();
  await expectNotebookOnEveryDevice(simulation, notebook);
  await expectNoDependentsOfDeletedMistakes(simulation);

  for (const { database } of simulation.devices) await database.connection.close();
}

/** Returns everything that the user can see. */
async function readNotebook(device: SyncDevice) {
  const { database, documentStore } = device;
  const ids = await selectValues(device, 'select id from mistakes where not deleted order by id');
  const mistakes = await getMistakes(database, ids);
  return {
    ids,
    mistakes,
    reviewLogs: await Promise.all(ids.map((id) => listReviewLogs(database, id))),
    imageFiles: mistakes.map(({ image }) =>
      documentStore.files.get(getImagePath(image.id, 'full'))?.join(),
    ),
    analyses: await getAnalyses(database, ids),
    subjects: await listCountedLabels(database, 'subject'),
    tags: await listCountedLabels(database, 'tag'),
    summary: await getLatestWeakSummary(database),
    searchWords: await selectValues(
      device,
      'select word || mistakeCount from search_words order by word',
    ),
  };
}

function expectConsistentNotebook({ ids, mistakes, reviewLogs, subjects, tags }) {
  for (const labels of [subjects, tags]) {
    const names = labels.map(({ name }) => normalizeName(name));
    expect(names).toEqual([...new Set(names)]);
  }
  expect(mistakes.map(({ id }) => id)).toEqual(ids);
  mistakes.forEach(({ createdAt, schedule, subject }, index) => {
    const initialState = createReviewState(toLocalDate(createdAt));
    expect(schedule).toMatchObject(reviewLogs[index].reduce(applyReviewEvent, initialState));
    expect(['Unsorted', ...subjects.map(({ name }) => name)]).toContain(subject.name);
  });
}

async function expectNotebookOnEveryDevice({ devices, oracle }: Simulation, expected) {
  for (const device of devices) {
    expect(await oracle.listLostWrites(device)).toEqual([]);
    expect(await oracle.listUnexpectedRows(device)).toEqual([]);
    expect(await readNotebook(device)).toEqual(expected);
  }
}

async function expectNoDependentsOfDeletedMistakes({ cloudStore, devices }: Simulation) {
  const storedText = [...cloudStore.files]
    .filter(([name]) => /^v1\.(note|review|analysis|image)\./.test(name))
    .map(([_name, bytes]) => Buffer.from(bytes))
    .join();
  for (const device of devices) {
    const deletedIds = await selectValues(device, 'select id from mistakes where deleted');
    expect(deletedIds.filter((id) => storedText.includes(id))).toEqual([]);
  }
}
