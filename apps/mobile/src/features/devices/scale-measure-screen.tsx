import { StatusBar } from 'expo-status-bar';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { useNavigator } from '../../navigation';
import { Button, Screen, ScreenHeader } from '../../ui';
import { WeightEntrySheet } from '../body';
import { ProfileAvatar, useSelection } from '../profiles';
import { LiveWeighIn } from './live-weigh-in';
import { t } from './strings';

export function ScaleMeasureScreen(): ReactNode {
  const { profile, today } = useSelection();
  const { goBack } = useNavigator();
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [isTyping, setIsTyping] = useState(false);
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
      <StatusBar style="light" />
      {/* The session closes while the sheet is open, so that a reading cannot discard typed text. */}
      {isTyping ? (
        <WeightEntrySheet
          profile={profile}
          day={today}
          onSaved={goBack}
          onClose={() => setIsTyping(false)}
        />
      ) : (
        <LiveWeighIn
          key={attemptIndex}
          profile={profile}
          onRetry={() => setAttemptIndex(attemptIndex + 1)}
        />
      )}
    </Screen>
  );
}
