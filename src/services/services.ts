import type { AppLifecycle } from './appLifecycle/appLifecycle';
import type { Clock } from './clock/clock';
import type { CrashReporter } from './crashReporter/crashReporter';
import type { DocumentStore } from './documentStore/documentStore';
import type { Haptics } from './haptics/haptics';
import type { Linking } from './linking/linking';
import type { Locale } from './locale/locale';
import type { SqlConnection } from './sqlite/sqlConnection';

/** Every device capability that the app uses. The entry point passes them to `App`. */
export type Services = {
  appLifecycle: AppLifecycle;
  clock: Clock;
  crashReporter: CrashReporter;
  createId(): string;
  documentStore: DocumentStore;
  haptics: Haptics;
  linking: Linking;
  locale: Locale;
  openSqlConnection(): Promise<SqlConnection>;
};
