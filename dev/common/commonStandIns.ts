import { createNetworkApiTransport } from '../../src/services/apiTransport/networkApiTransport';
import type { Services } from '../../src/services/services';
import type { DevSection, DevStorage } from '../devEnvironment';
import { sampleNotebookSection } from '../sampleNotebook/loadSampleNotebook';
import { createAdjustableClock } from './adjustableClock';
import { createAdjustableDatabase } from './adjustableDatabase';
import { getDevApiBaseUrl, testLoginSection } from './devServer';
import { createFakeBilling } from './fakeBilling';

type CommonStandIns = {
  services: Pick<
    Services,
    'apiTransport' | 'appLifecycle' | 'billing' | 'clock' | 'openSqlConnection'
  >;
  sections: DevSection[];
  /** Sends the app to the background and back. */
  resumeApp(): void;
};

/** Creates the stand-ins and panel sections that phones and browsers share. */
export function createCommonStandIns(storage: DevStorage): CommonStandIns {
  const { appLifecycle, clock, resumeApp, section: clockSection } = createAdjustableClock(storage);
  const { billing, sections: billingSections } = createFakeBilling(storage, clock);
  const { openSqlConnection, section: databaseSection } = createAdjustableDatabase(storage);
  const apiTransport = createNetworkApiTransport(getDevApiBaseUrl());

  return {
    services: { apiTransport, appLifecycle, billing, clock, openSqlConnection },
    resumeApp,
    sections: [
      sampleNotebookSection,
      databaseSection,
      clockSection,
      testLoginSection,
      ...billingSections,
    ],
  };
}
