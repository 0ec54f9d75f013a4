import type { InquiryReply, InquiryUpdates } from '@bht/domain/support';
import { keyBy } from 'es-toolkit/array';
import type { Services, StoreReader } from '../../data';
import { definePreference } from '../../data/store/preferences';

interface ReplyState {
  cursor: number;
  repliesByInquiryId: Partial<Record<string, InquiryReply>>;
}

export const REPLY_STATE = definePreference<ReplyState>('inquiryReplies', {
  cursor: 0,
  repliesByInquiryId: {},
});

export async function pullReplies({ store, session }: Services): Promise<void> {
  const api = session.getApi();
  if (!(await store.findLatest('inquiry', {}))) return;
  const { cursor: after } = await store.getPreference(REPLY_STATE);
  const { replies, cursor } = await api.request<InquiryUpdates>('inquiries/updates', {
    searchParams: { after },
  });

  await store.write(async (writer) => {
    const state = await writer.getPreference(REPLY_STATE);
    if (cursor <= state.cursor) return;
    const received = keyBy(replies, ({ inquiryId }) => inquiryId);
    await writer.setPreference(REPLY_STATE, {
      cursor,
      repliesByInquiryId: { ...state.repliesByInquiryId, ...received },
    });
  });
}

export async function listUnreadReplies(store: StoreReader): Promise<InquiryReply[]> {
  const { repliesByInquiryId } = await store.getPreference(REPLY_STATE);
  const inquiries = await store.list('inquiry');
  return inquiries.flatMap(({ id, readReplyAt = '' }) => {
    const reply = repliesByInquiryId[id];
    return reply && reply.repliedAt > readReplyAt ? reply : [];
  });
}

export function markRepliesRead({ store }: Services): Promise<void> {
  return store.write(async (writer) => {
    for (const { inquiryId, repliedAt } of await listUnreadReplies(writer))
      await writer.update('inquiry', inquiryId, { readReplyAt: repliedAt });
  });
}
