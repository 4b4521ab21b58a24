const { pathToFileURL } = require('node:url');

const BUNDLE_ID = 'app.errata.notebook';
const CAMERA_PERMISSION = 'Errata uses the camera to photograph the problems you got wrong.';

/** It is absolute, because the development app's Gradle project is one directory deeper. */
const NOTIFEE_MAVEN_URL = new URL(
  'android/libs',
  pathToFileURL(require.resolve('@notifee/react-native/package.json')),
).href;

/**
 * Libraries declare these for features that Errata does not use. DETECT_SCREEN_CAPTURE is not among
 * them, because expo-screen-capture needs it at launch from Android 14.
 */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NOTIFICATION_POLICY',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Errata',
  slug: 'errata',
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: `${__dirname}/assets/icon.png`,
  ios: {
    bundleIdentifier: BUNDLE_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // Expo's template allows cleartext connections on the local network.
    infoPlist: { NSAppTransportSecurity: { NSAllowsLocalNetworking: false } },
  },
  android: {
    package: BUNDLE_ID,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: `${__dirname}/assets/adaptive-icon.png`,
      backgroundColor: '#EDF1FF',
    },
  },
  plugins: [
    [
      'expo-build-properties',
      {
        android: { extraMavenRepos: [NOTIFEE_MAVEN_URL] },
        // The iOS 27 SDK requires the scene lifecycle.
        ios: { enableSceneSupport: true },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Errata adds the photos you choose to your notebook.',
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
      },
    ],
    [
      'expo-local-authentication',
      { faceIDPermission: 'Errata uses Face ID to keep your notebook private.' },
    ],
    // A right-to-left layout swaps `left` and `right`, which would move masks off their answers.
    ['expo-localization', { supportsRTL: false }],
    // Its Android backup rules would leave out the database and the photos.
    ['expo-secure-store', { configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: `${__dirname}/assets/splash.png`,
        imageWidth: 180,
        backgroundColor: '#F6F7FB',
        dark: { backgroundColor: '#0E1120' },
      },
    ],
    'expo-sqlite',
    require.resolve('./plugins/withICloudContainer'),
    require.resolve('./plugins/withNotificationIcon'),
  ],
};
