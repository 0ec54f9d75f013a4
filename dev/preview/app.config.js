const phoneConfig = JSON.stringify(require('@bht/mobile/app.json'));
// The asset paths are relative to the phone's project.
const { expo } = JSON.parse(phoneConfig.replaceAll('"./', '"../../apps/mobile/'));

const APPLICATION_ID = 'app.bodyhealthtracker.preview';

module.exports = {
  ...expo,
  slug: `${expo.slug}-preview`,
  platforms: [...expo.platforms, 'web'],
  ios: { ...expo.ios, bundleIdentifier: APPLICATION_ID },
  android: { ...expo.android, package: APPLICATION_ID },
  web: { output: 'single' },
};
