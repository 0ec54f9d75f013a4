import type { DayRange } from '@bht/domain/time';
import { CSV_KINDS } from '@bht/domain/transfer';
import UserRound from 'lucide-react-native/icons/user-round';
import { startTransition, useState, type ReactNode } from 'react';
import { useCommand, useEntities, useStoreQuery } from '../../../data';
import {
  Button,
  ChoiceRow,
  formatDayRange,
  ListCard,
  ListRow,
  Screen,
  ScreenHeader,
  Text,
} from '../../../ui';
import { useSelection } from '../../profiles';
import { getKindDisplay } from '../kind-display';
import { t } from '../strings';
import { exportCsv } from './export-csv';
import { loadExportedRanges } from './exported-rows';
import { PeriodPicker } from './period-picker';

export function ExportScreen(): ReactNode {
  const selection = useSelection();
  const profiles = useEntities('profile');
  const [chosenId, setChosenId] = useState<string>();
  const [range, setRange] = useState<DayRange>();
  const profile = profiles.find(({ id }) => id === chosenId) ?? selection.profile;
  const filter = { profileId: profile.id, ...range };
  const files = useStoreQuery({
    key: ['exportedRanges', filter],
    topics: [...CSV_KINDS, 'habit'],
    load: (store) => loadExportedRanges(store, filter),
  });
  const exporting = useCommand(exportCsv);
  const listedFiles = files.filter(
    (file) => profile.type !== 'pet' || file.range || file.kind === 'bodyRecord',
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
        {listedFiles.map(({ kind, range: fileRange }) => (
          <ListRow
            key={kind}
            {...getKindDisplay(kind)}
            caption={fileRange ? formatDayRange(fileRange, selection.today) : t('noRecords')}
            action={
              fileRange && (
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
