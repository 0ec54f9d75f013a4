import {
  formatRangeLimits,
  parseQuantity,
  splitQuantity,
  type DisplayUnit,
  type TypedQuantity,
} from '@bht/domain/units';
import type { NumberRange } from '@bht/domain/validation';
import { isEqual } from 'es-toolkit/predicate';
import { useState, type ReactNode } from 'react';
import { Column, Row } from '../layout/stack';
import { t } from '../strings';
import { ErrorText, Field, type FieldProps } from './field';
import { Input, type InputProps } from './text-field';

interface NumberFieldProps
  extends
    FieldProps,
    Pick<InputProps, 'autoFocus' | 'icon' | 'large' | 'onSubmitEditing' | 'placeholder' | 'ref'> {
  /** In stored (metric) units. Null is blank, and NaN is text that is not a number. */
  value: number | null;
  /** Called only when the user types, so reopening and saving never changes a stored value. */
  onChange: (value: number | null) => void;
  unit: DisplayUnit;
  /** In stored units. */
  range: NumberRange;
  /** Shows a message that names `range`. */
  invalid?: boolean;
  /** Omits the label, for use within a row. The caller shows `describeRange` if `invalid`. */
  bare?: boolean;
}

/** The error message for a number outside `range`. */
export function describeRange(range: NumberRange, unit: DisplayUnit): string {
  return t('rangeError', formatRangeLimits(range, unit));
}

/** The one input for numbers. It accepts a decimal comma or point, and compound units. */
export function NumberField({
  label,
  hint,
  error,
  value,
  onChange,
  unit,
  range,
  invalid,
  bare,
  autoFocus,
  ref,
  ...input
}: NumberFieldProps): ReactNode {
  const [typed, setTyped] = useState<TypedQuantity & { texts: string[]; unit: DisplayUnit }>();
  const parts = splitQuantity(value ?? 0, unit);
  // Typed text is kept verbatim until `value` or `unit` changes from outside.
  const isTypedCurrent = typed && Object.is(typed.value, value) && isEqual(typed.unit, unit);
  const texts = isTypedCurrent
    ? typed.texts
    : parts.map(({ text }) => (Number.isFinite(value) ? text : ''));
  const rangeMessage = error ?? (invalid ? describeRange(range, unit) : undefined);
  const problem = rangeMessage !== undefined && isTypedCurrent ? typed.problem : undefined;
  const symbols = { major: unit.major?.symbol ?? '', minor: unit.symbol };
  const message = problem ? t(`typingProblem.${problem}`, symbols) : rangeMessage;

  function changeText(index: number, text: string): void {
    const nextTexts = texts.with(index, text);
    const quantity = parseQuantity(nextTexts, unit, range);
    setTyped({ ...quantity, texts: nextTexts, unit });
    onChange(quantity.value);
  }

  const boxes = (
    <Row gap={8}>
      {parts.map(({ symbol }, index) => (
        <Column key={symbol} grow>
          <Input
            {...input}
            {...(index === 0 && { autoFocus, ref })}
            selectTextOnFocus
            inputMode="decimal"
            label={parts.length > 1 ? `${label} (${symbol})` : label}
            suffix={symbol}
            invalid={message !== undefined}
            value={texts[index] ?? ''}
            onChange={(text) => changeText(index, text)}
          />
        </Column>
      ))}
    </Row>
  );
  if (bare)
    return (
      <>
        {boxes}
        <ErrorText message={problem && message} />
      </>
    );
  return (
    <Field label={label} hint={hint} error={message}>
      {boxes}
    </Field>
  );
}
