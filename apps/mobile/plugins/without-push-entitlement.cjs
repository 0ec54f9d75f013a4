const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications adds the push entitlement, but reminders are local notifications. */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
