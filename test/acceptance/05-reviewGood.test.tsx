import { screen } from '@testing-library/react-native';

import { listReviewLogs } from '../../src/database/reviews/reviewHistory';
import { getSchedule } from '../builders/mistakes';
import {
  answerCard,
  launchWithDueMistakes,
  pressFooterButton,
  startReview,
} from '../helpers/review';

let device;

beforeEach(async () => {
  device = await launchWithDueMistakes([
    { schedule: { intervalDays: 1, ease: 2.5, dueAt: '2026-03-09' } },
  ]);
  await startReview();
  await answerCard('Good');
  await screen.findByText('All done for today');
});

test('Good at interval 1 and ease 2.5 moves the due date 3 days ahead', async () => {
  expect(await getSchedule(device.database, device.ids[0])).toMatchObject({
    intervalDays: 3,
    dueAt: '2026-03-12',
  });
});

test('Good logs one review', async () => {
  expect(await listReviewLogs(device.database, device.ids[0])).toMatchObject([
    { type: 'good', reviewedOn: '2026-03-09', intervalAfter: 3 },
  ]);
});

test('the Review tab then names the date of the next review', async () => {
  await pressFooterButton('Done');

  expect(await screen.findByText('Nothing due — next review on Mar 12.')).toBeOnTheScreen();
});
