import type { UnitSettings } from '@bht/domain/profiles';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Field, Row, Segmented, useHasLargeText } from '../../ui';
import { t } from './strings';

const UNIT_OPTIONS = [
  { setting: 'weightUnit', units: ['kg', 'lb', 'st'] },
  { setting: 'lengthUnit', units: ['cm', 'in'] },
  { setting: 'foodUnit', units: ['g', 'oz'] },
] as const;

interface UnitPickerProps {
  value: UnitSettings;
  onChange: (patch: Partial<UnitSettings>) => void;
}

export function UnitPicker({ value, onChange }: UnitPickerProps): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <Field label={t('units')}>
      <Row wrap style={{ columnGap: 8 }}>
        {UNIT_OPTIONS.map(({ setting, units }) => (
          <View
            key={setting}
            style={{ flexGrow: 1, flexBasis: units.length > 2 || hasLargeText ? '100%' : 0 }}
          >
            <Segmented
              label={t(setting)}
              options={units.map((unit) => ({ value: unit, label: t(`unit.${unit}`) }))}
              value={value[setting]}
              onChange={(unit) => onChange({ [setting]: unit })}
            />
          </View>
        ))}
      </Row>
    </Field>
  );
}
