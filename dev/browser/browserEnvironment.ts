import { loadFormulaRenderer } from '../../src/lib/formula/renderFormula';
import { expoCamera } from '../../src/services/camera/expoCamera';
import { createNetInfoConnectivity } from '../../src/services/connectivity/netInfoConnectivity';
import { createExpoImageProcessor } from '../../src/services/imageProcessor/expoImageProcessor';
import { expoLocale } from '../../src/services/locale/expoLocale';
import { expoPhotoLibrary } from '../../src/services/photoLibrary/expoPhotoLibrary';
import { createCommonStandIns } from '../common/commonStandIns';
import type { DevEnvironment } from '../devEnvironment';
import { blobMultipartForms } from './blobMultipartForms';
import { createBlobTemporaryFiles } from './blobTemporaryFiles';
import { createBrowserAuthenticator } from './browserAuthenticator';
import { createBrowserICloud } from './browserICloud';
import { browserLinking } from './browserLinking';
import { createBrowserNotifications } from './browserNotifications';
import { browserSecureStore } from './browserSecureStore';
import { browserPrinter, browserSharing } from './browserSharing';
import BrowserTimePicker from './BrowserTimePicker';
import { openCacheDocumentStore } from './cacheDocumentStore';
import { createTesseractTextRecognizer } from './tesseractTextRecognizer';

export async function createBrowserEnvironment(): Promise<DevEnvironment> {
  // In a browser MathJax is a separate download, which would fail once the page is offline.
  void loadFormulaRenderer();
  // On a phone, a multiline input grows with its text and the back camera is not mirrored.
  document.head.insertAdjacentHTML(
    'beforeend',
    '<style>textarea { field-sizing: content } video { transform: none !important }</style>',
  );
  const common = createCommonStandIns(localStorage);
  const authenticator = createBrowserAuthenticator(common.resumeApp);
  const iCloud = createBrowserICloud();
  const notifications = createBrowserNotifications(common.resumeApp);

  return {
    services: {
      ...common.services,
      appSwitcherProtection: { enable: async () => undefined, disable: async () => undefined },
      authenticator,
      camera: expoCamera,
      connectivity: createNetInfoConnectivity(),
      crashReporter: { reportError: (error) => console.warn(error), setUserId: () => undefined },
      createId: () => crypto.randomUUID(),
      documentStore: await openCacheDocumentStore(),
      haptics: { playFeedback: () => undefined },
      iCloud,
      imageProcessor: createExpoImageProcessor((uri) => URL.revokeObjectURL(uri)),
      linking: browserLinking,
      locale: expoLocale,
      multipartForms: blobMultipartForms,
      notifications,
      photoLibrary: expoPhotoLibrary,
      printer: browserPrinter,
      secureStore: browserSecureStore,
      sharing: browserSharing,
      temporaryFiles: createBlobTemporaryFiles(),
      textRecognizer: createTesseractTextRecognizer(),
      TimePicker: BrowserTimePicker,
    },
    sections: [
      ...common.sections,
      ...authenticator.sections,
      ...notifications.sections,
      iCloud.section,
    ],
  };
}
