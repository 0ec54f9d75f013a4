import type { InquiryReply, InquiryUpdates } from '@bht/domain/support';
import { keyBy, union } from 'es-toolkit/array';
import { definePreference, type Services } from '../../data';

interface ReplyState {
  cursor: number;
  repliesByInquiryId: Partial<Record<string, InquiryReply>>;
  unreadIds: string[];
}

export const REPLY_STATE = definePreference<ReplyState>('inquiryReplies', {
  cursor: 0,
  repliesByInquiryId: {},
  unreadIds: [],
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
      unreadIds: union(state.unreadIds, Object.keys(received)),
    });
  });
}

export function markRepliesRead({ store }: Services): Promise<void> {
  return store.write(async (writer) => {
    const state = await writer.getPreference(REPLY_STATE);
    if (state.unreadIds.length > 0)
      await writer.setPreference(REPLY_STATE, { ...state, unreadIds: [] });
  });
}
