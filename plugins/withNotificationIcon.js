const { cp } = require('node:fs/promises');
const { join } = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

const SOURCE_PATH = join(__dirname, '../assets/notification-icon.xml');
const DRAWABLE_PATH = 'app/src/main/res/drawable/notification_icon.xml';

/**
 * Adds the status bar icon of reminders. Android draws only an icon's alpha channel, so Notifee's
 * default, the launcher icon, would be a blank shape.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withNotificationIcon(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      await cp(SOURCE_PATH, join(modConfig.modRequest.platformProjectRoot, DRAWABLE_PATH));
      return modConfig;
    },
  ]);
};
