import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useNavigator } from '../../navigation';
import { Button, ListRow, Notice, Tag } from '../../ui';
import { useUnreadInquiryIds } from './queries';
import { t } from './strings';

export function InquiryRow(): ReactNode {
  const { open } = useNavigator();
  const hasUnread = useUnreadInquiryIds().length > 0;
  return (
    <ListRow
      icon={MessageCircle}
      title={t('title')}
      caption={t('rowCaption')}
      value={hasUnread ? <Tag label={t('newReply')} /> : undefined}
      onPress={() => open('Inquiries')}
    />
  );
}

export function UnreadReplyNotice(): ReactNode {
  const { open } = useNavigator();
  if (useUnreadInquiryIds().length === 0) return null;
  return (
    <Notice
      tone="body"
      icon={MessageCircle}
      message={t('unreadNotice')}
      action={
        <Button compact variant="plain" label={t('read')} onPress={() => open('Inquiries')} />
      }
    />
  );
}
