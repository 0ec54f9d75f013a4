import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { usePreference, useToday } from '../../data';
import { useNavigator } from '../../navigation';
import { formatTimestamp, ListCard, ListRow } from '../../ui';
import { UNASSIGNED_READINGS } from './scale-readings';
import { t } from './strings';

export function UnassignedReadingsCard(): ReactNode {
  const { open } = useNavigator();
  const today = useToday();
  const readings = usePreference(UNASSIGNED_READINGS);
  const [first] = readings;
  if (!first) return null;
  return (
    <ListCard>
      <ListRow
        icon={Users}
        title={t('unassignedCount', { count: readings.length })}
        caption={formatTimestamp(first.measuredAt, today)}
        onPress={() => open('Reading', { recordId: first.id })}
      />
    </ListCard>
  );
}
