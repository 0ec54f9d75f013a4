import { createPhotoPicker } from '@bht/mobile/src/adapters/expo-photo-picker';
import { resizePhoto } from '@bht/mobile/src/adapters/resize-photo';
import type { Ports } from '@bht/mobile/src/ports';
import type { PhotoFiles } from '@bht/mobile/src/ports/photos';
import * as Manipulator from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { SimulatedSystem } from '../system/simulated-system';

const CACHE_NAME = 'photos';
const SOURCE_PERMISSIONS = [
  { source: 'camera', permission: 'Camera' },
  { source: 'gallery', permission: 'Photos' },
] as const;

/** The Cache API stands in for the document directory. */
function createCachedPhotoFiles(): PhotoFiles {
  const openCache = (): Promise<Cache> => caches.open(CACHE_NAME);

  async function openFile(mediaId: string): Promise<Blob | null> {
    const response = await (await openCache()).match(mediaId);
    return response?.blob() ?? null;
  }

  return {
    open: openFile,
    async write(mediaId, bytes) {
      await (
        await openCache()
      ).put(mediaId, new Response(new Blob([bytes.slice()], { type: 'image/jpeg' })));
    },
    async getUri(mediaId) {
      const file = await openFile(mediaId);
      return file && URL.createObjectURL(file);
    },
    async delete(mediaId) {
      await (await openCache()).delete(mediaId);
    },
    async clear() {
      await caches.delete(CACHE_NAME);
    },
  };
}

export function createBrowserPhotoPorts(
  system: SimulatedSystem,
): Pick<Ports, 'photoPicker' | 'compressPhoto' | 'photoFiles'> {
  return {
    photoPicker: {
      ...createPhotoPicker(ImagePicker),
      listDeniedSources: () =>
        Promise.resolve(
          SOURCE_PERMISSIONS.filter(({ permission }) => !system.isAllowed(permission)).map(
            ({ source }) => source,
          ),
        ),
    },
    compressPhoto: async (uri) => (await fetch(await resizePhoto(Manipulator, uri))).bytes(),
    photoFiles: createCachedPhotoFiles(),
  };
}
