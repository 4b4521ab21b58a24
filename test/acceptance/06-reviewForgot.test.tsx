import { screen } from '@testing-library/react-native';

import { getSchedule } from '../builders/mistakes';
import { answerCard, launchWithDueMistakes, startReview } from '../helpers/review';

test('Forgot at interval 10 and ease 2.0 sets interval 1, ease 1.8 and 1 lapse', async () => {
  const { database, ids } = await launchWithDueMistakes([
    { schedule: { intervalDays: 10, ease: 2 } },
  ]);
  await startReview();

  await answerCard('Forgot');

  await screen.findByText('All done for today');
  expect(await getSchedule(database, ids[0])).toMatchObject({
    intervalDays: 1,
    ease: 1.8,
    lapses: 1,
    status: 'learning',
  });
});
