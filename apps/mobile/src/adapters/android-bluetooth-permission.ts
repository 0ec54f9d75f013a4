import type { PermissionsAndroid } from 'react-native';
import { createTranslator } from '../ui/translator';

const ANDROID_12_API_LEVEL = 31;

const t = createTranslator({
  title: 'Find your scale',
  message:
    'This Android version finds Bluetooth devices only with Location access. The app never reads where you are.',
  continue: 'Continue',
});

export async function requestAndroidBluetoothPermission(
  library: typeof PermissionsAndroid,
  apiLevel: number,
): Promise<boolean> {
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = library.PERMISSIONS;
  if (apiLevel < ANDROID_12_API_LEVEL) {
    const rationale = { title: t('title'), message: t('message'), buttonPositive: t('continue') };
    return (await library.request(ACCESS_FINE_LOCATION, rationale)) === 'granted';
  }
  const permissions = [BLUETOOTH_SCAN, BLUETOOTH_CONNECT];
  const results = await library.requestMultiple(permissions);
  return permissions.every((permission) => results[permission] === 'granted');
}
