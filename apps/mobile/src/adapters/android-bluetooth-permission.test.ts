import { expect, test } from 'vitest';
import { requestAndroidBluetoothPermission } from './android-bluetooth-permission';

/** `dialogs` lists what the user sees, in order. */
function createLibrary({ heldPermissions = [], refusedPermissions = [] } = {}) {
  const dialogs = [];
  function showPrompt(permission) {
    dialogs.push(permission);
    return refusedPermissions.includes(permission) ? 'denied' : 'granted';
  }
  const PermissionsAndroid = {
    PERMISSIONS: {
      BLUETOOTH_SCAN: 'scan',
      BLUETOOTH_CONNECT: 'connect',
      ACCESS_FINE_LOCATION: 'location',
    },
    check: async (permission) => heldPermissions.includes(permission),
    request: async (permission) => showPrompt(permission),
    requestMultiple: async (permissions) =>
      Object.fromEntries(permissions.map((permission) => [permission, showPrompt(permission)])),
  };
  const Alert = {
    alert(_title, message, [button]) {
      dialogs.push(message);
      button.onPress();
    },
  };
  return { library: { Alert, PermissionsAndroid }, dialogs };
}

test('Android 12 is asked for the two Bluetooth permissions and not for location', async () => {
  const { library, dialogs } = createLibrary();
  expect(await requestAndroidBluetoothPermission(library, 31)).toBe(true);
  expect(dialogs).toEqual(['scan', 'connect']);
});

test.each([
  { apiLevel: 31, permission: 'connect' },
  { apiLevel: 30, permission: 'location' },
])('API level $apiLevel has no access without $permission', async ({ apiLevel, permission }) => {
  const { library } = createLibrary({ refusedPermissions: [permission] });
  expect(await requestAndroidBluetoothPermission(library, apiLevel)).toBe(false);
});

test('Android 11 shows the reason before the first location prompt', async () => {
  const { library, dialogs } = createLibrary();
  expect(await requestAndroidBluetoothPermission(library, 30)).toBe(true);
  expect(dialogs).toEqual([expect.stringContaining('Bluetooth'), 'location']);
});

test('Android 11 shows no dialog once location is granted', async () => {
  const { library, dialogs } = createLibrary({ heldPermissions: ['location'] });
  expect(await requestAndroidBluetoothPermission(library, 30)).toBe(true);
  expect(dialogs).toEqual([]);
});
