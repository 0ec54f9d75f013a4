import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, type ReactNode } from 'react';
import { useEntities, useServices } from '../../data';
import { useNavigator } from '../../navigation';
import { Button, EmptyState, Screen, ScreenHeader } from '../../ui';
import { InquiryCard } from './inquiry-card';
import { markRepliesRead } from './replies';
import { ReplyPoller } from './reply-poller';
import { t } from './strings';

const VISIBLE_POLL_INTERVAL_MS = 10_000;

export function InquiriesScreen(): ReactNode {
  const services = useServices();
  const { open } = useNavigator();
  const inquiries = useEntities('inquiry', { order: 'desc' });
  // Marked on leaving, so that the "New reply" tags stay visible while the user reads.
  useEffect(
    () => () => void markRepliesRead(services).catch(services.monitoring.reportError),
    [services],
  );

  return (
    <Screen
      header={<ScreenHeader title={t('title')} />}
      footer={
        <Button grow icon={Plus} label={t('newInquiry')} onPress={() => open('NewInquiry')} />
      }
    >
      <ReplyPoller intervalMs={VISIBLE_POLL_INTERVAL_MS} />
      {inquiries.map((inquiry) => (
        <InquiryCard key={inquiry.id} inquiry={inquiry} />
      ))}
      {inquiries.length === 0 && (
        <EmptyState icon={MessageCircle} title={t('emptyTitle')} message={t('emptyMessage')} />
      )}
    </Screen>
  );
}
