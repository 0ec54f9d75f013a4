import { afterAll, expect, test } from 'vitest';
import { createSignedInPhone } from '../../../../../test/support/test-phone';
import { startTestServer } from '../../../../../test/support/test-server';
import { listUnreadReplies, markRepliesRead, pullReplies } from './replies';

const server = await startTestServer();
const staff = await server.signInStaff();
afterAll(() => server.stop());

/** An inquiry whose reply was read on another phone. */
async function createReadInquiry() {
  const api = await server.signIn();
  const { body: inquiry } = await api.post('/inquiries', {
    category: 'device',
    text: 'It blinks.',
  });
  const sendReply = (reply) =>
    staff.put(`/staff/inquiries/${inquiry.accountId}/${inquiry.id}/reply`, { reply });
  async function openPhone() {
    const phone = await createSignedInPhone(server, api.email);
    await phone.sync();
    await pullReplies(phone);
    return phone;
  }
  await sendReply('New batteries.');
  const phone = await openPhone();
  await markRepliesRead(phone);
  await phone.sync();
  return { sendReply, openPhone };
}

test('a reply that was read is not new on the next phone', async () => {
  const { openPhone } = await createReadInquiry();
  expect(await listUnreadReplies((await openPhone()).store)).toEqual([]);
});

test('a second reply is unread again', async () => {
  const { sendReply, openPhone } = await createReadInquiry();
  await sendReply('Or a new scale.');
  expect(await listUnreadReplies((await openPhone()).store)).toMatchObject([
    { reply: 'Or a new scale.' },
  ]);
});
