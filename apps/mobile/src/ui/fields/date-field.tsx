import { normalizeDigits } from '@bht/domain/units';
import { useState, type ReactNode } from 'react';
import { Column, Row } from '../layout/stack';
import { useHasLargeText } from '../layout/use-large-text';
import { t } from '../strings';
import { Field, type FieldProps } from './field';
import { Input, type InputProps } from './text-field';

const PARTS = [
  { name: 'day', maxLength: 2 },
  { name: 'month', maxLength: 2 },
  { name: 'year', maxLength: 4 },
] as const;

type DateParts = Record<(typeof PARTS)[number]['name'], string>;

interface DateFieldProps extends FieldProps, Pick<InputProps, 'ref'> {
  /** The initial `YYYY-MM-DD`, or null for blank. */
  value: string | null;
  /** Receives unvalidated text; the form's schema checks it. */
  onChange: (value: string | null) => void;
}

function splitDate(value: string | null): DateParts {
  const [year = '', month = '', day = ''] = value?.split('-') ?? [];
  return { day, month, year };
}

/** A typed date, for dates too distant for a calendar. Three boxes leave no doubt about the order. */
export function DateField({ value, onChange, ref, ...field }: DateFieldProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const [parts, setParts] = useState(() => splitDate(value));

  function changeParts(nextParts: DateParts): void {
    const { day, month, year } = nextParts;
    setParts(nextParts);
    onChange(
      day || month || year ? `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}` : null,
    );
  }

  return (
    <Field {...field}>
      <Row wrap gap={8}>
        {PARTS.map(({ name, maxLength }, index) => (
          <Column key={name} style={{ flexGrow: 1, flexBasis: hasLargeText ? '40%' : 0 }}>
            <Input
              ref={index === 0 ? ref : undefined}
              inputMode="numeric"
              label={`${field.label}: ${t(name)}`}
              placeholder={t(name)}
              maxLength={maxLength}
              invalid={field.error !== undefined}
              value={parts[name]}
              onChange={(text) => changeParts({ ...parts, [name]: normalizeDigits(text).trim() })}
            />
          </Column>
        ))}
      </Row>
    </Field>
  );
}
