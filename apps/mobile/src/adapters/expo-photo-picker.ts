import type * as ImagePicker from 'expo-image-picker';
import type { PhotoPicker, PhotoSource } from '../ports/photos';

export function createPhotoPicker(library: typeof ImagePicker): PhotoPicker {
  async function launchPicker(source: PhotoSource): Promise<ImagePicker.ImagePickerResult | null> {
    // The system's gallery picker needs no permission.
    if (source === 'gallery') return library.launchImageLibraryAsync({ mediaTypes: 'images' });
    const { granted } = await library.requestCameraPermissionsAsync();
    return granted ? library.launchCameraAsync({ mediaTypes: 'images' }) : null;
  }

  return {
    async listDeniedSources() {
      const permissions = {
        camera: await library.getCameraPermissionsAsync(),
        gallery: await library.getMediaLibraryPermissionsAsync(),
      };
      return (['camera', 'gallery'] as const).filter(
        (source) => permissions[source].status === library.PermissionStatus.DENIED,
      );
    },
    pickPhoto: async (source) => (await launchPicker(source))?.assets?.[0]?.uri ?? null,
  };
}
