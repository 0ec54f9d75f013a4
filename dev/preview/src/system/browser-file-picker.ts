import type { PickFile } from '@bht/mobile/src/ports/transfer';

function openFileDialog(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export const pickFile: PickFile = async (maxBytes) => {
  const file = await openFileDialog();
  if (!file) return { status: 'canceled' };
  if (file.size > maxBytes) return { status: 'tooLarge' };
  return { status: 'picked', name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
};
