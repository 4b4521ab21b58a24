const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Entitles the app to the container `iCloud.<bundle id>`, so the development build has its own.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withICloudContainer(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    const containerIds = [`iCloud.${modConfig.ios.bundleIdentifier}`];
    Object.assign(modConfig.modResults, {
      'com.apple.developer.icloud-services': ['CloudDocuments'],
      'com.apple.developer.icloud-container-identifiers': containerIds,
      'com.apple.developer.ubiquity-container-identifiers': containerIds,
    });
    return modConfig;
  });
};
