import { expect, test, vi } from 'vitest';
import { createFilePicker } from './expo-file-picker';

const BYTES = Uint8Array.of(1, 2, 3);

function createPicker(assets = [{ name: 'weight.csv', uri: 'file:///cache/copy.csv' }]) {
  const file = { size: BYTES.length, bytes: vi.fn(async () => BYTES), delete: vi.fn() };
  const picker = { getDocumentAsync: async () => ({ canceled: assets === null, assets }) };
  function File() {
    return file;
  }
  return { file, pickFile: createFilePicker(picker, { File }) };
}

test('reads the picked file and deletes its cached copy', async () => {
  const { file, pickFile } = createPicker();
  expect(await pickFile(3)).toEqual({ status: 'picked', name: 'weight.csv', bytes: BYTES });
  expect(file.delete).toHaveBeenCalledOnce();
});

test('does not read a file above maxBytes', async () => {
  const { file, pickFile } = createPicker();
  expect(await pickFile(2)).toEqual({ status: 'tooLarge' });
  expect(file.bytes).not.toHaveBeenCalled();
});

test('reports a canceled picker', async () => {
  expect(await createPicker(null).pickFile(3)).toEqual({ status: 'canceled' });
});
