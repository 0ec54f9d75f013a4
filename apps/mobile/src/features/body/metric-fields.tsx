import {
  getTypedMetricRange,
  IMPEDANCE_RANGE_OHM,
  METRIC_KEYS,
  type MetricKey,
} from '@bht/domain/body';
import type { DisplayUnits } from '@bht/domain/profiles';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { NumberField, Row, SectionHeading, Text, useFormField, useWindowLayout } from '../../ui';
import { getMetricLabel, getMetricUnit } from './metric-display';
import type { ReadingForm } from './reading-form';
import { t } from './strings';

const OHM_UNIT = { symbol: 'Ω', decimals: 0 };

interface MetricFieldsProps {
  control: ReadingForm['control'];
  units: DisplayUnits;
}

function MetricField({
  control,
  units,
  metricKey,
}: MetricFieldsProps & { metricKey: MetricKey }): ReactNode {
  const field = useFormField(control, `metrics.${metricKey}`);
  const weightKg = useWatch({ control, name: 'weightKg' });
  return (
    <NumberField
      {...field}
      label={getMetricLabel(metricKey)}
      unit={getMetricUnit(metricKey, units)}
      range={getTypedMetricRange(metricKey, weightKg)}
    />
  );
}

export function MetricFields({ control, units }: MetricFieldsProps): ReactNode {
  const { shouldStackCards } = useWindowLayout();
  const impedance = useFormField(control, 'impedanceOhm');
  return (
    <>
      <SectionHeading title={t('composition')} />
      <Text color="muted" style={{ paddingHorizontal: 4 }}>
        {t('compositionHint')}
      </Text>
      <Row wrap gap={12} align="flex-start">
        {METRIC_KEYS.map((key) => (
          <View key={key} style={{ flexGrow: 1, flexBasis: shouldStackCards ? '100%' : '40%' }}>
            <MetricField control={control} units={units} metricKey={key} />
          </View>
        ))}
      </Row>
      <NumberField
        {...impedance}
        label={t('impedance')}
        unit={OHM_UNIT}
        range={IMPEDANCE_RANGE_OHM}
      />
    </>
  );
}
