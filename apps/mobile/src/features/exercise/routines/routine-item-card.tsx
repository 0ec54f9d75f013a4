import { REPS_RANGE, SET_COUNT_RANGE } from '@bht/domain/exercise';
import type { DisplayUnit } from '@bht/domain/units';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import {
  Card,
  Column,
  CountField,
  IconButton,
  Row,
  Segmented,
  Text,
  useFormField,
  useHasLargeText,
} from '../../../ui';
import { LAYOUT_OPTIONS } from '../fields/layout-options';
import { DurationField, LoadField } from '../fields/number-fields';
import { t } from '../strings';
import type { RoutineForm } from './routine-form';

interface RoutineItemCardProps {
  control: RoutineForm['control'];
  index: number;
  isLast: boolean;
  name: string;
  unit: DisplayUnit;
  onMove: (toIndex: number) => void;
  onRemove: () => void;
}

export function RoutineItemCard({
  control,
  index,
  isLast,
  name,
  unit,
  onMove,
  onRemove,
}: RoutineItemCardProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const layout = useFormField(control, `items.${index}.layout`);
  const sets = useFormField(control, `items.${index}.sets`);
  const reps = useFormField(control, `items.${index}.reps`);
  const load = useFormField(control, `items.${index}.weightKg`);
  const duration = useFormField(control, `items.${index}.durationSec`);
  return (
    <Card role="group" aria-label={name} gap={4} style={{ paddingTop: 8 }}>
      <Row style={{ marginRight: -8 }}>
        <Text grow variant="row">
          {name}
        </Text>
        <IconButton
          icon={ArrowUp}
          label={t('moveUp', { name })}
          disabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          icon={ArrowDown}
          label={t('moveDown', { name })}
          disabled={isLast}
          onPress={() => onMove(index + 1)}
        />
        <IconButton icon={X} label={t('removeNamed', { name })} onPress={onRemove} />
      </Row>
      <Segmented {...layout} label={t('tracking')} options={LAYOUT_OPTIONS} />
      {layout.value === 'duration' ? (
        <DurationField {...duration} label={t('duration')} />
      ) : (
        <Row wrap={hasLargeText} gap={8} align="flex-start">
          <Column style={{ flex: 2 }}>
            <CountField {...sets} label={t('sets')} range={SET_COUNT_RANGE} />
          </Column>
          <Column style={{ flex: 2 }}>
            <CountField {...reps} label={t('reps')} range={REPS_RANGE} />
          </Column>
          <Column style={hasLargeText ? { width: '100%' } : { flex: 3 }}>
            <LoadField {...load} label={t('load')} unit={unit} />
          </Column>
        </Row>
      )}
    </Card>
  );
}
