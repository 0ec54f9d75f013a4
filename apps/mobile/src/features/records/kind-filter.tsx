import type { EntityKind } from '@bht/domain/entities';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip, GUTTER, Row, useTheme } from '../../ui';
import type { TimelineSource } from '../feature';
import { t } from './strings';

interface KindFilterProps {
  sources: TimelineSource[];
  /** Undefined shows every kind. */
  value: EntityKind | undefined;
  onChange: (kind: EntityKind | undefined) => void;
}

export function KindFilter({ sources, value, onChange }: KindFilterProps): ReactNode {
  const { tones } = useTheme();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
      <Row role="radiogroup" aria-label={t('filter')} gap={6} style={styles.chips}>
        <Chip
          label={t('all')}
          tone="neutral"
          selected={value === undefined}
          onPress={() => onChange(undefined)}
        />
        {sources.map(({ kind, label, tone }) => (
          <Chip
            key={kind}
            label={label}
            tone="neutral"
            leading={<View style={[styles.dot, { backgroundColor: tones[tone].glow }]} />}
            selected={kind === value}
            onPress={() => onChange(kind)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { paddingHorizontal: GUTTER },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
