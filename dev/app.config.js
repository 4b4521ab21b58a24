const config = require('../app.config');

/**
 * The development build is a separate app, so sample data and the advanced clock never reach a
 * real notebook.
 *
 * @type {import('expo/config').ExpoConfig}
 */
module.exports = {
  ...config,
  name: 'Errata Dev',
  slug: 'errata-dev',
  scheme: 'errata-dev',
  platforms: [...config.platforms, 'web'],
  ios: {
    ...config.ios,
    bundleIdentifier: `${config.ios.bundleIdentifier}.dev`,
    // Metro and the development server use cleartext HTTP.
    infoPlist: {
      ...config.ios.infoPlist,
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
    },
  },
  android: { ...config.android, package: `${config.android.package}.dev` },
  web: { favicon: config.icon },
};
