import { randomUUID } from 'expo-crypto';

import { reactNativeAppLifecycle } from './appLifecycle/reactNativeAppLifecycle';
import { systemClock } from './clock/clock';
import { createBugsnagCrashReporter } from './crashReporter/bugsnagCrashReporter';
import { expoDocumentStore } from './documentStore/expoDocumentStore';
import { expoHaptics } from './haptics/expoHaptics';
import { expoLinking } from './linking/expoLinking';
import { expoLocale } from './locale/expoLocale';
import type { Services } from './services';
import { openExpoSqlConnection } from './sqlite/expoSqlConnection';

export function createNativeServices(): Services {
  return {
    appLifecycle: reactNativeAppLifecycle,
    clock: systemClock,
    crashReporter: createBugsnagCrashReporter(process.env.EXPO_PUBLIC_BUGSNAG_API_KEY),
    createId: randomUUID,
    documentStore: expoDocumentStore,
    haptics: expoHaptics,
    linking: expoLinking,
    locale: expoLocale,
    openSqlConnection: openExpoSqlConnection,
  };
}
