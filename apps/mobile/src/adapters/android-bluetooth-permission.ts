import type { PermissionsAndroid } from 'react-native';

const ANDROID_12_API_LEVEL = 31;

export async function requestAndroidBluetoothPermission(
  library: typeof PermissionsAndroid,
  apiLevel: number,
): Promise<boolean> {
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = library.PERMISSIONS;
  const permissions =
    apiLevel >= ANDROID_12_API_LEVEL ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION];
  const results = await library.requestMultiple(permissions);
  return permissions.every((permission) => results[permission] === 'granted');
}
