import { createTranslator } from '../../ui';

export const t = createTranslator({
  title: '1:1 inquiry',
  rowCaption: 'Ask our support team',
  newInquiry: 'New inquiry',
  emptyTitle: 'No inquiries yet',
  emptyMessage: 'Ask about a device, your records or an order. The reply appears here.',
  category: 'Category',
  'category.device': 'Device',
  'category.records': 'Records',
  'category.account': 'Account',
  'category.shop': 'Shop',
  'category.other': 'Other',
  text: 'Your question',
  textHint:
    'Support sees your email address, this text and these photos, and none of your records.',
  textError: 'Write {{min}} to {{max}} characters.',
  photos: 'Photos (up to {{max}})',
  photoNumber: 'Photo {{number}}',
  send: 'Send',
  queued: 'Waiting to send',
  open: 'Sent',
  answered: 'Answered',
  newReply: 'New reply',
  replyFrom: 'Support · {{time}}',
  unreadNotice: 'Support has replied to your inquiry.',
  read: 'Read',
});
