import { getTrailingRange, listDays } from '@bht/domain/time';
import PawPrint from 'lucide-react-native/icons/paw-print';
import { startTransition, useState, type ReactNode } from 'react';
import {
  Card,
  EmptyState,
  formatShortDay,
  Screen,
  ScreenHeader,
  Segmented,
  Text,
} from '../../../ui';
import { useSelection, useUnits } from '../../profiles';
import { useDailyRecords } from '../queries';
import { t } from '../strings';
import { AlignedStrips } from './aligned-strips';
import { FindingStatement, WaitingStatement } from './link-statements';
import { useLinkReport } from './use-link-report';

const RANGE_OPTIONS = [7, 28, 90].map((count) => ({
  value: count,
  label: t('dayCount', { count }),
}));

export function LinksScreen(): ReactNode {
  const { profile, day, today } = useSelection();
  const [dayCount, setDayCount] = useState(28);
  const units = useUnits(profile);
  const records = useDailyRecords(profile.id, day, dayCount);
  const report = useLinkReport(profile.id, day);
  const header = <ScreenHeader title={t('links')} subtitle={profile.name} />;
  if (profile.type === 'pet') {
    return (
      <Screen header={header}>
        <EmptyState icon={PawPrint} title={t('petLinksTitle')} message={t('petLinksMessage')} />
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      <Segmented
        label={t('stripRange')}
        options={RANGE_OPTIONS}
        value={dayCount}
        onChange={(count) => startTransition(() => setDayCount(count))}
      />
      <Card>
        <AlignedStrips
          records={records}
          days={listDays(getTrailingRange(day, dayCount))}
          units={units}
        />
      </Card>
      {report.status === 'waiting' ? (
        <Card>
          <WaitingStatement {...report} />
        </Card>
      ) : (
        report.findings.map((finding) => (
          <Card key={finding.factor + finding.outcome}>
            <FindingStatement finding={finding} analyzedTo={report.analyzedTo} units={units} />
          </Card>
        ))
      )}
      <Text variant="caption" color="muted" align="center">
        {t('linksMethod')}{' '}
        {report.status === 'found' &&
          t('nextLook', { day: formatShortDay(report.nextAnalysisOn, today) })}
      </Text>
    </Screen>
  );
}
