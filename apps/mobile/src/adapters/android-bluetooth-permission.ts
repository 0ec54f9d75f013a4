import type * as ReactNative from 'react-native';
import { createTranslator } from '../ui/translator';

const ANDROID_12_API_LEVEL = 31;

const t = createTranslator({
  title: 'Find your device',
  message:
    'This Android version finds Bluetooth devices only with Location access. The app never reads where you are.',
  continue: 'Continue',
});

type Library = Pick<typeof ReactNative, 'Alert' | 'PermissionsAndroid'>;

async function requestLocation({ Alert, PermissionsAndroid }: Library): Promise<boolean> {
  const { ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  if (await PermissionsAndroid.check(ACCESS_FINE_LOCATION)) return true;
  // The `rationale` parameter of `request` is shown only after a refusal, never at the first prompt.
  await new Promise((resolve) =>
    Alert.alert(t('title'), t('message'), [{ text: t('continue'), onPress: resolve }]),
  );
  return (await PermissionsAndroid.request(ACCESS_FINE_LOCATION)) === 'granted';
}

async function requestNearbyDevices({ PermissionsAndroid }: Library): Promise<boolean> {
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT } = PermissionsAndroid.PERMISSIONS;
  const permissions = [BLUETOOTH_SCAN, BLUETOOTH_CONNECT];
  const results = await PermissionsAndroid.requestMultiple(permissions);
  return permissions.every((permission) => results[permission] === 'granted');
}

export function requestAndroidBluetoothPermission(
  library: Library,
  apiLevel: number,
): Promise<boolean> {
  return apiLevel < ANDROID_12_API_LEVEL ? requestLocation(library) : requestNearbyDevices(library);
}
