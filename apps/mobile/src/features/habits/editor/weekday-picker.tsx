import { ISO_WEEKDAYS } from '@bht/domain/habits';
import { xor } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { Chip, Field, Row } from '../../../ui';
import { formatWeekday } from '../format-habits';
import { t } from '../strings';

interface WeekdayPickerProps {
  value: number[];
  error: string | undefined;
  onChange: (isoWeekdays: number[]) => void;
}

export function WeekdayPicker({ value, error, onChange }: WeekdayPickerProps): ReactNode {
  return (
    <Field label={t('days')} error={error}>
      <Row wrap role="group" aria-label={t('days')} style={{ columnGap: 6 }}>
        {ISO_WEEKDAYS.map((isoWeekday) => (
          <Chip
            key={isoWeekday}
            role="checkbox"
            label={formatWeekday(isoWeekday)}
            selected={value.includes(isoWeekday)}
            onPress={() => onChange(xor(value, [isoWeekday]).sort((left, right) => left - right))}
          />
        ))}
      </Row>
    </Field>
  );
}
