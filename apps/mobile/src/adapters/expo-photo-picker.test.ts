import { expect, test } from 'vitest';
import { createPhotoPicker } from './expo-photo-picker';

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };
const EXPIRED = { status: 'denied', granted: false, canAskAgain: true };
const BLOCKED = { status: 'denied', granted: false, canAskAgain: false };
const PICKED = { canceled: false, assets: [{ uri: 'file:///picked.jpg' }] };

function createPicker({
  camera = GRANTED,
  storage = UNDETERMINED,
  result = PICKED,
  cameraNeedsStorage,
} = {}) {
  const library = {
    getCameraPermissionsAsync: async () => camera,
    requestCameraPermissionsAsync: async () => camera,
    getMediaLibraryPermissionsAsync: async (writeOnly) => (writeOnly ? storage : UNDETERMINED),
    launchImageLibraryAsync: async () => result,
    async launchCameraAsync() {
      if (camera.granted && (storage.granted || !cameraNeedsStorage)) return result;
      throw Object.assign(new Error('Rejected'), { code: 'ERR_USER_REJECTED_PERMISSIONS' });
    },
  };
  return createPhotoPicker(library, { cameraNeedsStorage });
}

test.each(['camera', 'gallery'])('a photo from the %s resolves to its URI', async (source) => {
  expect(await createPicker().pickPhoto(source)).toBe('file:///picked.jpg');
});

test.each([
  { name: 'a canceled picker', result: { canceled: true, assets: null } },
  { name: 'a refused camera', camera: BLOCKED },
  { name: 'refused storage on Android 9', storage: BLOCKED, cameraNeedsStorage: true },
])('$name resolves to null', async (options) => {
  expect(await createPicker(options).pickPhoto('camera')).toBeNull();
});

test.each([
  { name: 'a blocked camera', camera: BLOCKED, expected: ['camera'] },
  { name: 'an expired one-time permission', camera: EXPIRED, expected: [] },
  {
    name: 'blocked storage on Android 9',
    storage: BLOCKED,
    cameraNeedsStorage: true,
    expected: ['camera'],
  },
])('$name denies $expected', async ({ expected, ...options }) => {
  expect(await createPicker(options).listDeniedSources()).toEqual(expected);
});
