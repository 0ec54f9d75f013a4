import type { DisplayUnit } from '@bht/domain/units';
import type { NumberRange } from '@bht/domain/validation';
import type { ComponentProps, ReactNode } from 'react';
import { createTranslator } from '../translator';
import { NumberField } from './number-field';

const t = createTranslator({ countError: 'Enter a whole number from {{min}} to {{max}}.' });

const COUNT_UNIT: DisplayUnit = { symbol: '', decimals: 0 };

/** The error message for a count outside `range`. */
export function describeCountRange({ min, max }: NumberRange): string {
  return t('countError', { min, max });
}

export function CountField(props: Omit<ComponentProps<typeof NumberField>, 'unit'>): ReactNode {
  const error = props.invalid ? describeCountRange(props.range) : undefined;
  return <NumberField {...props} unit={COUNT_UNIT} error={error} />;
}
