import { createFakeAppLifecycle } from './fakeAppLifecycle';
import { createFakeClock } from './fakeClock';
import { createFakeDocumentStore } from './fakeDocumentStore';
import { createIdSequence } from './idSequence';
import { openLibsqlConnection } from './libsqlConnection';

/** Real SQLite, and a fake for every other capability of one device. */
export function createFakeServices(deviceIndex = 0) {
  const connection = openLibsqlConnection();
  const clock = createFakeClock();

  return {
    appLifecycle: createFakeAppLifecycle(),
    clock,
    crashReporter: { reportError: jest.fn(), setUserId: jest.fn() },
    createId: createIdSequence(deviceIndex),
    documentStore: createFakeDocumentStore(),
    haptics: { playFeedback: jest.fn() },
    linking: {
      openSystemSettings: jest.fn(async () => undefined),
      openUrl: jest.fn(async () => undefined),
    },
    locale: { getLanguageTag: () => 'en-US', getRegionCode: () => 'US' },
    openSqlConnection: async () => connection,
  };
}
