import { t } from '../strings';

/** The two ways in which any exercise can be logged or planned. */
export const LAYOUT_OPTIONS = [
  { value: 'sets', label: t('sets') },
  { value: 'duration', label: t('duration') },
] as const;
