import { getSubject } from '@bht/domain/profiles';
import { splitQuantity } from '@bht/domain/units';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Plus from 'lucide-react-native/icons/plus';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';
import { useNavigator } from '../../navigation';
import {
  Button,
  EmptyState,
  formatRelativeDay,
  IconButton,
  ListCard,
  ListRow,
  Screen,
  Stat,
} from '../../ui';
import { SelectionHeader, useSelection, useUnits } from '../profiles';
import { pickRateGirths } from './latest-girths';
import { useLatestGirths } from './queries';
import { RateCard } from './rate-card';
import { t } from './strings';

function LatestGirths(): ReactNode {
  const { open } = useNavigator();
  const { profile, day, today } = useSelection();
  const units = useUnits(profile);
  const latest = useLatestGirths(profile.id, day);
  if (latest.length === 0)
    return (
      <EmptyState
        icon={Ruler}
        title={t('emptyTitle')}
        message={t(profile.type === 'pet' ? 'petPrompt' : 'prompt')}
      />
    );
  const waistDay = latest.find(({ part }) => part === 'waist')?.day ?? day;
  return (
    <>
      <RateCard girths={pickRateGirths(latest)} subject={getSubject(profile, waistDay)} />
      <ListCard>
        {latest.map(({ part, recordId, value, day: measuredOn }) => (
          <ListRow
            key={part}
            title={t(`part.${part}`)}
            caption={formatRelativeDay(measuredOn, today)}
            value={<Stat variant="heading" parts={splitQuantity(value, units.girth)} />}
            action={
              <IconButton
                icon={ChartSpline}
                fill="tint"
                size={36}
                label={t('trendOf', { part: t(`part.${part}`) })}
                onPress={() => open('Trend', { metricId: part })}
              />
            }
            onPress={() => open('EditGirths', { recordId, part })}
          />
        ))}
      </ListCard>
    </>
  );
}

export function GirthScreen(): ReactNode {
  const { open } = useNavigator();
  const { profile, day } = useSelection();
  return (
    <Screen
      tone="girth"
      header={<SelectionHeader title={t('title')} />}
      footer={
        <Button
          grow
          icon={Plus}
          label={t('add')}
          onPress={() => open('TapeMeasure', { profileId: profile.id, day })}
        />
      }
    >
      <LatestGirths />
    </Screen>
  );
}
