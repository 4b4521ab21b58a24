import { createRequiredContext } from '../../lib/createRequiredContext';

/** True while the lock hides the app. Native UI opened meanwhile would appear above the lock. */
export const [ContentHiddenProvider, useIsContentHidden] =
  createRequiredContext<boolean>('isContentHidden');
