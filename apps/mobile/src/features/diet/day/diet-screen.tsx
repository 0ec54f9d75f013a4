import type { ReactNode } from 'react';
import { DiaryScreen } from '../../diary';
import { t } from '../strings';
import { WeekView } from '../week/week-view';
import { DayFooter } from './day-footer';
import { DayView } from './day-view';

const VIEWS = [
  { name: 'day', label: t('day'), Content: DayView, Footer: DayFooter },
  { name: 'week', label: t('week'), Content: WeekView, Footer: DayFooter },
] as const;

export function DietScreen(): ReactNode {
  return <DiaryScreen title={t('title')} tone="diet" views={VIEWS} />;
}
