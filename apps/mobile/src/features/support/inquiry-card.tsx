import type { Inquiry } from '@bht/domain/support';
import { createTimestamp } from '@bht/domain/time';
import type { ReactNode } from 'react';
import { usePreference, useToday } from '../../data';
import { Card, Column, formatTimestamp, RADIUS, Row, Tag, Text, useTheme } from '../../ui';
import { Photo } from '../photos';
import { useQueuedInquiryIds, useUnreadInquiryIds } from './queries';
import { REPLY_STATE } from './replies';
import { t } from './strings';

function StatusTag({ inquiryId }: { inquiryId: string }): ReactNode {
  const { repliesByInquiryId } = usePreference(REPLY_STATE);
  const unreadIds = useUnreadInquiryIds();
  const queuedIds = useQueuedInquiryIds();
  if (unreadIds.includes(inquiryId)) return <Tag tone="habit" label={t('newReply')} />;
  if (repliesByInquiryId[inquiryId]) return <Tag label={t('answered')} />;
  return <Tag tone="neutral" label={t(queuedIds.includes(inquiryId) ? 'queued' : 'open')} />;
}

export function InquiryCard({ inquiry }: { inquiry: Inquiry }): ReactNode {
  const { colors } = useTheme();
  const today = useToday();
  const reply = usePreference(REPLY_STATE).repliesByInquiryId[inquiry.id];
  return (
    <Card gap={12}>
      <Row gap={8}>
        <Column grow>
          <Text variant="row">{t(`category.${inquiry.category}`)}</Text>
          <Text variant="caption" color="muted">
            {formatTimestamp(inquiry.createdAt, today)}
          </Text>
        </Column>
        <StatusTag inquiryId={inquiry.id} />
      </Row>
      <Text selectable>{inquiry.text}</Text>
      {inquiry.photoIds.length > 0 && (
        <Row wrap gap={8}>
          {inquiry.photoIds.map((mediaId, index) => (
            <Photo
              key={mediaId}
              mediaId={mediaId}
              label={t('photoNumber', { number: index + 1 })}
              height={80}
            />
          ))}
        </Row>
      )}
      {reply && (
        <Column
          gap={4}
          style={{ padding: 12, borderRadius: RADIUS.tile, backgroundColor: colors.tint }}
        >
          <Text variant="smallLabel" color="strong">
            {t('replyFrom', {
              time: formatTimestamp(createTimestamp(Date.parse(reply.repliedAt)), today),
            })}
          </Text>
          <Text selectable>{reply.reply}</Text>
        </Column>
      )}
    </Card>
  );
}
