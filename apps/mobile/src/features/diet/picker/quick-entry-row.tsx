import { listInvalidFields, QUICK_CARBS_RANGE_G, QUICK_RANGE_KCAL } from '@bht/domain/diet';
import { KCAL_UNIT } from '@bht/domain/units';
import Pencil from 'lucide-react-native/icons/pencil';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import {
  Button,
  Column,
  describeRange,
  ErrorText,
  NumberField,
  Row,
  useHasLargeText,
} from '../../../ui';
import { MACRO_UNIT } from '../format-diet';
import { t } from '../strings';
import { usePicker } from './picker-context';

/** Quick kcal, and beside it manual entry, which gives way to optional carbs once kcal is typed. */
export function QuickEntryRow(): ReactNode {
  const { selection, openFoodForm } = usePicker();
  const { quickItem, setQuickNutrients } = selection;
  const invalidFields = quickItem ? listInvalidFields(quickItem) : [];
  const hasLargeText = useHasLargeText();

  return (
    <Column gap={4}>
      <Row wrap={hasLargeText} gap={8}>
        <Column style={hasLargeText ? { width: '100%' } : { flex: 1 }}>
          <NumberField
            bare
            icon={Zap}
            label={t('quickKcal')}
            placeholder={t('quick')}
            unit={KCAL_UNIT}
            range={QUICK_RANGE_KCAL}
            invalid={invalidFields.includes('kcal')}
            value={quickItem?.nutrients.kcal ?? null}
            onChange={(kcal) =>
              setQuickNutrients(kcal === null ? undefined : { ...quickItem?.nutrients, kcal })
            }
          />
        </Column>
        {quickItem ? (
          <Column style={{ width: hasLargeText ? '100%' : '38%' }}>
            <NumberField
              bare
              label={t('quickCarbs')}
              placeholder={t('carbsG')}
              unit={MACRO_UNIT}
              range={QUICK_CARBS_RANGE_G}
              invalid={invalidFields.includes('carbsG')}
              value={quickItem.nutrients.carbsG ?? null}
              onChange={(carbsG) =>
                setQuickNutrients({ ...quickItem.nutrients, carbsG: carbsG ?? undefined })
              }
            />
          </Column>
        ) : (
          <Button
            compact
            variant="tint"
            icon={Pencil}
            label={t('byHand')}
            accessibleName={t('enterByHand')}
            onPress={() => openFoodForm({})}
          />
        )}
      </Row>
      {invalidFields.includes('kcal') && (
        <ErrorText message={describeRange(QUICK_RANGE_KCAL, KCAL_UNIT)} />
      )}
      {invalidFields.includes('carbsG') && (
        <ErrorText message={describeRange(QUICK_CARBS_RANGE_G, MACRO_UNIT)} />
      )}
    </Column>
  );
}
