const path = require('node:path');
const { getConfig } = require('expo/config');

const { name, slug, scheme, version, orientation, userInterfaceStyle, ios, android } = getConfig(
  path.join(__dirname, '..'),
  { skipPlugins: true },
).exp;

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
};
