import { REVIEWED_SERIES } from '@bht/domain/insights';
import { DAYS_PER_WEEK, getTrailingRange, listDays } from '@bht/domain/time';
import type { ReactNode } from 'react';
import { useNavigator } from '../../../navigation';
import { Card, Divider, SectionHeading } from '../../../ui';
import type { HomeCardProps } from '../../feature';
import { useUnits } from '../../profiles';
import { useDailyRecords } from '../queries';
import { t } from '../strings';
import { AlignedStrips } from './aligned-strips';
import { FindingStatement, WaitingStatement } from './link-statements';
import { useLinkReport } from './use-link-report';

function LeadingStatement({ profile, day }: HomeCardProps): ReactNode {
  const units = useUnits(profile);
  const report = useLinkReport(profile.id, day);
  if (report.status === 'waiting') return <WaitingStatement {...report} />;
  const [finding] = report.findings;
  return (
    finding && <FindingStatement finding={finding} analyzedTo={report.analyzedTo} units={units} />
  );
}

export function LinksCard({ profile, day }: HomeCardProps): ReactNode {
  const { open } = useNavigator();
  const units = useUnits(profile);
  const records = useDailyRecords(profile.id, day, DAYS_PER_WEEK);
  if (REVIEWED_SERIES.every((series) => records[series].size === 0)) return null;
  return (
    <>
      <SectionHeading title={t('links')} />
      <Card onPress={() => open('Links')}>
        <LeadingStatement profile={profile} day={day} />
        <Divider />
        <AlignedStrips
          records={records}
          days={listDays(getTrailingRange(day, DAYS_PER_WEEK))}
          units={units}
        />
      </Card>
    </>
  );
}
