import { MACROS, type Nutrients } from '@bht/domain/diet';
import { formatQuantity } from '@bht/domain/units';
import type { ReactNode } from 'react';
import { Row, Text } from '../../../ui';
import { MACRO_UNIT } from '../format-diet';
import { t } from '../strings';

/** A muted label followed by its value. */
export function LabelledValue({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Text variant="caption" color="muted">
      {label} <Text variant="smallLabel">{value}</Text>
    </Text>
  );
}

export function MacroRow({ nutrients }: { nutrients: Nutrients }): ReactNode {
  return (
    <Row wrap style={{ columnGap: 16 }}>
      {MACROS.map((macro) => {
        const grams = nutrients[macro];
        const value = grams === undefined ? t('unknownValue') : formatQuantity(grams, MACRO_UNIT);
        return <LabelledValue key={macro} label={t(macro)} value={value} />;
      })}
    </Row>
  );
}
