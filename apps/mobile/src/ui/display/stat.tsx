import type { QuantityPart } from '@bht/domain/units';
import { Fragment, type ReactNode } from 'react';
import { Text, type TextColor, type TextVariant } from './text';

const UNIT_VARIANTS = {
  display: 'row',
  title: 'text',
  heading: 'caption',
  row: 'caption',
} satisfies Partial<Record<TextVariant, TextVariant>>;

interface StatProps {
  /** Usually the result of `splitQuantity`. */
  parts: QuantityPart[];
  variant?: keyof typeof UNIT_VARIANTS;
  color?: TextColor;
}

/** A large value with a muted unit on its baseline. */
export function Stat({ parts, variant = 'title', color }: StatProps): ReactNode {
  return (
    <Text variant={variant} color={color}>
      {parts.map(({ text, symbol }, index) => (
        <Fragment key={symbol}>
          {index > 0 ? ` ${text}` : text}
          {symbol !== '' && (
            <Text
              variant={UNIT_VARIANTS[variant]}
              color="muted"
              style={{ letterSpacing: 0 }}
            >{` ${symbol}`}</Text>
          )}
        </Fragment>
      ))}
    </Text>
  );
}
