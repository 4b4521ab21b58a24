import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { iCloudModule } from '../../modules/icloud';
import { storeKit } from '../../modules/store-kit';
import { createNetworkApiTransport } from './apiTransport/networkApiTransport';
import { reactNativeAppLifecycle } from './appLifecycle/reactNativeAppLifecycle';
import { expoAppSwitcherProtection } from './appSwitcherProtection/expoAppSwitcherProtection';
import { expoAuthenticator } from './authenticator/expoAuthenticator';
import { createStoreKitBilling } from './billing/storeKitBilling';
import { expoCamera } from './camera/expoCamera';
import { systemClock } from './clock/clock';
import { createNetInfoConnectivity } from './connectivity/netInfoConnectivity';
import { createBugsnagCrashReporter } from './crashReporter/bugsnagCrashReporter';
import { expoDocumentStore } from './documentStore/expoDocumentStore';
import { removeFileAtUri } from './expoFileSystem';
import { expoHaptics } from './haptics/expoHaptics';
import { createNativeICloud } from './iCloud/nativeICloud';
import { createExpoImageProcessor } from './imageProcessor/expoImageProcessor';
import { expoLinking } from './linking/expoLinking';
import { expoLocale } from './locale/expoLocale';
import { createReactNativeMultipartForms } from './multipartForms/reactNativeMultipartForms';
import { createNotifeeNotifications } from './notifications/notifeeNotifications';
import { expoPhotoLibrary } from './photoLibrary/expoPhotoLibrary';
import { expoPrinter } from './printer/expoPrinter';
import { expoSecureStore } from './secureStore/expoSecureStore';
import type { Services } from './services';
import { expoSharing } from './sharing/expoSharing';
import { openExpoSqlConnection } from './sqlite/expoSqlConnection';
import { expoTemporaryFiles } from './temporaryFiles/expoTemporaryFiles';
import { mlKitTextRecognizer } from './textRecognizer/mlKitTextRecognizer';
import AndroidTimePicker from './timePicker/AndroidTimePicker';
import IosTimePicker from './timePicker/IosTimePicker';

export function createNativeServices(): Services {
  return {
    apiTransport: createNetworkApiTransport(process.env.EXPO_PUBLIC_API_BASE_URL),
    appLifecycle: reactNativeAppLifecycle,
    appSwitcherProtection: expoAppSwitcherProtection,
    authenticator: expoAuthenticator,
    billing: createStoreKitBilling(storeKit),
    camera: expoCamera,
    clock: systemClock,
    // NetInfo must be configured before Bugsnag subscribes to it.
    connectivity: createNetInfoConnectivity(),
    crashReporter: createBugsnagCrashReporter(process.env.EXPO_PUBLIC_BUGSNAG_API_KEY),
    createId: randomUUID,
    documentStore: expoDocumentStore,
    haptics: expoHaptics,
    iCloud: iCloudModule && createNativeICloud(iCloudModule),
    imageProcessor: createExpoImageProcessor(removeFileAtUri),
    linking: expoLinking,
    locale: expoLocale,
    multipartForms: createReactNativeMultipartForms(expoTemporaryFiles),
    notifications: createNotifeeNotifications(),
    openSqlConnection: openExpoSqlConnection,
    photoLibrary: expoPhotoLibrary,
    printer: expoPrinter,
    secureStore: expoSecureStore,
    sharing: expoSharing,
    temporaryFiles: expoTemporaryFiles,
    textRecognizer: mlKitTextRecognizer,
    TimePicker: Platform.OS === 'ios' ? IosTimePicker : AndroidTimePicker,
  };
}
