import type { DayRange } from '@bht/domain/time';
import { CSV_KINDS } from '@bht/domain/transfer';
import UserRound from 'lucide-react-native/icons/user-round';
import { startTransition, useState, type ReactNode } from 'react';
import { useCommand, useEntities, useStoreQuery } from '../../../data';
import { Button, ChoiceRow, ListCard, ListRow, Screen, ScreenHeader, Text } from '../../../ui';
import { useSelection } from '../../profiles';
import { getKindDisplay } from '../kind-display';
import { t } from '../strings';
import { countCsvRecords, exportCsv } from './export-csv';
import { PeriodPicker } from './period-picker';

export function ExportScreen(): ReactNode {
  const selection = useSelection();
  const profiles = useEntities('profile');
  const [chosenId, setChosenId] = useState<string>();
  const [range, setRange] = useState<DayRange>();
  const profile = profiles.find(({ id }) => id === chosenId) ?? selection.profile;
  const counts = useStoreQuery({
    key: ['csvRecordCounts', profile.id, range],
    topics: CSV_KINDS,
    load: (store) => countCsvRecords(store, profile.id, range),
  });
  const exporting = useCommand(exportCsv);
  const listedCounts = counts.filter(
    ({ kind, count }) => profile.type !== 'pet' || count > 0 || kind === 'bodyRecord',
  );

  return (
    <Screen header={<ScreenHeader title={t('export')} />}>
      <ListCard>
        <ChoiceRow
          icon={UserRound}
          title={t('person')}
          options={profiles.map(({ id, name }) => ({ value: id, label: name }))}
          value={profile.id}
          onChange={(id) => startTransition(() => setChosenId(id))}
        />
      </ListCard>
      <PeriodPicker range={range} onChange={(next) => startTransition(() => setRange(next))} />
      <ListCard>
        {listedCounts.map(({ kind, count }) => (
          <ListRow
            key={kind}
            {...getKindDisplay(kind)}
            caption={count > 0 ? t('recordCount', { count }) : t('noRecords')}
            action={
              count > 0 && (
                <Button
                  compact
                  variant="tint"
                  label={t('exportFile')}
                  accessibleName={t('exportKind', { kind: t(`kind.${kind}`) })}
                  disabled={exporting.isPending}
                  onPress={() => exporting.run({ kind, profile, range })}
                />
              )
            }
          />
        ))}
      </ListCard>
      <Text variant="caption" color="muted" align="center">
        {t('exportHint')}
      </Text>
    </Screen>
  );
}
