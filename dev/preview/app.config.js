const { expo } = require('@bht/mobile/app.json');

const APPLICATION_ID = 'app.bodyhealthtracker.preview';

module.exports = {
  ...expo,
  slug: `${expo.slug}-preview`,
  platforms: [...expo.platforms, 'web'],
  ios: { ...expo.ios, bundleIdentifier: APPLICATION_ID },
  android: { ...expo.android, package: APPLICATION_ID },
  web: { output: 'single' },
};
