import { loadFormulaRenderer } from '../../src/lib/renderFormula';
import { expoLocale } from '../../src/services/locale/expoLocale';
import { openExpoSqlConnection } from '../../src/services/sqlite/expoSqlConnection';
import { createCommonStandIns } from '../commonStandIns';
import type { DevEnvironment } from '../devEnvironment';
import { browserLinking } from './browserLinking';
import { openCacheDocumentStore } from './cacheDocumentStore';

export async function createBrowserEnvironment(): Promise<DevEnvironment> {
  // In a browser MathJax is a separate download, which would fail once the page is offline.
  void loadFormulaRenderer();
  const common = createCommonStandIns(localStorage);

  return {
    services: {
      ...common.services,
      crashReporter: { reportError: (error) => console.warn(error), setUserId: () => undefined },
      createId: () => crypto.randomUUID(),
      documentStore: await openCacheDocumentStore(),
      haptics: { playFeedback: () => undefined },
      linking: browserLinking,
      locale: expoLocale,
      openSqlConnection: openExpoSqlConnection,
    },
    sections: [...common.sections],
  };
}
