import type * as DocumentPicker from 'expo-document-picker';
import type * as FileSystem from 'expo-file-system';
import type { PickFile } from '../ports/transfer';

export function createFilePicker(
  picker: typeof DocumentPicker,
  { File }: typeof FileSystem,
): PickFile {
  return async (maxBytes) => {
    // Any type, because providers label CSV files inconsistently and the content decides anyway.
    const { assets } = await picker.getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return { status: 'canceled' };
    const cachedCopy = new File(asset.uri);
    try {
      if (cachedCopy.size > maxBytes) return { status: 'tooLarge' };
      return { status: 'picked', name: asset.name, bytes: await cachedCopy.bytes() };
    } finally {
      cachedCopy.delete();
    }
  };
}
