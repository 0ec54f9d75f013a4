import { HABIT_FORMED_COUNT } from '@bht/domain/habits';
import type { Day } from '@bht/domain/time';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Card, Column, Text, useTheme } from '../../../ui';
import type { HabitProgress } from '../queries';
import { t } from '../strings';

const RING_SIZE = 64;
const RING = { cx: RING_SIZE / 2, cy: RING_SIZE / 2, r: 28, strokeWidth: 7, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

function getHeadline(doneCount: number, dueCount: number): string {
  if (dueCount === 0) return t('noneDueToday');
  if (doneCount === dueCount) return t('allDoneToday');
  return doneCount === 0 ? t('noneDoneToday') : t('doneTodayCount', { count: doneCount });
}

export function TodaySummary({
  checklist,
  today,
}: {
  checklist: HabitProgress[];
  today: Day;
}): ReactNode {
  const { colors } = useTheme();
  const dueCount = checklist.length;
  const doneCount = checklist.filter(({ doneDays }) => doneDays.includes(today)).length;
  return (
    <Card gap={16} style={[styles.card, { backgroundColor: colors.tint }]}>
      <Column
        accessible
        role="img"
        aria-label={t('doneFraction', { doneCount, dueCount })}
        align="center"
        justify="center"
        style={styles.ring}
      >
        <Column style={[StyleSheet.absoluteFill, styles.startAtTop]}>
          <Svg width={RING_SIZE} height={RING_SIZE}>
            <Circle {...RING} stroke={colors.card} />
            {doneCount > 0 && (
              <Circle
                {...RING}
                stroke={colors.glow}
                strokeLinecap="round"
                strokeDasharray={[(CIRCUMFERENCE * doneCount) / dueCount, CIRCUMFERENCE]}
              />
            )}
          </Svg>
        </Column>
        <Text variant="row" maxFontSizeMultiplier={1.1}>{`${doneCount}/${dueCount}`}</Text>
      </Column>
      <Column grow gap={2}>
        <Text variant="heading">{getHeadline(doneCount, dueCount)}</Text>
        <Text variant="caption" color="muted">
          {t('encouragement', { target: HABIT_FORMED_COUNT })}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  ring: { width: RING_SIZE, height: RING_SIZE },
  startAtTop: { transform: [{ rotate: '-90deg' }] },
});
