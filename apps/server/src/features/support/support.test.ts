import { afterAll, expect, test } from 'vitest';
import { uploadTestPhoto } from '../../../../../test/support/images';
import { createStaffCli } from '../../../../../test/support/staff-cli';
import { startTestServer } from '../../../../../test/support/test-server';

const server = await startTestServer();
const staff = await server.signInStaff();
afterAll(() => server.stop());

async function createInquiry(fields) {
  const api = await server.signIn();
  const { body: inquiry } = await api.post('/inquiries', {
    category: 'device',
    text: 'It blinks.',
    ...fields,
  });
  return { api, inquiry, staffPath: `/staff/inquiries/${inquiry.accountId}/${inquiry.id}` };
}

test('a user cannot write the status or the reply', async () => {
  const { inquiry } = await createInquiry({ status: 'answered', reply: 'Invented' });
  expect([inquiry.status, inquiry.reply]).toEqual(['open', undefined]);
});

test('a reply marks the inquiry as answered', async () => {
  const { api, inquiry, staffPath } = await createInquiry();
  await staff.put(`${staffPath}/reply`, { reply: 'New batteries.' });
  expect((await api.get(`/inquiries/${inquiry.id}`)).body).toMatchObject({
    status: 'answered',
    reply: 'New batteries.',
  });
});

test('polling returns only the replies after the cursor', async () => {
  const { api, staffPath } = await createInquiry();
  await staff.put(`${staffPath}/reply`, { reply: 'First' });
  const { cursor } = (await api.get('/inquiries/updates')).body;
  expect((await api.get(`/inquiries/updates?after=${cursor}`)).body.replies).toEqual([]);
  await staff.put(`${staffPath}/reply`, { reply: 'Corrected' });
  expect((await api.get(`/inquiries/updates?after=${cursor}`)).body.replies).toMatchObject([
    { reply: 'Corrected' },
  ]);
});

test('another account receives no reply', async () => {
  const { staffPath } = await createInquiry();
  await staff.put(`${staffPath}/reply`, { reply: 'Private' });
  expect((await (await server.signIn()).get('/inquiries/updates')).body.replies).toEqual([]);
});

test('staff cannot open a photo that is not attached to the inquiry', async () => {
  const { api, staffPath } = await createInquiry();
  expect((await staff.get(`${staffPath}/photos/${await uploadTestPhoto(api)}`)).status).toBe(404);
});

test.each(['/body-records', '/sync/pull', '/media/00000000-0000-7000-8000-000000000000'])(
  'a staff token does not open %s',
  async (path) => {
    expect((await staff.get(path)).status).toBe(401);
  },
);

test('an inquiry has at most three photos', async () => {
  const { inquiry } = await createInquiry({
    photoIds: [1, 2, 3, 4].map(() => crypto.randomUUID()),
  });
  expect(inquiry.message).toMatch(/^photoIds: .*3/);
});

test('a reference to an unknown account gets a 404', async () => {
  const path = `/staff/inquiries/${crypto.randomUUID()}/${crypto.randomUUID()}/reply`;
  expect((await staff.put(path, { reply: 'Hello' })).status).toBe(404);
});

test('no cache may store an inquiry', async () => {
  const { api, staffPath } = await createInquiry();
  const responses = [await api.get('/inquiries'), await staff.get(staffPath)];
  expect(responses.map(({ headers }) => headers.get('cache-control'))).toEqual([
    'no-store',
    'no-store',
  ]);
});

test("the staff command escapes control characters in a user's text", async () => {
  await createInquiry({ text: 'red\x1b[31m\x9b31m' });
  const runStaff = await createStaffCli(server, 'terminal');
  expect(await runStaff('inquiries')).toContain(String.raw`"red\e[31m\x9b31m"`);
});
