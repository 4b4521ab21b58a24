const BUNDLE_ID = 'app.errata.notebook';
const CAMERA_PERMISSION = 'Errata uses the camera to photograph the problems you got wrong.';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Errata',
  slug: 'errata',
  scheme: 'errata',
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: `${__dirname}/assets/icon.png`,
  ios: {
    bundleIdentifier: BUNDLE_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: BUNDLE_ID,
    adaptiveIcon: {
      foregroundImage: `${__dirname}/assets/adaptive-icon.png`,
      backgroundColor: '#EDF1FF',
    },
  },
  plugins: [
    [
      'expo-build-properties',
      { android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] } },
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
    'expo-localization',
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
