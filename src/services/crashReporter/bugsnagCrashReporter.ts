import Bugsnag from '@bugsnag/expo';

import type { CrashReporter } from './crashReporter';

/** Reports nothing when `apiKey` is not configured. */
export function createBugsnagCrashReporter(apiKey: string | undefined): CrashReporter {
  if (!apiKey) return { reportError: () => undefined, setUserId: () => undefined };

  Bugsnag.start({
    apiKey,
    enabledBreadcrumbTypes: [],
    // Messages can contain problem text, such as the parameters of a failed query.
    onError: (event) => event.errors.forEach((error) => (error.errorMessage = '')),
  });
  return {
    reportError: (error) => Bugsnag.notify(error),
    setUserId: (userId) => Bugsnag.setUser(userId ?? undefined),
  };
}
