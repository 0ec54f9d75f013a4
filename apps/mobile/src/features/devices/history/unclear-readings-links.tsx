import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import type { ReactNode } from 'react';
import { usePreference } from '../../../data';
import { useNavigator } from '../../../navigation';
import { ListCard, ListRow } from '../../../ui';
import { UNASSIGNED_READINGS } from '../../body';
import { t } from '../strings';
import { UNDATED_READINGS } from './undated-readings';

function UnclearReadingsLink({ title }: { title: string }): ReactNode {
  const { open } = useNavigator();
  return (
    <ListCard>
      <ListRow
        icon={CircleHelp}
        title={title}
        caption={t('fromScaleMemory')}
        onPress={() => open('UnclearReadings')}
      />
    </ListCard>
  );
}

/** For Home, where the readings without an owner have a card of their own. */
export function UndatedReadingsCard(): ReactNode {
  const count = usePreference(UNDATED_READINGS).length;
  return count > 0 && <UnclearReadingsLink title={t('undatedCount', { count })} />;
}

/** Readings without an owner or a date. They are on this phone only. */
export function useUnclearReadingCount(): number {
  return usePreference(UNDATED_READINGS).length + usePreference(UNASSIGNED_READINGS).length;
}

export function UnclearReadingsCard(): ReactNode {
  const count = useUnclearReadingCount();
  return count > 0 && <UnclearReadingsLink title={t('unclearCount', { count })} />;
}
