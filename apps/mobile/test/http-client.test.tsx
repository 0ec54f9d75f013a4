import { normalizeBodyInitAsync } from 'expo/src/winter/fetch/RequestUtils';
import { gunzipSync, strFromU8 } from 'fflate';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import { buildProfile } from '../../../test/support/entities';

// React Native's own classes replace Node's before ky is loaded, as on a phone.
const { Headers, Request, Response } = jest.requireActual('whatwg-fetch');
Object.assign(globalThis, { Headers, Request, Response, FormData: NativeFormData });
jest.requireActual('expo/src/winter/FormData').installFormDataPatch(NativeFormData);

/** Returns a signed-in phone, and each request as Expo's fetch would pass it to native code. */
async function createRecordingPhone(ports) {
  const { createTestPhone } = await import('../../../test/support/test-phone');
  const requests = [];
  async function recordRequest(request) {
    const { body } = await normalizeBodyInitAsync(request._bodyInit);
    requests.push({ url: request.url, headers: request.headers.map, body });
    return new Response(
      JSON.stringify({
        checkpoint: null,
        cursor: 0,
        latestVersion: 0,
        rejections: [],
        missingMediaIds: [],
        records: [],
      }),
    );
  }
  const phone = await createTestPhone({ network: { fetch: recordRequest }, ...ports });
  await phone.session.signIn({
    account: { id: 'account', email: null },
    accessToken: 'token',
    refreshToken: 'r',
  });
  return { phone, requests };
}

test('a push sends gzip bytes with the access token', async () => {
  const { phone, requests } = await createRecordingPhone();
  await phone.store.write((writer) => writer.create('profile', buildProfile({ name: 'Zoë 🐱' })));
  await phone.sync();

  expect(requests[0].headers).toMatchObject({
    authorization: 'Bearer token',
    'content-encoding': 'gzip',
  });
  expect(JSON.parse(strFromU8(gunzipSync(requests[0].body))).records[0].data.name).toBe('Zoë 🐱');
});

test('a pull has its cursor in the query', async () => {
  const { phone, requests } = await createRecordingPhone();
  await phone.sync();
  expect(requests[0].url).toBe('http://127.0.0.1/sync/pull?since=0');
});

test("an upload sends the file's bytes as a multipart part", async () => {
  const { uploadPhotos } = await import('../src/data/photos/upload-photos');
  const { phone, requests } = await createRecordingPhone();
  const file = {
    name: 'photo.jpg',
    type: 'image/jpeg',
    bytes: async () => Uint8Array.of(74, 80, 71),
  };
  const avatarId = phone.generateId();
  await phone.store.write((writer) => writer.create('profile', buildProfile({ avatarId })));
  await phone.sync();
  await phone.store.db.insertInto('photos').values({ id: avatarId, status: 'pending' }).execute();
  await uploadPhotos(phone.store, phone.session.getApi(), { open: async () => file });

  expect(strFromU8(requests.at(-1).body)).toMatch(
    /name="file"; filename="photo.jpg"\r\ncontent-type: image\/jpeg\r\n\r\nJPG\r\n/,
  );
});
