import { hasUnknownMacro, MEAL_SLOTS, sumMeals, type Meal } from '@bht/domain/diet';
import { splitQuantity } from '@bht/domain/units';
import { sumBy } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Divider, RADIUS, Row, Stat, Text, useTheme } from '../../../ui';
import { CARBS_UNIT, formatKcal } from '../format-diet';
import { LabelledValue, MacroRow } from '../items/macro-row';
import { KcalStat } from '../kcal-stat';
import { t } from '../strings';

interface DaySummaryProps {
  meals: Meal[];
  targetKcal: number | undefined;
}

/** Each slot's share of the day, followed by what is left of the target. */
function SlotShares({ meals, targetKcal = 0 }: DaySummaryProps): ReactNode {
  const { colors } = useTheme();
  const shares = MEAL_SLOTS.map((slot) => ({
    slot,
    kcal: sumMeals(meals.filter((meal) => meal.slot === slot))?.kcal ?? 0,
  })).filter(({ kcal }) => kcal > 0);
  const remainingKcal = targetKcal - sumBy(shares, ({ kcal }) => kcal);
  return (
    <>
      <Row gap={4}>
        {shares.map(({ slot, kcal }, index) => (
          <View
            key={slot}
            style={[
              styles.segment,
              { flex: kcal, backgroundColor: index % 2 === 0 ? colors.strong : colors.glow },
            ]}
          />
        ))}
        {remainingKcal > 0 && (
          <View style={[styles.segment, { flex: remainingKcal, backgroundColor: colors.sunk }]} />
        )}
      </Row>
      <Row wrap style={{ columnGap: 16 }}>
        {shares.map(({ slot, kcal }) => (
          <LabelledValue key={slot} label={t(`slot.${slot}`)} value={String(Math.round(kcal))} />
        ))}
      </Row>
    </>
  );
}

function describeTargetGap(kcal: number, targetKcal: number): string {
  const gapKcal = targetKcal - Math.round(kcal);
  const values = { gap: formatKcal(Math.abs(gapKcal)), target: formatKcal(targetKcal) };
  return t(gapKcal >= 0 ? 'underTarget' : 'overTarget', values);
}

export function DaySummary({ meals, targetKcal }: DaySummaryProps): ReactNode {
  const totals = sumMeals(meals);
  const isPartial = meals.some(({ items }) =>
    items.some(({ nutrients }) => hasUnknownMacro(nutrients)),
  );
  return (
    <Card role="group" aria-label={t('dayTotal')}>
      <Row wrap align="baseline" justify="space-between">
        {totals ? (
          <KcalStat variant="display" kcal={totals.kcal} />
        ) : (
          <Text variant="heading">{t('emptyDay')}</Text>
        )}
        {totals?.carbsG !== undefined && <Stat parts={splitQuantity(totals.carbsG, CARBS_UNIT)} />}
      </Row>
      {targetKcal !== undefined && (
        <Text variant="label" color="strong">
          {describeTargetGap(totals?.kcal ?? 0, targetKcal)}
        </Text>
      )}
      {totals ? (
        <>
          <SlotShares meals={meals} targetKcal={targetKcal} />
          <Divider />
          <MacroRow nutrients={totals} />
        </>
      ) : (
        <Text color="muted">{t('prompt')}</Text>
      )}
      {isPartial && (
        <Text variant="caption" color="muted">
          {t('partialMacros')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  segment: { minWidth: 12, height: 12, borderRadius: RADIUS.full },
});
