import Bugsnag from '@bugsnag/expo';

import type { CrashReporter } from './crashReporter';
import { redactEvent } from './redactEvent';

/** Reports nothing when `apiKey` is not configured. No report contains the user's text. */
export function createBugsnagCrashReporter(apiKey: string | undefined): CrashReporter {
  if (!apiKey) return { reportError: () => undefined, setUserId: () => undefined };

  Bugsnag.start({
    apiKey,
    // Breadcrumbs record console arguments and URLs.
    enabledBreadcrumbTypes: [],
    maxBreadcrumbs: 0,
    // Bugsnag copies a thrown value or a cause that is not an Error into the metadata.
    redactedKeys: [/.*/],
    onError: redactEvent,
  });
  return {
    reportError: (error) => Bugsnag.notify(error),
    setUserId: (userId) => Bugsnag.setUser(userId ?? undefined),
  };
}
