import type { Services } from '../src/services/services';
import { createAdjustableClock } from './adjustableClock';
import type { DevSection, DevStorage } from './devEnvironment';
import { sampleNotebookSection } from './sampleNotebook/loadSampleNotebook';

type CommonStandIns = {
  services: Pick<Services, 'appLifecycle' | 'clock'>;
  sections: DevSection[];
};

/** Creates the stand-ins and panel sections that phones and browsers share. */
export function createCommonStandIns(storage: DevStorage): CommonStandIns {
  const { appLifecycle, clock, section: clockSection } = createAdjustableClock(storage);

  return {
    services: { appLifecycle, clock },
    sections: [sampleNotebookSection, clockSection],
  };
}
