import { CAPTURE_SCENARIOS } from './capture';
import { NOTEBOOK_SCENARIOS } from './notebook';
import { PLUS_SCENARIOS } from './plus';
import { REVIEW_SCENARIOS } from './review';
import { SETTINGS_SCENARIOS } from './settings';

/** Every screen in each of its states, for the screenshots and the accessibility checks. */
export const SCENARIOS = [
  ...NOTEBOOK_SCENARIOS,
  ...CAPTURE_SCENARIOS,
  ...REVIEW_SCENARIOS,
  ...PLUS_SCENARIOS,
  ...SETTINGS_SCENARIOS,
];
