import { fireEvent, screen } from '@testing-library/react-native';

import type { SubscriptionState } from '../../src/domain/account/entitlement';
import { insertAnalyzedMistake } from '../builders/insights';
import { createSubscriberDevice } from '../builders/subscriber';
import { pressButton, selectChoice } from '../helpers/app';
import { CANVAS_CENTER, launchAtInsights, tapCanvas, waitForGraph } from '../helpers/insights';

/** Saves one mistake per subject, such as "Math problem", and opens the graph. */
async function launchAtGraph(
  pointsBySubject: Record<string, string[]>,
  subscription?: SubscriptionState,
) {
  const device = await createSubscriberDevice({ subscription });
  for (const [subjectName, points] of Object.entries(pointsBySubject)) {
    await insertAnalyzedMistake(device.database, points, {
      subjectName,
      problemText: `${subjectName} problem`,
    });
  }
  await launchAtInsights(device);
  await pressButton(/^Knowledge graph/);
}

test('shows the empty state when no mistake has a knowledge point', async () => {
  await launchAtGraph({ Math: [] });

  expect(
    await screen.findByText('Analyze at least one mistake to build your graph.'),
  ).toBeOnTheScreen();
});

test.each(['active', 'lapsed'] as const)(
  'tapping a node lists its mistakes when the subscription is %s',
  async (subscription) => {
    await launchAtGraph({ Math: ['factoring'], Physics: [] }, subscription);
    await waitForGraph();

    await tapCanvas(CANVAS_CENTER);

    expect(await screen.findByText('Math problem')).toBeOnTheScreen();
    expect(screen.queryByText('Physics problem')).toBeNull();
  },
);

test('tapping the background closes the list of mistakes', async () => {
  await launchAtGraph({ Math: ['factoring'] });
  await waitForGraph();
  await tapCanvas(CANVAS_CENTER);
  await screen.findByText('Math problem');

  await tapCanvas({ x: 5, y: 5 });

  expect(screen.queryByText('Math problem')).toBeNull();
});

test('a screen reader can activate a node', async () => {
  await launchAtGraph({ Math: ['factoring'], Physics: ['friction'] });
  await waitForGraph();

  fireEvent(screen.getByLabelText('friction, 1 mistake, 100% weak'), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });

  expect(await screen.findByText('Physics problem')).toBeOnTheScreen();
});

test('the subject filter leaves only the nodes of that subject', async () => {
  await launchAtGraph({ Math: ['factoring'], Physics: ['friction'] });

  await selectChoice('Physics');
  await waitForGraph();

  expect(screen.getByRole('button', { name: /% weak$/ })).toHaveTextContent(/friction/);
});

test('says so when the selected subject has no knowledge points', async () => {
  await launchAtGraph({ Math: ['factoring'], Physics: [] });

  await selectChoice('Physics');

  expect(await screen.findByText('No topics in this subject yet')).toBeOnTheScreen();
});

test('a row of the list opens its mistakes in the selected subject', async () => {
  await launchAtGraph({ Math: ['vectors'], Physics: ['vectors'] });
  await pressButton('Show as list');
  await selectChoice('Physics');

  await pressButton('vectors, 1 mistake, 100% weak');

  expect(await screen.findByText('Physics problem')).toBeOnTheScreen();
  expect(screen.queryByText('Math problem')).toBeNull();
});

test('says so when the graph omits knowledge points', async () => {
  await launchAtGraph({ Math: Array.from({ length: 151 }, (_, index) => `topic ${index}`) });

  expect(await screen.findByText('Showing the 150 largest of 151 topics')).toBeOnTheScreen();
});
