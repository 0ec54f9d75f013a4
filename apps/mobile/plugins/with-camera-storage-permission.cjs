const { withAndroidManifest } = require('expo/config-plugins');

const PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE';
const ANDROID_9_API_LEVEL = '28';

/** Expo's template declares the permission up to Android 12. The camera needs it only up to 9. */
module.exports = (config) =>
  withAndroidManifest(config, (android) => {
    const permissions = android.modResults.manifest['uses-permission'];
    const storage = permissions.find(({ $ }) => $['android:name'] === PERMISSION);
    storage.$['android:maxSdkVersion'] = ANDROID_9_API_LEVEL;
    return android;
  });
