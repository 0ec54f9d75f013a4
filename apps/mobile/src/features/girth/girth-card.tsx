import { assessAbdominalRate } from '@bht/domain/body';
import { getSubject } from '@bht/domain/profiles';
import { splitQuantity } from '@bht/domain/units';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';
import { useToday } from '../../data';
import { useNavigator } from '../../navigation';
import {
  BandTag,
  EmptyKindCard,
  formatRelativeDay,
  joinCaption,
  KindCard,
  Row,
  Stat,
  Text,
} from '../../ui';
import type { HomeCardProps } from '../feature';
import { useUnits } from '../profiles';
import { pickRateGirths } from './latest-girths';
import { useLatestGirths } from './queries';
import { t } from './strings';

export function GirthCard({ profile, day }: HomeCardProps): ReactNode {
  const { open } = useNavigator();
  const today = useToday();
  const units = useUnits(profile);
  const latest = useLatestGirths(profile.id, day);
  const headline = latest.find(({ part }) => part === 'waist') ?? latest[0];
  const rate = assessAbdominalRate(
    pickRateGirths(latest),
    getSubject(profile, headline?.day ?? day),
  );
  const card = {
    title: t('title'),
    icon: Ruler,
    tone: 'girth' as const,
    onOpen: () => open('Girth'),
    onRecord: () => open('TapeMeasure', { profileId: profile.id, day }),
  };
  if (!headline)
    return <EmptyKindCard {...card} prompt={t(profile.type === 'pet' ? 'petPrompt' : 'prompt')} />;
  return (
    <KindCard {...card} recordLabel={t('add')}>
      <Stat parts={splitQuantity(headline.value, units.girth)} />
      <Text variant="caption" color="muted">
        {joinCaption(t(`part.${headline.part}`), formatRelativeDay(headline.day, today))}
      </Text>
      {rate && (
        <Row wrap gap={4} justify="space-between" style={{ marginTop: 8 }}>
          <Text variant="smallLabel">{t('shortRate', { rate: rate.text })}</Text>
          {rate.band && <BandTag level={rate.band.level} />}
        </Row>
      )}
    </KindCard>
  );
}
