import { LOAD_RANGE_KG, REPS_RANGE } from '@bht/domain/exercise';
import type { DisplayUnit } from '@bht/domain/units';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import {
  Column,
  CountField,
  describeCountRange,
  describeRange,
  ErrorText,
  IconButton,
  Row,
  Text,
  useFormField,
  useHasLargeText,
} from '../../../ui';
import { LoadField } from '../fields/number-fields';
import { t } from '../strings';
import type { EntryControl } from './entry-form';

export const SET_COLUMNS = {
  number: { minWidth: 20 },
  reps: { flex: 2 },
  load: { flex: 3 },
};

interface SetRowProps {
  control: EntryControl;
  index: number;
  unit: DisplayUnit;
  /** Called before the form receives `value`. */
  onEdit: (field: 'reps' | 'weightKg', value: number | null) => void;
  canRemove: boolean;
  onRemove: () => void;
}

export function SetRow({
  control,
  index,
  unit,
  onEdit,
  canRemove,
  onRemove,
}: SetRowProps): ReactNode {
  const reps = useFormField(control, `sets.${index}.reps`);
  const load = useFormField(control, `sets.${index}.weightKg`);
  const hasLargeText = useHasLargeText();
  const number = index + 1;
  const repsError = { label: t('reps'), message: describeCountRange(REPS_RANGE) };
  const loadError = { label: t('load'), message: describeRange(LOAD_RANGE_KG, unit) };
  const loadField = (
    <LoadField
      {...load}
      bare
      label={t('setLoad', { number })}
      unit={unit}
      onChange={(value) => {
        onEdit('weightKg', value);
        load.onChange(value);
      }}
    />
  );

  return (
    <Column gap={4}>
      <Row gap={6} style={{ marginRight: -8 }}>
        <Text variant="row" color="strong" style={SET_COLUMNS.number}>
          {number}
        </Text>
        <Column style={SET_COLUMNS.reps}>
          <CountField
            {...reps}
            bare
            label={t('setReps', { number })}
            range={REPS_RANGE}
            onChange={(value) => {
              onEdit('reps', value);
              reps.onChange(value);
            }}
          />
        </Column>
        {!hasLargeText && <Column style={SET_COLUMNS.load}>{loadField}</Column>}
        <IconButton
          icon={X}
          label={t('removeSet', { number })}
          disabled={!canRemove}
          onPress={onRemove}
        />
      </Row>
      {hasLargeText && loadField}
      {reps.invalid && <ErrorText message={t('fieldError', repsError)} />}
      {load.invalid && <ErrorText message={t('fieldError', loadError)} />}
    </Column>
  );
}
