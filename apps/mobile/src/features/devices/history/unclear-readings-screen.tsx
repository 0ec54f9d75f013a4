import { getDisplayUnits } from '@bht/domain/profiles';
import { formatQuantity } from '@bht/domain/units';
import Calendar from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { usePreference, useSettings, useToday } from '../../../data';
import { useNavigator } from '../../../navigation';
import {
  EmptyState,
  formatTimestamp,
  ListRow,
  ListSection,
  Screen,
  ScreenHeader,
} from '../../../ui';
import { UNASSIGNED_READINGS } from '../../body';
import { t } from '../strings';
import { DateReadingSheet } from './date-reading-sheet';
import { UNDATED_READINGS, type UndatedReading } from './undated-readings';

export function UnclearReadingsScreen(): ReactNode {
  const { open } = useNavigator();
  const today = useToday();
  const unit = getDisplayUnits(useSettings()).weight;
  const unassigned = usePreference(UNASSIGNED_READINGS);
  const undated = usePreference(UNDATED_READINGS);
  const [selected, setSelected] = useState<UndatedReading>();
  return (
    <Screen header={<ScreenHeader title={t('unclearReadings')} />}>
      {unassigned.length + undated.length === 0 && (
        <EmptyState icon={Check} title={t('allSorted.title')} message={t('allSorted.message')} />
      )}
      <ListSection title={t('whoseAreThese')}>
        {unassigned.map(({ id, weightKg, measuredAt }) => (
          <ListRow
            key={id}
            icon={Users}
            title={formatQuantity(weightKg, unit)}
            caption={formatTimestamp(measuredAt, today)}
            onPress={() => open('Reading', { recordId: id })}
          />
        ))}
      </ListSection>
      <ListSection title={t('whenWereThese')}>
        {undated.map((reading) => (
          <ListRow
            key={reading.id}
            icon={Calendar}
            title={formatQuantity(reading.weightKg, unit)}
            caption={t('clockNotSet')}
            onPress={() => setSelected(reading)}
          />
        ))}
      </ListSection>
      {selected && (
        <DateReadingSheet
          reading={selected}
          weightText={formatQuantity(selected.weightKg, unit)}
          onClose={() => setSelected(undefined)}
        />
      )}
    </Screen>
  );
}
