import { expect, test } from 'vitest';
import { createPhotoCompressor } from './photo-compressor';

/** A file's content stands for its pixel size. `compress` maps the input URI to the output URI. */
async function compressPickedPhoto(compress) {
  const files = new Map([['file:///picked.heic', '3000x4000']]);
  class File {
    constructor(uri) {
      Object.assign(this, { uri, name: uri.split('/').at(-1) });
    }
    bytes = async () => files.get(this.uri);
    delete() {
      if (!files.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
    }
  }
  const createContext = (size) => ({
    resize: createContext,
    renderAsync: async () => ({
      ...size,
      saveAsync: async () =>
        files.set('file:///resized.jpg', `height ${size.height}`) && { uri: 'file:///resized.jpg' },
    }),
  });
  const manipulator = {
    SaveFormat: {},
    ImageManipulator: { manipulate: () => createContext({ width: 3000, height: 4000 }) },
  };
  const compressor = { Image: { compress: async (uri) => compress(uri, files) } };
  return {
    files,
    result: await createPhotoCompressor(compressor, manipulator, { File })('file:///picked.heic'),
  };
}

function shrinkPhoto(_uri, files) {
  files.set('file:///small.jpg', '1200x1600');
  return 'file:///small.jpg';
}

test("the compressor's output is used", async () => {
  expect((await compressPickedPhoto(shrinkPhoto)).result).toBe('1200x1600');
});

test('an input that Android returns unchanged is still resized', async () => {
  expect((await compressPickedPhoto((uri) => uri)).result).toBe('height 1600');
});

test('no temporary file remains', async () => {
  expect((await compressPickedPhoto(shrinkPhoto)).files.size).toBe(0);
});
