import {
  assessAbdominalRate,
  getRateGirths,
  GIRTH_PARTS,
  type AbdominalRate,
  type GirthPart,
} from '@bht/domain/body';
import { getSubject } from '@bht/domain/profiles';
import { splitQuantity } from '@bht/domain/units';
import Ruler from 'lucide-react-native/icons/ruler';
import { formatBandLevel } from '../../ui';
import type { TimelineSource } from '../feature';
import { t } from './strings';

function describeRate({ text, band }: AbdominalRate): string {
  const rateText = t('shortRate', { rate: text });
  return band ? `${rateText} ${formatBandLevel(band.level)}` : rateText;
}

function describeParts(mainPart: GirthPart, partCount: number): string {
  const part = t(`part.${mainPart}`);
  return partCount > 1 ? t('partAndMore', { part, count: partCount - 1 }) : part;
}

export const girthTimelineSource: TimelineSource = {
  kind: 'measureRecord',
  label: t('title'),
  tone: 'girth',
  icon: Ruler,
  appliesToPets: true,
  topics: ['measureRecord'],
  async loadEntries(store, { profile, range, units }) {
    const records = await store.list('measureRecord', { profileId: profile.id, ...range });
    return records.map((record) => {
      const parts = GIRTH_PARTS.filter((part) => part in record.parts);
      const mainPart = parts.includes('waist') ? 'waist' : parts[0];
      const girthCm = mainPart && record.parts[mainPart];
      const rate = assessAbdominalRate(
        getRateGirths(record, records),
        getSubject(profile, record.day),
      );
      return {
        recordIds: [record.id],
        day: record.day,
        timestamp: record.measuredAt,
        title: mainPart ? describeParts(mainPart, parts.length) : t('title'),
        caption: rate && describeRate(rate),
        value: girthCm ? splitQuantity(girthCm, units.girth) : [],
        target: ['EditGirths', { recordId: record.id, part: mainPart }],
      };
    });
  },
};
