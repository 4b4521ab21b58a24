/** @jest-environment ./test/timeZoneEnvironment.js */
import { listConsecutiveDates } from '../../domain/dates';
import { planReminders } from './planReminders';

declare function setTimeZone(timeZone: string): void;

beforeAll(() => setTimeZone('Europe/Berlin'));

function buildForecast(startDate: string, dueCounts: number[]) {
  return listConsecutiveDates(startDate, dueCounts.length).map((date, index) => ({
    date,
    dueCount: dueCounts[index],
  }));
}

test('adds the mistakes of earlier days to each count', () => {
  const reminders = planReminders(buildForecast('2026-03-09', [2, 0, 3]), '18:30', 0);

  expect(reminders.map(({ dueCount }) => dueCount)).toEqual([2, 2, 5]);
});

test('skips the days before the first mistake is due', () => {
  const reminders = planReminders(buildForecast('2026-03-09', [0, 0, 1]), '18:30', 0);

  expect(reminders.map(({ date }) => date)).toEqual(['2026-03-11']);
});

test.each([
  ['2026-03-09T18:29', '2026-03-09'],
  ['2026-03-09T18:30', '2026-03-10'],
])('at %s the first 18:30 reminder is on %s', (now, expectedDate) => {
  const [first] = planReminders(buildForecast('2026-03-09', [1, 0]), '18:30', Date.parse(now));

  expect(first.date).toBe(expectedDate);
});

test.each([
  ['begins', '2026-03-28', ['2026-03-28T17:30Z', '2026-03-29T16:30Z']],
  ['ends', '2026-10-24', ['2026-10-24T16:30Z', '2026-10-25T17:30Z']],
])('keeps the local time when daylight saving %s', (_change, startDate, expectedInstants) => {
  const reminders = planReminders(buildForecast(startDate, [1, 0]), '18:30', 0);

  expect(reminders.map(({ timestamp }) => timestamp)).toEqual(expectedInstants.map(Date.parse));
});

test('moves a time that daylight saving skips forward by an hour', () => {
  const [reminder] = planReminders(buildForecast('2026-03-29', [1]), '02:30', 0);

  expect(reminder.timestamp).toBe(Date.parse('2026-03-29T03:30+02:00'));
});
