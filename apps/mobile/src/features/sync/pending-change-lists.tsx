import { capitalize, lowerCase } from 'es-toolkit/string';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useToday, type PendingChanges } from '../../data';
import { formatShortDay, ListCard, ListRow, SectionHeading, Text } from '../../ui';
import { t } from './strings';

/** Derived from the identifier, because the outbox can hold kinds that this version does not know. */
function formatKind(kind: string): string {
  return capitalize(lowerCase(kind));
}

export function WaitingList({ waitingRecords, waitingPhotoCount }: PendingChanges): ReactNode {
  const rows = [
    ...waitingRecords.map(({ kind, count }) => ({ title: formatKind(kind), count })),
    { title: t('photos'), count: waitingPhotoCount },
  ].filter(({ count }) => count > 0);
  if (rows.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('waiting')} />
      <ListCard role="group" aria-label={t('waiting')}>
        {rows.map(({ title, count }) => (
          <ListRow
            key={title}
            icon={CloudUpload}
            title={title}
            value={<Text variant="row">{count}</Text>}
          />
        ))}
      </ListCard>
    </>
  );
}

export function RefusedList({ refusedRecords, refusedPhotoCount }: PendingChanges): ReactNode {
  const today = useToday();
  if (refusedRecords.length + refusedPhotoCount === 0) return null;
  return (
    <>
      <SectionHeading title={t('refused')} />
      <ListCard role="group" aria-label={t('refused')}>
        {refusedRecords.map(({ kind, id, day, rejection }) => (
          <ListRow
            key={id}
            icon={TriangleAlert}
            tone="habit"
            title={formatKind(kind)}
            caption={rejection}
            value={day && <Text color="muted">{formatShortDay(day, today)}</Text>}
          />
        ))}
        {refusedPhotoCount > 0 && (
          <ListRow
            icon={TriangleAlert}
            tone="habit"
            title={t('photos')}
            caption={t('photoRefusal')}
            value={<Text variant="row">{refusedPhotoCount}</Text>}
          />
        )}
      </ListCard>
      <Text variant="caption" color="muted" align="center">
        {t('refusedHint')}
      </Text>
    </>
  );
}
