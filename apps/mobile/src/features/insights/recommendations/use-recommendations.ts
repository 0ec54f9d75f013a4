import {
  countNegativeDays,
  listActiveRules,
  REC_CARD_CATALOG,
  type RecCard,
  type RuleKey,
} from '@bht/domain/insights';
import type { Profile } from '@bht/domain/profiles';
import { DAYS_PER_WEEK, type Day } from '@bht/domain/time';
import { useCatalog } from '../../catalog';
import { useDailyRecords, useRecentMetrics } from '../queries';
import { t } from '../strings';

export interface Recommendation {
  ruleKey: RuleKey;
  reason: string;
  activities: RecCard[];
}

export function useRecommendations(profile: Profile, day: Day): Recommendation[] {
  const { items } = useCatalog(REC_CARD_CATALOG);
  const metrics = useRecentMetrics(profile, day);
  const negativeDayCount = countNegativeDays(
    useDailyRecords(profile.id, day, DAYS_PER_WEEK).moodScore,
    day,
  );
  return listActiveRules(profile, day, { metrics, negativeDayCount })
    .map((ruleKey) => ({
      ruleKey,
      reason: t(`reason.${ruleKey}`, { count: negativeDayCount }),
      activities: items.filter((card) => card.ruleKey === ruleKey),
    }))
    .filter(({ activities }) => activities.length > 0);
}
