import type { Band, BandLevel } from '@bht/domain/body';
import { clamp } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { t } from '../strings';
import { useTheme } from '../theme/theme';
import { RADIUS } from '../theme/tokens';
import { Tag } from './tag';
import { Text } from './text';

const MARKERS: Record<BandLevel, string> = { low: '▼', normal: '●', high: '▲' };

export function formatBandLevel(level: BandLevel): string {
  return `${MARKERS[level]} ${t(`band.${level}`)}`;
}

export function BandTag({ level }: { level: BandLevel | undefined }): ReactNode {
  if (!level)
    return (
      <Text color="muted" role="img" aria-label={t('noBand')}>
        —
      </Text>
    );
  return <Tag label={formatBandLevel(level)} tone={level === 'normal' ? 'body' : 'neutral'} />;
}

/** A band with one limit has two segments. */
function listSegments({ low, high }: Band): { level: BandLevel; start: number; end: number }[] {
  const start = low ?? 0;
  const end = high ?? start * 1.5;
  const span = end - start;
  return [
    ...(low === undefined ? [] : [{ level: 'low' as const, start: start - span, end: start }]),
    { level: 'normal', start, end },
    ...(high === undefined ? [] : [{ level: 'high' as const, start: end, end: end + span }]),
  ];
}

interface BandBarProps {
  value: number;
  band: Band;
  formatLimit: (limit: number) => string;
}

export function BandBar({ value, band, formatLimit }: BandBarProps): ReactNode {
  const { colors } = useTheme('body');
  const segments = listSegments(band);
  const getMarkerOffset = (start: number, end: number): DimensionValue =>
    `${clamp((value - start) / (end - start), 0.05, 0.95) * 100}%`;
  return (
    <View>
      <View style={styles.track}>
        {segments.map(({ level, start, end }) => (
          <View
            key={level}
            style={[
              styles.segment,
              { backgroundColor: level === 'normal' ? colors.glow : colors.line },
            ]}
          >
            {level === band.level && (
              <View
                style={[
                  styles.marker,
                  {
                    left: getMarkerOffset(start, end),
                    backgroundColor: colors.ink,
                    borderColor: colors.card,
                  },
                ]}
              />
            )}
          </View>
        ))}
      </View>
      <View style={[styles.limits, { paddingHorizontal: `${50 / segments.length}%` }]}>
        {segments.slice(1).map(({ level, start }) => (
          <Text key={level} variant="micro" color="muted" align="center" grow>
            {formatLimit(start)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: 4, paddingVertical: 5 },
  segment: { flex: 1, height: 6, borderRadius: RADIUS.full },
  marker: {
    position: 'absolute',
    top: -4,
    width: 14,
    height: 14,
    marginLeft: -7,
    borderWidth: 2,
    borderRadius: RADIUS.full,
  },
  limits: { flexDirection: 'row' },
});
