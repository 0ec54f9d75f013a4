import sharp from 'sharp';

export function createImage({ width = 64, height = 48 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

export function uploadImage(api, bytes, query = '') {
  const form = new FormData();
  form.append('file', new Blob([bytes]), 'photo.jpg');
  return api.post(`/media${query}`, form);
}

/** Returns the media id. */
export async function uploadTestPhoto(api) {
  return (await uploadImage(api, await createImage().jpeg().toBuffer())).body.id;
}
