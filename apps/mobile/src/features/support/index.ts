import type { NoParams } from '../../navigation';
import type { Feature } from '../feature';
import { InquiriesScreen } from './inquiries-screen';
import { InquiryRow, UnreadReplyNotice } from './inquiry-links';
import { NewInquiryScreen } from './new-inquiry-screen';
import { ReplyPoller } from './reply-poller';

declare module '../../navigation' {
  interface Routes {
    Inquiries: NoParams;
    NewInquiry: NoParams;
  }
}

export const supportFeature: Feature = {
  name: 'support',
  screens: { Inquiries: InquiriesScreen, NewInquiry: NewInquiryScreen },
  homeCards: [
    { id: 'unreadReply', section: 'top', appliesToPets: true, Component: UnreadReplyNotice },
  ],
  settingsRows: [{ id: 'inquiries', section: 'help', Component: InquiryRow }],
  Background: ReplyPoller,
};
