import { computeAbdominalRate, GIRTH_PARTS, mergeGirths, PET_GIRTH_PARTS } from '@bht/domain/body';
import type { Day } from '@bht/domain/time';
import { groupBy } from 'es-toolkit/array';
import type { TrendMetric } from '../trend-metric';
import { t } from './strings';

// Three decimals, because two would round an unflagged rate up to its limit.
const RATE_UNIT = { symbol: '', decimals: 3 };

const SHARED_FIELDS: Pick<TrendMetric, 'group' | 'tone' | 'shape' | 'kind' | 'topics'> = {
  group: t('title'),
  tone: 'girth',
  shape: 'line',
  kind: 'measureRecord',
  topics: ['measureRecord'],
};

export const girthTrendMetrics: TrendMetric[] = [
  ...GIRTH_PARTS.map((part): TrendMetric => ({
    ...SHARED_FIELDS,
    id: part,
    label: t(`part.${part}`),
    appliesToPets: PET_GIRTH_PARTS.includes(part),
    isFeatured: part === 'waist',
    getUnit: (units) => units.girth,
    async loadSamples(store, { profile, range }) {
      const records = await store.list('measureRecord', { profileId: profile.id, ...range });
      return records.flatMap(({ day, measuredAt, parts: { [part]: value } }) =>
        value === undefined ? [] : { day, timestamp: measuredAt, value },
      );
    },
  })),
  {
    ...SHARED_FIELDS,
    id: 'abdominalRate',
    label: t('rate'),
    appliesToPets: false,
    getUnit: () => RATE_UNIT,
    async loadSamples(store, { profile, range }) {
      const records = await store.list('measureRecord', { profileId: profile.id, ...range });
      return Object.entries(groupBy(records, ({ day }): string => day)).flatMap(
        ([day, dayRecords]) => {
          const value = computeAbdominalRate(mergeGirths(dayRecords));
          return value === undefined ? [] : { day: day as Day, value };
        },
      );
    },
  },
];
