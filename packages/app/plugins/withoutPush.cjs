const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

const dropPush = config => {
  delete config.modResults['aps-environment'];
  return config;
};

const dropFetch = config => {
  const plist = config.modResults;
  plist.UIBackgroundModes = plist.UIBackgroundModes.filter(
    mode => mode !== 'fetch'
  );
  return config;
};

/**
 * Takes back the push entitlement and background fetch, which
 * expo-notifications and expo-task-manager add and the app never uses. Plugins
 * act in reverse order, so this one is first in app.json.
 */
module.exports = config =>
  withInfoPlist(withEntitlementsPlist(config, dropPush), dropFetch);
