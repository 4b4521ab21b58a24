import { screen } from '@testing-library/react-native';

import { saveWeakSummary } from '../../src/database/analyses/weakSummaries';
import { insertAnalyzedMistake } from '../builders/insights';
import { insertMistake } from '../builders/mistakes';
import { createSubscriberDevice } from '../builders/subscriber';
import { openTab, pressButton, selectChoice, setOnline } from '../helpers/app';
import { launchAtInsights } from '../helpers/insights';

const NEW_SUMMARY = 'Start with linear equations, then practice sign rules.';
const PREVIOUS_SUMMARY = 'Revise friction first.';

/** Creates a device with two analyzed mistakes and `PREVIOUS_SUMMARY`. */
async function createDeviceWithInsights(options?: Parameters<typeof createSubscriberDevice>[0]) {
  const device = await createSubscriberDevice(options);
  await insertAnalyzedMistake(device.database, ['factoring'], {
    problemText: 'Factor the trinomial',
    tagNames: ['Midterm'],
    errorType: 'careless',
  });
  await insertAnalyzedMistake(device.database, ['friction'], {
    problemText: 'A crate slides',
    subjectName: 'Physics',
    schedule: { repetitions: 3 },
  });
  await device.database.runTransaction((transaction) =>
    saveWeakSummary(transaction, { text: PREVIOUS_SUMMARY, topPoints: ['friction'] }),
  );
  return device;
}

test('the locked state leads a free user to the Paywall', async () => {
  await launchAtInsights(await createDeviceWithInsights({ subscription: 'free' }));

  await pressButton('Unlock Insights');

  expect(await screen.findByRole('heading', { name: 'Errata Plus' })).toBeOnTheScreen();
});

test('an empty notebook shows the empty state', async () => {
  await launchAtInsights(await createSubscriberDevice());

  expect(await screen.findByText('No patterns yet')).toBeOnTheScreen();
});

test('lists at most five knowledge points', async () => {
  const device = await createSubscriberDevice();
  await insertAnalyzedMistake(device.database, ['a', 'b', 'c', 'd', 'e', 'f']);
  await launchAtInsights(device);

  expect(await screen.findAllByRole('button', { name: /% weak$/ })).toHaveLength(5);
});

test('starts on the tags when no mistake is analyzed', async () => {
  const device = await createSubscriberDevice();
  await insertMistake(device.database, { tagNames: ['Midterm'] });
  await launchAtInsights(device);

  expect(await screen.findByLabelText('Midterm, 1 mistake, 100% weak')).toBeOnTheScreen();
});

test.each([
  ['factoring, 1 mistake, 100% weak', 'Topics'],
  ['Midterm, 1 mistake, 100% weak', 'Tags'],
  ['Careless, 1 mistake', 'Topics'],
  ['Math, 1 mistake', 'Topics'],
])('the row %j opens only its mistakes', async (rowName, choice) => {
  await launchAtInsights(await createDeviceWithInsights());
  await selectChoice(choice);

  await pressButton(rowName);

  expect(await screen.findByText('Factor the trinomial')).toBeOnTheScreen();
  expect(screen.queryByText('A crate slides')).toBeNull();
});

test('weakness is current after a mistake is marked mastered', async () => {
  await launchAtInsights(await createDeviceWithInsights());
  await screen.findByLabelText('factoring, 1 mistake, 100% weak');

  await openTab('Mistakes');
  await pressButton(/Factor the trinomial/);
  await pressButton('Mark mastered');
  await pressButton('Back');
  await openTab('Insights');

  expect(await screen.findByLabelText('factoring, 1 mistake, 0% weak')).toBeOnTheScreen();
});

describe('Generate summary', () => {
  test('replaces the previous summary', async () => {
    await launchAtInsights(await createDeviceWithInsights());

    await pressButton('Generate summary');

    expect(await screen.findByText(NEW_SUMMARY)).toBeOnTheScreen();
    expect(screen.queryByText(PREVIOUS_SUMMARY)).toBeNull();
  });

  test('shows the date of the new summary', async () => {
    const device = await createDeviceWithInsights();
    device.services.clock.advanceTime({ days: 1 });
    await launchAtInsights(device);

    await pressButton('Generate summary');

    expect(await screen.findByText('Generated Mar 10')).toBeOnTheScreen();
  });

  test('sends only the names and totals of the weak points', async () => {
    const device = await createDeviceWithInsights();
    await launchAtInsights(device);

    await pressButton('Generate summary');
    await screen.findByText(NEW_SUMMARY);

    expect(device.server.getRequestBodies('POST /summary')).toEqual([
      {
        weakPoints: [
          { name: 'factoring', kind: 'knowledgePoint', weakness: 1, mistakeCount: 1 },
          { name: 'friction', kind: 'knowledgePoint', weakness: 0.25, mistakeCount: 1 },
          { name: 'Midterm', kind: 'tag', weakness: 1, mistakeCount: 1 },
        ],
      },
    ]);
  });

  test('is busy until the server responds', async () => {
    const device = await createDeviceWithInsights();
    device.server.setDelay('POST /summary', 10_000);
    await launchAtInsights(device);

    await pressButton('Generate summary');

    expect(await screen.findByRole('button', { name: 'Writing your summary…' })).toBeBusy();
  });

  test.each([
    [500, 'Summary failed'],
    [429, 'Daily limit reached'],
  ])('status %d shows %j beside the previous summary', async (status, message) => {
    const device = await createDeviceWithInsights();
    device.server.failNext('POST /summary', status);
    await launchAtInsights(device);

    await pressButton('Generate summary');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByText(PREVIOUS_SUMMARY)).toBeOnTheScreen();
  });

  test('succeeds on Retry after a failure', async () => {
    const device = await createDeviceWithInsights();
    device.server.failNext('POST /summary', 500);
    await launchAtInsights(device);
    await pressButton('Generate summary');

    await pressButton('Retry');

    expect(await screen.findByText(NEW_SUMMARY)).toBeOnTheScreen();
  });

  test('asks for a connection when offline', async () => {
    const device = await createDeviceWithInsights();
    await launchAtInsights(device);
    await setOnline(device, false);

    await pressButton('Generate summary');

    expect(await screen.findByText('Connect to generate a summary')).toBeOnTheScreen();
  });

  test('is disabled without a knowledge point or a tag', async () => {
    const device = await createSubscriberDevice();
    await insertMistake(device.database);
    await launchAtInsights(device);

    expect(await screen.findByRole('button', { name: 'Generate summary' })).toBeDisabled();
  });
});

describe('a lapsed subscriber', () => {
  beforeEach(async () =>
    launchAtInsights(await createDeviceWithInsights({ subscription: 'lapsed' })),
  );

  test('still reads the summary', async () => {
    expect(await screen.findByText(PREVIOUS_SUMMARY)).toBeOnTheScreen();
  });

  test('gets the Paywall instead of a new summary', async () => {
    await pressButton('Generate summary');

    expect(await screen.findByRole('heading', { name: 'Errata Plus' })).toBeOnTheScreen();
  });
});
