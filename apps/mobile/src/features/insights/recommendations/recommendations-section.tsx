import type { ReactNode } from 'react';
import { useCommand, usePreference, useToday } from '../../../data';
import { SectionHeading, showToast } from '../../../ui';
import type { HomeCardProps } from '../../feature';
import { t } from '../strings';
import { HIDDEN_UNTIL, saveDismissal } from './dismissals';
import { RecommendationCard } from './recommendation-card';
import { useRecommendations } from './use-recommendations';

export function RecommendationsSection({ profile, day }: HomeCardProps): ReactNode {
  const today = useToday();
  const hiddenUntil = usePreference(HIDDEN_UNTIL)[profile.id];
  const recommendations = useRecommendations(profile, day).filter(
    ({ ruleKey }) => (hiddenUntil?.[ruleKey] ?? today) <= today,
  );
  const restore = useCommand(saveDismissal);
  const dismiss = useCommand(saveDismissal, {
    onSuccess: (_, dismissal) =>
      showToast(t('dismissed'), {
        onUndo: () => restore.run({ ...dismissal, isDismissed: false }),
      }),
  });
  if (recommendations.length === 0) return null;

  return (
    <>
      <SectionHeading title={t('forYou')} />
      {recommendations.map(({ ruleKey, ...recommendation }) => (
        <RecommendationCard
          key={ruleKey}
          {...recommendation}
          ruleKey={ruleKey}
          onDismiss={() => dismiss.run({ profileId: profile.id, ruleKey, isDismissed: true })}
        />
      ))}
    </>
  );
}
