import { BMI_LIMITS } from '@bht/domain/body';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactNode } from 'react';
import { ChoiceRow } from '../../ui';
import { useSetting } from '../profiles';
import { t } from './strings';

const OPTIONS = (['who', 'asiaPacific'] as const).map((standard) => ({
  value: standard,
  label: t(`bmiStandard.${standard}`),
  caption: t('bmiRange', BMI_LIMITS[standard]),
}));

export function BmiStandardRow(): ReactNode {
  const bmiStandard = useSetting('bmiStandard');
  return <ChoiceRow icon={Gauge} title={t('bmiStandard')} options={OPTIONS} {...bmiStandard} />;
}
