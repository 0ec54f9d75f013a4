import type { BodyRecord } from '@bht/domain/body';
import type { Profile } from '@bht/domain/profiles';
import { splitQuantity } from '@bht/domain/units';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Column,
  HERO_COLORS,
  HeroCard,
  RADIUS,
  Row,
  Stat,
  Text,
  useHasLargeText,
} from '../../ui';
import { ProfileAvatar, useUnits } from '../profiles';
import { MoveSheet } from '../records';
import { usePreviousReading } from './queries';
import { t } from './strings';
import { WeightChange } from './weight-change';

export function ReadingHero({
  record,
  profile,
}: {
  record: BodyRecord;
  profile: Profile;
}): ReactNode {
  const units = useUnits(profile);
  const hasLargeText = useHasLargeText();
  const previous = usePreviousReading(record.id);
  const [isMoving, setIsMoving] = useState(false);
  return (
    <HeroCard gap={12} style={styles.card}>
      <Column align="center" style={styles.half}>
        <Stat variant="display" parts={splitQuantity(record.weightKg, units.weight)} />
        {previous && <WeightChange from={previous} to={record} unit={units.mass} />}
      </Column>
      <Row wrap gap={8} justify="flex-end" style={[styles.half, styles.owner]}>
        <ProfileAvatar profile={profile} size={32} />
        <Column style={{ flexGrow: 1, flexBasis: hasLargeText ? '80%' : 0 }}>
          <Text variant="label">{t('savedFor', { name: profile.name })}</Text>
          <Text variant="caption" color="muted">
            {record.syncedToHealth ? t('sentToHealth') : t(`source.${record.source}`)}
          </Text>
        </Column>
        <Button compact label={t('notMe')} onPress={() => setIsMoving(true)} />
      </Row>
      {isMoving && (
        <MoveSheet
          kind="bodyRecord"
          recordIds={[record.id]}
          profileId={profile.id}
          title={t('reading')}
          onClose={() => setIsMoving(false)}
        />
      )}
    </HeroCard>
  );
}

// The halves share a row in a wide pane, and wrap on a phone.
const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', padding: 12 },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 260 },
  owner: { padding: 8, borderRadius: RADIUS.tile, backgroundColor: HERO_COLORS.tint },
});
