import { expect, test } from 'vitest';
import { createPhotoCompressor } from './photo-compressor';

const PICKED_URI = 'file:///picked.heic';
const CAMERA_PHOTO = { width: 3000, height: 4000, gps: '51.5,-0.1' };

/** A file's content is a description of its image, or null if it cannot be decoded. */
function createFileSystem(files) {
  class File {
    constructor(uri) {
      this.uri = uri;
    }
    get exists() {
      return files.has(this.uri);
    }
    bytes = async () => files.get(this.uri);
    delete() {
      if (!files.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
    }
  }
  return { File };
}

function createManipulator(files) {
  function manipulate(uri) {
    const image = files.get(uri);
    let scale = 1;
    const context = {
      release() {},
      resize({ width, height }) {
        scale = width ? width / image.width : height / image.height;
        return context;
      },
      async renderAsync() {
        if (!image) throw new Error('Could not load the image');
        const size = { width: image.width * scale, height: image.height * scale };
        async function saveAsync() {
          files.set('file:///resized.jpg', size);
          return { uri: 'file:///resized.jpg' };
        }
        return { ...size, saveAsync, release() {} };
      },
    };
    return context;
  }
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate } };
}

function createCompressor(files, returnsInput) {
  async function compress(uri) {
    if (!files.get(uri)) throw new Error('Uncaught NSException');
    if (returnsInput) return uri;
    files.set('file:///compressed.jpg', { ...files.get(uri), isCompressed: true });
    return 'file:///compressed.jpg';
  }
  return { Image: { compress } };
}

function pickPhoto(image, { returnsInput = false } = {}) {
  const files = new Map([[PICKED_URI, image]]);
  const compressPhoto = createPhotoCompressor(
    createCompressor(files, returnsInput),
    createManipulator(files),
    createFileSystem(files),
  );
  return { files, result: compressPhoto(PICKED_URI) };
}

test.each([
  { width: 3000, height: 4000, expected: { width: 1200, height: 1600 } },
  { width: 4000, height: 3000, expected: { width: 1600, height: 1200 } },
  { width: 800, height: 600, expected: { width: 800, height: 600 } },
])('$width x $height is compressed at $expected', async ({ expected, ...size }) => {
  expect(await pickPhoto(size).result).toEqual({ ...expected, isCompressed: true });
});

test('the GPS position is removed', async () => {
  expect(await pickPhoto(CAMERA_PHOTO).result).not.toHaveProperty('gps');
});

test('the size limit holds when Android returns the input unchanged', async () => {
  const { result } = pickPhoto(CAMERA_PHOTO, { returnsInput: true });
  expect(await result).toEqual({ width: 1200, height: 1600 });
});

test('an undecodable file is rejected before it reaches the compressor', async () => {
  await expect(pickPhoto(null).result).rejects.toThrow('Could not load the image');
});

test.each([
  { outcome: 'success', image: CAMERA_PHOTO },
  { outcome: 'failure', image: null },
])('no temporary file remains after $outcome', async ({ image }) => {
  const { files, result } = pickPhoto(image);
  await Promise.allSettled([result]);
  expect(files.size).toBe(0);
});
