import { getSubject } from '@bht/domain/profiles';
import { DAYS_PER_WEEK, getTrailingRange } from '@bht/domain/time';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { useNavigator } from '../../../navigation';
import {
  Card,
  formatDayRange,
  joinCaption,
  ListCard,
  ListRow,
  Screen,
  ScreenHeader,
  SectionHeading,
  Text,
} from '../../../ui';
import type { HomeCardProps } from '../../feature';
import { ProfileAvatarButton, useSelection } from '../../profiles';
import { RecommendationCard } from '../recommendations/recommendation-card';
import { useRecommendations } from '../recommendations/use-recommendations';
import { t } from '../strings';
import { ChangesSection } from './changes-section';
import { StatusSection } from './status-section';

export function WeeklyReviewCard(): ReactNode {
  const { open } = useNavigator();
  return (
    <ListCard>
      <ListRow
        icon={CalendarCheck}
        title={t('review')}
        caption={t('reviewCaption')}
        onPress={() => open('WeeklyReview')}
      />
    </ListCard>
  );
}

function NextStepsSection({ profile, day }: HomeCardProps): ReactNode {
  const recommendations = useRecommendations(profile, day);
  return (
    <>
      <SectionHeading title={t('next')} />
      {recommendations.map((recommendation) => (
        <RecommendationCard key={recommendation.ruleKey} {...recommendation} />
      ))}
      {recommendations.length === 0 && (
        <Card>
          <Text color="muted">{t(`keepGoing.${getSubject(profile, day).category}`)}</Text>
        </Card>
      )}
    </>
  );
}

export function WeeklyReviewScreen(): ReactNode {
  const { profile, day, today } = useSelection();
  const subtitle = joinCaption(
    profile.name,
    formatDayRange(getTrailingRange(day, DAYS_PER_WEEK), today),
  );
  return (
    <Screen
      header={
        <ScreenHeader title={t('review')} subtitle={subtitle} actions={<ProfileAvatarButton />} />
      }
    >
      {profile.type !== 'pet' && <StatusSection profile={profile} day={day} />}
      <ChangesSection profile={profile} day={day} />
      <NextStepsSection profile={profile} day={day} />
    </Screen>
  );
}
