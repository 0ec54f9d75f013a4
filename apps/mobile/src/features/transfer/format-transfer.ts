import type { Day } from '@bht/domain/time';
import { formatDay } from '../../ui';
import { t } from './strings';

export function formatDate(day: Day): string {
  return formatDay(day, 'd MMM yyyy');
}

/** Joins the first `maxCount` of `names`, and counts the rest. */
export function listNames(names: string[], maxCount: number): string {
  const shown = names.slice(0, maxCount).join(', ');
  const count = names.length - maxCount;
  return count > 0 ? t('andMore', { names: shown, count }) : shown;
}
