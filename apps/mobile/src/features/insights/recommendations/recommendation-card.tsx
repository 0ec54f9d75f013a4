import type { RecCard } from '@bht/domain/insights';
import { toEpochDay, type Day } from '@bht/domain/time';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import Wind from 'lucide-react-native/icons/wind';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigator, type RouteTarget } from '../../../navigation';
import {
  Button,
  Card,
  Column,
  IconBadge,
  IconButton,
  Row,
  Text,
  ToneContext,
  useTheme,
} from '../../../ui';
import { useSelection } from '../../profiles';
import { t } from '../strings';
import type { Recommendation } from './use-recommendations';

const RULE_STYLES = {
  bodyFatHigh: { tone: 'exercise', icon: Footprints },
  muscleLow: { tone: 'exercise', icon: Dumbbell },
  negativeMood: { tone: 'mood', icon: Wind },
} as const;

function getRouteTarget(
  { targetType, targetId }: RecCard,
  profileId: string,
  day: Day,
): RouteTarget {
  if (targetType === 'exercise') return ['LogExercise', { profileId, day, defId: targetId }];
  return targetType === 'habit'
    ? ['NewHabit', { profileId, templateId: targetId }]
    : ['Article', { contentId: targetId }];
}

export function RecommendationCard({
  ruleKey,
  reason,
  activities,
  onDismiss,
}: Recommendation & { onDismiss?: () => void }): ReactNode {
  const { open } = useNavigator();
  const { profile, today } = useSelection();
  const { tone, icon } = RULE_STYLES[ruleKey];
  const { colors } = useTheme(tone);
  const [skipCount, setSkipCount] = useState(0);
  // The suggestion changes daily.
  const card = activities[(toEpochDay(today) + skipCount) % activities.length];
  if (!card) return null;

  return (
    <ToneContext value={tone}>
      <Card
        role="group"
        aria-label={t(card.activityType)}
        gap={0}
        style={{ backgroundColor: colors.tint, paddingBottom: 4 }}
      >
        <Row gap={12} align="flex-start">
          <IconBadge icon={icon} fill="strong" shape="circle" size={44} />
          <Column grow gap={2}>
            <Text variant="smallLabel" color="strong">
              {t(card.activityType)}
            </Text>
            <Text variant="row">{card.title}</Text>
            <Text variant="caption" color="muted">
              {reason} {card.body}
            </Text>
            <Row wrap style={styles.actions}>
              <Button
                compact
                variant="plain"
                icon={ArrowRight}
                label={t(`action.${card.targetType}`)}
                onPress={() => open(...getRouteTarget(card, profile.id, today))}
              />
              {activities.length > 1 && (
                <Button
                  compact
                  variant="plain"
                  tone="neutral"
                  label={t('anotherIdea')}
                  onPress={() => setSkipCount(skipCount + 1)}
                />
              )}
            </Row>
          </Column>
        </Row>
        {onDismiss && (
          <View style={styles.corner}>
            <IconButton icon={X} fill="tint" label={t('dismiss')} size={24} onPress={onDismiss} />
          </View>
        )}
      </Card>
    </ToneContext>
  );
}

const styles = StyleSheet.create({
  actions: { marginHorizontal: -14 },
  corner: { position: 'absolute', top: 2, right: 4 },
});
