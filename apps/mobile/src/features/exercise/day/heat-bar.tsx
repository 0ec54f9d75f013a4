import { MINUTES_UNIT, sumByBodyPart, type ExerciseEntry } from '@bht/domain/exercise';
import { toDisplayValue } from '@bht/domain/units';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, RADIUS, Row, Text, useHasLargeText, useTheme } from '../../../ui';
import { formatDuration } from '../format-exercise';
import { t } from '../strings';

// Above this, `glow` leaves the number too little contrast in the dark theme.
const MAX_GLOW_OPACITY = 0.45;

function formatMinutes(activeSec: number): string {
  if (activeSec === 0) return '–';
  const minutes = toDisplayValue(activeSec, MINUTES_UNIT);
  return minutes === 0 ? '<1' : String(minutes);
}

export function HeatBar({ entries }: { entries: ExerciseEntry[] }): ReactNode {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const parts = sumByBodyPart(entries);
  const maxSec = Math.max(1, ...parts.map(({ activeSec }) => activeSec));
  return (
    <Row
      wrap={hasLargeText}
      role="group"
      aria-label={t('minutesByPart')}
      gap={2}
      align="flex-start"
    >
      {parts.map(({ bodyPart, activeSec }, index) => {
        const label = t(`part.${bodyPart}`);
        const isHottest = activeSec === maxSec;
        const heatStyle = isHottest
          ? { backgroundColor: colors.strong }
          : { backgroundColor: colors.glow, opacity: (activeSec / maxSec) * MAX_GLOW_OPACITY };
        return (
          <Column
            key={bodyPart}
            accessible
            role="img"
            aria-label={`${label}: ${formatDuration(activeSec)}`}
            gap={6}
            style={styles.part}
          >
            <View
              style={[
                styles.cell,
                index === 0 && styles.firstCell,
                index === parts.length - 1 && styles.lastCell,
                { backgroundColor: activeSec > 0 ? colors.tint : colors.sunk },
              ]}
            >
              <View style={[StyleSheet.absoluteFill, heatStyle]} />
              <Text variant="label" color={isHottest ? 'on' : 'ink'} maxFontSizeMultiplier={1.3}>
                {formatMinutes(activeSec)}
              </Text>
            </View>
            <Text variant="micro" color="muted" align="center" numberOfLines={1}>
              {label}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Sized from its label, so that the long labels fit a 320-point screen.
  part: { flexGrow: 1, flexShrink: 1 },
  cell: { minHeight: 40, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  firstCell: { borderTopLeftRadius: RADIUS.icon, borderBottomLeftRadius: RADIUS.icon },
  lastCell: { borderTopRightRadius: RADIUS.icon, borderBottomRightRadius: RADIUS.icon },
});
