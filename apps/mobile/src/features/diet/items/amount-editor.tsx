import { AMOUNT_RANGE_G, stepAmount, type Amount, type Serving } from '@bht/domain/diet';
import type { DisplayUnit } from '@bht/domain/units';
import { isInRange } from '@bht/domain/validation';
import { round } from 'es-toolkit/math';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, Column, describeRange, ErrorText, IconButton, NumberField, Row } from '../../../ui';
import { t } from '../strings';
import { useFoodUnit } from './use-food-unit';

const COUNT_UNIT: DisplayUnit = { symbol: t('servingsSymbol'), decimals: 1 };

interface AmountEditorProps {
  /** `grams` is NaN while the typed amount is blank or not a number. */
  amount: Amount;
  servings: Serving[];
  onChange: (amount: Amount) => void;
  /** Further chips, which share the lines of the serving chips. */
  children?: ReactNode;
}

/** Shows servings and weight side by side, so that either can be typed without switching units. */
export function AmountEditor({
  amount,
  servings,
  onChange,
  children,
}: AmountEditorProps): ReactNode {
  const unit = useFoodUnit();
  const [serving, setServing] = useState(amount.serving ?? servings[0]);
  const field = {
    bare: true,
    range: AMOUNT_RANGE_G,
    invalid: !isInRange(amount.grams, AMOUNT_RANGE_G),
  };

  function selectServing(nextServing: Serving): void {
    setServing(nextServing);
    onChange({ grams: nextServing.grams, serving: nextServing });
  }

  const weightField = (
    <NumberField
      {...field}
      label={t('amount')}
      unit={unit}
      value={amount.grams}
      onChange={(grams) => onChange({ grams: grams ?? NaN })}
    />
  );
  const countField = serving && (
    <NumberField
      {...field}
      label={t('servings')}
      unit={COUNT_UNIT}
      value={round(amount.grams / serving.grams, 4)}
      onChange={(count) => onChange({ grams: (count ?? NaN) * serving.grams, serving })}
    />
  );

  return (
    <Column gap={4}>
      <Row wrap gap={6}>
        <Row style={styles.stepper}>
          <IconButton
            icon={Minus}
            size={36}
            label={t('smallerAmount')}
            onPress={() => onChange(stepAmount({ ...amount, serving }, -1, unit))}
          />
          <Column grow>{countField ?? weightField}</Column>
          <IconButton
            icon={Plus}
            size={36}
            label={t('largerAmount')}
            onPress={() => onChange(stepAmount({ ...amount, serving }, 1, unit))}
          />
        </Row>
        {countField && <Column style={styles.weight}>{weightField}</Column>}
      </Row>
      <ErrorText message={field.invalid ? describeRange(AMOUNT_RANGE_G, unit) : undefined} />
      <Row wrap style={styles.chips}>
        {servings.map((option) => {
          const label = option.name ?? t('oneServing');
          return (
            <Chip
              key={label}
              label={label}
              selected={option.name === serving?.name}
              onPress={() => selectServing(option)}
            />
          );
        })}
        {children}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  stepper: { flexGrow: 2, flexBasis: 200 },
  weight: { flexGrow: 1, flexBasis: 92 },
  chips: { columnGap: 6 },
});
