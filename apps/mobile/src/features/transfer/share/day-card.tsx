import type { Day } from '@bht/domain/time';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppMark,
  Column,
  formatDay,
  HERO_COLORS,
  HeroSurface,
  Icon,
  RADIUS,
  Row,
  Stat,
  Text,
  ToneContext,
  useTheme,
} from '../../../ui';
import { getKindDisplay } from '../kind-display';
import { t } from '../strings';
import type { CardSection } from './load-card-sections';

function SectionTile({ kind, value, caption }: CardSection): ReactNode {
  const { title, icon, tone } = getKindDisplay(kind);
  const { colors } = useTheme(tone);
  return (
    <ToneContext value={tone}>
      <Column gap={4} style={[styles.tile, { backgroundColor: colors.card }]}>
        <Row gap={6}>
          <Icon icon={icon} size={16} color="strong" />
          <Text variant="smallLabel" color="strong">
            {title}
          </Text>
        </Row>
        <Stat parts={value} />
        {caption ? (
          <Text variant="caption" color="muted">
            {caption}
          </Text>
        ) : null}
      </Column>
    </ToneContext>
  );
}

/** The shared image. Its corners are square, because some apps draw transparency as black. */
export function DayCard({
  day,
  name,
  sections,
}: {
  day: Day;
  name?: string;
  sections: CardSection[];
}): ReactNode {
  return (
    <HeroSurface style={styles.card}>
      <View style={[styles.halo, { top: -90, right: -70 }]} />
      <View style={[styles.halo, { top: -130, right: 10 }]} />
      <Column gap={2}>
        {name ? (
          <Text variant="row" color="muted">
            {name}
          </Text>
        ) : null}
        <Text variant="title">{formatDay(day, 'EEEE')}</Text>
        <Text color="muted">{formatDay(day, 'd MMMM yyyy')}</Text>
      </Column>
      <Row wrap gap={8} align="stretch">
        {sections.map((section) => (
          <SectionTile key={section.kind} {...section} />
        ))}
        {sections.length === 0 && <Text>{t('nothingShown')}</Text>}
      </Row>
      <Row gap={8}>
        <AppMark size={28} />
        <Text variant="smallLabel" color="muted">
          {t('appName')}
        </Text>
      </Row>
    </HeroSurface>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16, padding: 20, overflow: 'hidden' },
  tile: { flexGrow: 1, flexBasis: 132, padding: 12, borderRadius: RADIUS.tile },
  halo: {
    position: 'absolute',
    width: 200,
    height: 200,
    borderRadius: 100,
    opacity: 0.14,
    backgroundColor: HERO_COLORS.glow,
  },
});
