import ChartSpline from 'lucide-react-native/icons/chart-spline';
import type { ReactNode } from 'react';
import { ChoiceRow } from '../../ui';
import { useSetting } from '../profiles';
import { t } from './strings';

export const GRAPH_STYLE_OPTIONS = (['latest', 'classic'] as const).map((style) => ({
  value: style,
  label: t(`style.${style}`),
  caption: t(`styleCaption.${style}`),
}));

export function GraphStyleRow(): ReactNode {
  const graphStyle = useSetting('graphStyle');
  return (
    <ChoiceRow
      icon={ChartSpline}
      title={t('graphStyle')}
      options={GRAPH_STYLE_OPTIONS}
      {...graphStyle}
    />
  );
}
