import type { ReactNode } from 'react';
import { useCommand, useServices, useStoreQuery, useToday } from '../../data';
import { Button, Card, formatShortDay, Row, showToast, Text } from '../../ui';
import { HEALTH_LINK, IMPORT_STATE } from './health-link';
import {
  applyPendingDeletions,
  dismissPendingDeletions,
  listPendingDeletions,
  restoreReadings,
} from './import-deletions';
import { t } from './strings';

export function PendingDeletionsCard(): ReactNode {
  const { name: platform } = useServices().health;
  const today = useToday();
  const days = useStoreQuery({
    key: ['pendingHealthDeletionDays'],
    topics: [HEALTH_LINK.key, IMPORT_STATE.key, 'bodyRecord'],
    load: async (store) => (await listPendingDeletions(store)).map(({ record }) => record.day),
  });
  const dismiss = useCommand(dismissPendingDeletions);
  const restore = useCommand(restoreReadings);
  const apply = useCommand(applyPendingDeletions, {
    onSuccess: (records) =>
      showToast(t('deletionsApplied'), { onUndo: () => restore.run(records) }),
  });
  const [earliestDay] = days;
  if (!earliestDay) return null;
  return (
    <Card>
      <Text role="heading" variant="row">
        {t('deletionsTitle', { platform })}
      </Text>
      <Text color="muted">
        {t('deletionsMessage', { count: days.length, day: formatShortDay(earliestDay, today) })}
      </Text>
      <Row wrap gap={8}>
        <Button compact variant="tint" label={t('keepHere')} onPress={dismiss.run} />
        <Button compact variant="tint" tone="danger" label={t('deleteHere')} onPress={apply.run} />
      </Row>
    </Card>
  );
}
