import type { RuleKey } from '@bht/domain/insights';
import { addDays, DAYS_PER_WEEK, getLocalDay, type Day } from '@bht/domain/time';
import { definePreference, type Services } from '../../../data';

/** By profile id and rule: the day on which a dismissed card may return. */
export const HIDDEN_UNTIL = definePreference<
  Partial<Record<string, Partial<Record<RuleKey, Day>>>>
>('recommendationsHiddenUntil', {});

interface Dismissal {
  profileId: string;
  ruleKey: RuleKey;
  isDismissed: boolean;
}

export function saveDismissal(
  { store, clock }: Services,
  { profileId, ruleKey, isDismissed }: Dismissal,
): Promise<void> {
  const hiddenUntil = isDismissed ? addDays(getLocalDay(clock.now()), DAYS_PER_WEEK) : undefined;
  return store.write(async (writer) => {
    const all = await writer.getPreference(HIDDEN_UNTIL);
    await writer.setPreference(HIDDEN_UNTIL, {
      ...all,
      [profileId]: { ...all[profileId], [ruleKey]: hiddenUntil },
    });
  });
}
