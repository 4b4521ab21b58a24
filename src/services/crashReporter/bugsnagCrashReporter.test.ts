import Bugsnag from '@bugsnag/expo';

import { openTestDatabase } from '../../../test/builders/database';
import { insertMistake } from '../../../test/builders/mistakes';
import { createBugsnagCrashReporter } from './bugsnagCrashReporter';

// The Bugsnag client is real. Only `fetch` and the native modules that it calls are replaced.
jest.mock('@react-native-community/netinfo', () => ({
  fetch: async () => ({ isConnected: true }),
  addEventListener: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///cache' } },
  Directory: jest.fn(() => ({ exists: true, list: () => [] })),
}));

const SECRET = 'Zanzibar';

let crashReporter;
let handleDelivery;
beforeAll(() => {
  jest.spyOn(console, 'debug').mockImplementation();
  jest.spyOn(console, 'info').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();
  ErrorUtils.setGlobalHandler(() => undefined);
  global.fetch = async (url, { body }) => {
    if (url.includes('notify')) handleDelivery(body);
    return { ok: true, text: async () => '' };
  };
  crashReporter = createBugsnagCrashReporter('0123456789abcdef0123456789abcdef');
});

/** Resolves with the request body that Bugsnag delivers for `error`. */
function capturePayload(error, report = crashReporter.reportError): Promise<string> {
  return new Promise((resolve) => {
    handleDelivery = resolve;
    report(error);
  });
}

async function captureEvent(error) {
  return JSON.parse(await capturePayload(error)).events[0];
}

async function createQueryError(problemText = SECRET) {
  const database = await openTestDatabase();
  await database.connection.executeScript(
    "CREATE TRIGGER reject_insert BEFORE INSERT ON mistakes BEGIN SELECT RAISE(ABORT, 'rejected'); END",
  );
  const error = await insertMistake(database, { problemText }).catch((cause) => cause);
  expect(error.message).toContain(problemText);
  return error;
}

test.each([
  `How far is ${SECRET}?`,
  `A train leaves\nat ${SECRET} station at 10:30\nWhen does it arrive?`,
  `A ship docks\n    at ${SECRET} (pier 4, 10:05:09)\nWhen did it leave?`,
  `Explain this trace:\n    at ${SECRET} (homework.js:3:05)\nWhich line fails?`,
])('omits the parameter %j of a failed query', async (problemText) => {
  expect(await capturePayload(await createQueryError(problemText))).not.toContain(SECRET);
});

test('omits the parameters of a failed query that nothing catches', async () => {
  const payload = await capturePayload(await createQueryError(), ErrorUtils.getGlobalHandler());

  expect(payload).not.toContain(SECRET);
});

test('keeps the class and the code of the cause of a failed query', async () => {
  const { exceptions } = await captureEvent(await createQueryError());

  expect(exceptions).toMatchObject([
    { errorClass: 'Error', message: '[REDACTED]' },
    { errorClass: 'SqliteError', message: 'SQLITE_CONSTRAINT_TRIGGER' },
  ]);
});

test.each([
  ['a message', new Error(SECRET)],
  ['a nested cause', new Error('', { cause: new Error('', { cause: new Error(SECRET) }) })],
  ['a string cause', new Error('', { cause: SECRET })],
  ['an object cause', new Error('', { cause: { problemText: SECRET, [SECRET]: 1 } })],
  ['a code', Object.assign(new Error(), { code: SECRET })],
  ['a stack without frames', Object.assign(new Error(SECRET), { stack: `Error: ${SECRET}\n` })],
  ['a thrown string', SECRET],
  ['a thrown object', { problemText: SECRET }],
  ['the name of a thrown object', { name: SECRET, message: '' }],
])('omits text in %s', async (_source, error) => {
  expect(await capturePayload(error)).not.toContain(SECRET);
});

test('sends no breadcrumbs', async () => {
  console.info(SECRET);
  Bugsnag.leaveBreadcrumb(SECRET);

  expect((await captureEvent(new Error())).breadcrumbs).toEqual([]);
});

test.each(['address at index.android.bundle', 'address at /Errata.app/main.jsbundle'])(
  'keeps the class and a Hermes frame in %j',
  async (file) => {
    const error = new RangeError(SECRET);
    error.stack = `RangeError: ${SECRET}\n    at applyRating (${file}:1:48213)`;

    expect((await captureEvent(error)).exceptions[0]).toMatchObject({
      errorClass: 'RangeError',
      stacktrace: [{ method: 'applyRating', file, lineNumber: 1, columnNumber: 48213 }],
    });
  },
);

test('attaches the user id after sign-in', async () => {
  crashReporter.setUserId('user-1');

  expect((await captureEvent(new Error())).user).toEqual({ id: 'user-1' });
});

test('omits the user id after sign-out', async () => {
  crashReporter.setUserId('user-1');
  crashReporter.setUserId(null);

  expect(await capturePayload(new Error())).not.toContain('user-1');
});

test.each([undefined, ''])('does not call Bugsnag when apiKey is %j', (apiKey) => {
  const start = jest.spyOn(Bugsnag, 'start');
  const notify = jest.spyOn(Bugsnag, 'notify');

  createBugsnagCrashReporter(apiKey).reportError(new Error());

  expect(start).not.toHaveBeenCalled();
  expect(notify).not.toHaveBeenCalled();
});
