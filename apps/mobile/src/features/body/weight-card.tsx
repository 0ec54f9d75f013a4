import Bluetooth from 'lucide-react-native/icons/bluetooth';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Plus from 'lucide-react-native/icons/plus';
import Weight from 'lucide-react-native/icons/weight';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useEntities, useToday } from '../../data';
import { useNavigator } from '../../navigation';
import {
  Column,
  formatRelativeDay,
  formatTime,
  HeroCard,
  Icon,
  IconButton,
  RecordNowButton,
  Row,
  Text,
  useWindowLayout,
} from '../../ui';
import type { HomeCardProps } from '../feature';
import { useRecentReadings } from './queries';
import { ScaleArtwork } from './scale-artwork';
import { t } from './strings';
import { WeightEntrySheet } from './weight-entry-sheet';
import { WeightSummary } from './weight-summary';

function CardTitle({ caption }: { caption?: string }): ReactNode {
  return (
    <Row wrap gap={6} style={{ flexGrow: 1, flexShrink: 1 }}>
      <Icon icon={Weight} size={16} />
      <Text variant="label">{t('weight')}</Text>
      <Text variant="caption" color="muted">
        {caption}
      </Text>
    </Row>
  );
}

function Welcome({
  name,
  onRecord,
  scaleButton,
}: {
  name: string;
  onRecord: () => void;
  scaleButton: ReactNode;
}): ReactNode {
  const { shouldStackCards } = useWindowLayout();
  const hasPairedScale = useEntities('device').some(({ kind }) => kind === 'scale');
  return (
    <Row gap={16}>
      <Column grow gap={12} align="flex-start">
        <CardTitle />
        <Column gap={2} style={{ alignSelf: 'stretch' }}>
          <Text variant="heading">{t('welcome', { name })}</Text>
          <Text variant="caption" color="muted">
            {t('welcomePrompt')}
          </Text>
        </Column>
        <Row wrap gap={8}>
          <RecordNowButton title={t('weight')} variant="strong" onPress={onRecord} />
          {hasPairedScale && scaleButton}
        </Row>
      </Column>
      {!shouldStackCards && (
        <View style={{ marginRight: 8, transform: [{ rotate: '8deg' }] }}>
          <ScaleArtwork size={108} />
        </View>
      )}
    </Row>
  );
}

export function WeightCard({ profile, day }: HomeCardProps): ReactNode {
  const { open } = useNavigator();
  const today = useToday();
  const recent = useRecentReadings(profile.id, day);
  const record = recent.at(-1);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openScale = (): void => open('ScaleMeasure');
  const scaleButton = (
    <IconButton
      icon={Bluetooth}
      label={t('measureWithScale')}
      fill="tint"
      size={32}
      onPress={openScale}
    />
  );

  return (
    <HeroCard role="group" aria-label={t('weight')} gap={0}>
      {record ? (
        <>
          <Row style={{ marginTop: -10, marginRight: -10 }}>
            <CardTitle
              caption={
                record.day === day
                  ? formatTime(record.measuredAt)
                  : formatRelativeDay(record.day, today)
              }
            />
            <IconButton
              icon={ChartSpline}
              label={t('seeTrend')}
              fill="tint"
              size={32}
              onPress={() => open('Trend')}
            />
            {scaleButton}
            <IconButton
              icon={Plus}
              label={t('addWeight')}
              fill="strong"
              size={32}
              onPress={() => setIsSheetOpen(true)}
            />
          </Row>
          <WeightSummary profile={profile} record={record} recent={recent} />
        </>
      ) : (
        <Welcome
          name={profile.name}
          scaleButton={scaleButton}
          onRecord={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <WeightEntrySheet
          profile={profile}
          day={day}
          onUseScale={openScale}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </HeroCard>
  );
}
