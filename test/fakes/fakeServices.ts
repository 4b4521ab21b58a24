import { createFakeAppLifecycle } from './fakeAppLifecycle';
import { createFakeAuthenticator } from './fakeAuthenticator';
import { createFakeBilling } from './fakeBilling';
import { createFakeCaptureServices } from './fakeCaptureServices';
import { createFakeClock } from './fakeClock';
import { createFakeDocumentStore } from './fakeDocumentStore';
import { createFakeICloud } from './fakeICloud';
import { fakeMultipartForms } from './fakeMultipartForms';
import { createFakeNetwork } from './fakeNetwork';
import { createFakeNotifications } from './fakeNotifications';
import { createFakeSecureStore } from './fakeSecureStore';
import { createFakeTemporaryFiles } from './fakeTemporaryFiles';
import FakeTimePicker from './FakeTimePicker';
import { createIdSequence } from './idSequence';
import { openLibsqlConnection } from './libsqlConnection';

/** Real SQLite, and a fake for every other capability of one device. */
export function createFakeServices(deviceIndex = 0) {
  const connection = openLibsqlConnection();
  const clock = createFakeClock();

  return {
    ...createFakeNetwork(),
    appLifecycle: createFakeAppLifecycle(),
    appSwitcherProtection: {
      enable: jest.fn(async () => undefined),
      disable: jest.fn(async () => undefined),
    },
    authenticator: createFakeAuthenticator(),
    billing: createFakeBilling(),
    clock,
    ...createFakeCaptureServices(),
    crashReporter: { reportError: jest.fn(), setUserId: jest.fn() },
    createId: createIdSequence(deviceIndex),
    documentStore: createFakeDocumentStore(),
    haptics: { playFeedback: jest.fn() },
    iCloud: createFakeICloud(),
    linking: {
      openSystemSettings: jest.fn(async () => undefined),
      openUrl: jest.fn(async () => undefined),
    },
    locale: {
      getLanguageTag: () => 'en-US',
      getRegionCode: () => 'US',
      uses24HourClock: () => true,
    },
    multipartForms: fakeMultipartForms,
    notifications: createFakeNotifications(),
    openSqlConnection: async () => connection,
    printer: { printToPdf: jest.fn(async () => 'file:///cache/Print/output.pdf') },
    secureStore: createFakeSecureStore(),
    sharing: { shareFile: jest.fn(async () => undefined) },
    temporaryFiles: createFakeTemporaryFiles(),
    TimePicker: FakeTimePicker,
  };
}
