import { getSubject, type Profile } from '@bht/domain/profiles';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useToday } from '../../../data';
import { useNavigator } from '../../../navigation';
import { Button, Screen, ScreenHeader, useWindowLayout } from '../../../ui';
import { WeightEntrySheet } from '../../body';
import { ProfileAvatar, useSelection } from '../../profiles';
import { t } from '../strings';
import { useAttempt } from '../use-attempt';
import { InArmsWeighIn } from './in-arms-weigh-in';
import { LiveWeighIn } from './live-weigh-in';

function WeighInScreen({ profile }: { profile: Profile }): ReactNode {
  const today = useToday();
  const isFocused = useIsFocused();
  const { isTwoPane } = useWindowLayout();
  const { goBack } = useNavigator();
  const attempt = useAttempt();
  const [isInArms, setIsInArms] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  const canBeHeld = getSubject(profile, today).category !== 'adult';

  // Each of these starts a new attempt, so that a request for a new scale user is not repeated.
  function closeEntrySheet(): void {
    setIsTyping(false);
    attempt.retry();
  }

  function toggleInArms(): void {
    setIsInArms(!isInArms);
    attempt.retry();
  }

  const weighIn = isInArms ? (
    <InArmsWeighIn profile={profile} />
  ) : (
    <LiveWeighIn key={attempt.index} profile={profile} attempt={attempt} />
  );
  return (
    <Screen
      tone="hero"
      header={
        <ScreenHeader
          dismiss="close"
          title={t('weighing', { name: profile.name })}
          actions={<ProfileAvatar profile={profile} />}
        />
      }
      footer={
        <Button
          grow
          variant="outline"
          icon={Pencil}
          label={t('enterByHand')}
          onPress={() => setIsTyping(true)}
        />
      }
    >
      {isFocused && !isTwoPane && <StatusBar style="light" />}
      {canBeHeld && !isTyping && (
        <Button
          compact
          variant="tint"
          label={t(isInArms ? 'weighOnScale' : 'weighInArms')}
          onPress={toggleInArms}
        />
      )}
      {/* The session closes while the sheet is open, so that a reading cannot discard typed text. */}
      {isTyping ? (
        <WeightEntrySheet
          profile={profile}
          day={today}
          onSaved={goBack}
          onClose={closeEntrySheet}
        />
      ) : (
        weighIn
      )}
    </Screen>
  );
}

/** A tablet can switch profile mid-way. The key resets the in-arms mode and any request for a scale user. */
export function ScaleMeasureScreen(): ReactNode {
  const { profile } = useSelection();
  return <WeighInScreen key={profile.id} profile={profile} />;
}
