import type * as ImagePicker from 'expo-image-picker';
import type { PhotoPicker, PhotoSource } from '../ports/photos';
import { hasErrorCode } from './expo-error';

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images' };

interface PhotoPickerOptions {
  /** Up to Android 9, the library launches the camera only with WRITE_EXTERNAL_STORAGE. */
  cameraNeedsStorage?: boolean;
}

/** `status` is also `denied` after Android's "Only this time" has expired, when a prompt still works. */
function isBlocked({ granted, canAskAgain }: ImagePicker.PermissionResponse): boolean {
  return !granted && !canAskAgain;
}

export function createPhotoPicker(
  library: typeof ImagePicker,
  { cameraNeedsStorage = false }: PhotoPickerOptions = {},
): PhotoPicker {
  async function isCameraBlocked(): Promise<boolean> {
    if (isBlocked(await library.getCameraPermissionsAsync())) return true;
    const writeOnly = true;
    return (
      cameraNeedsStorage && isBlocked(await library.getMediaLibraryPermissionsAsync(writeOnly))
    );
  }

  async function launchCamera(): Promise<ImagePicker.ImagePickerResult | null> {
    if (!(await library.requestCameraPermissionsAsync()).granted) return null;
    try {
      return await library.launchCameraAsync(PICKER_OPTIONS);
    } catch (error) {
      if (hasErrorCode(error, 'ERR_USER_REJECTED_PERMISSIONS')) return null;
      throw error;
    }
  }

  return {
    async listDeniedSources() {
      const sources: PhotoSource[] = [];
      if (await isCameraBlocked()) sources.push('camera');
      // The app never asks for this permission, so only a device restriction blocks it.
      if (isBlocked(await library.getMediaLibraryPermissionsAsync())) sources.push('gallery');
      return sources;
    },
    async pickPhoto(source) {
      const result = await (source === 'camera'
        ? launchCamera()
        : library.launchImageLibraryAsync(PICKER_OPTIONS));
      return result?.assets?.[0]?.uri ?? null;
    },
  };
}
