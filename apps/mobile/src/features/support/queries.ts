import { useStoreQuery } from '../../data';
import { listUnreadReplies, REPLY_STATE } from './replies';

/** The ids of the inquiries that have an unread reply. */
export function useUnreadInquiryIds(): string[] {
  return useStoreQuery({
    key: ['unreadReplies'],
    topics: ['inquiry', REPLY_STATE.key],
    load: listUnreadReplies,
  }).map(({ inquiryId }) => inquiryId);
}

export function useQueuedInquiryIds(): string[] {
  return useStoreQuery({
    key: ['queuedInquiries'],
    topics: ['outbox'],
    load: (store) =>
      store.selectRows('inquiry', {}).select('id').where('dirty_revision', '>', 0).execute(),
  }).map(({ id }) => id);
}
