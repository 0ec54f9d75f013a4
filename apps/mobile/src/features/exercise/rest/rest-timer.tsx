import { useKeepAwake } from 'expo-keep-awake';
import Timer from 'lucide-react-native/icons/timer';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useCommand, usePreference, useServices } from '../../../data';
import { Button, ChipGroup, HEIGHT, IconButton, Sheet, Text } from '../../../ui';
import { formatClock } from '../format-exercise';
import { t } from '../strings';
import { useNowMs } from '../use-now';
import { changeRestDuration, endRest, REST_DURATION_SEC, REST_END_MS } from './rest-commands';

const MAX_HAPTIC_DELAY_MS = 2000;
const REST_OPTIONS = [0, 30, 60, 90, 120, 180, 300].map((value) => ({
  value,
  label: value === 0 ? t('restOff') : formatClock(value),
}));

function RestCountdown({ endMs, onPress }: { endMs: number; onPress: () => void }): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { haptics } = useServices();
  const end = useCommand(endRest);
  const remainingMs = endMs - useNowMs();
  const isOver = remainingMs <= 0;

  const handleEnd = useEffectEvent(() => {
    // A rest that ended while the app was closed gets no late haptic.
    if (-remainingMs < MAX_HAPTIC_DELAY_MS) haptics.playSuccess();
    end.run();
  });
  useEffect(() => {
    if (isOver) handleEnd();
  }, [isOver]);

  const time = formatClock(Math.max(0, Math.ceil(remainingMs / 1000)));
  return <Button variant="tint" icon={Timer} label={t('resting', { time })} onPress={onPress} />;
}

export function RestTimer(): ReactNode {
  const durationSec = usePreference(REST_DURATION_SEC);
  const endMs = usePreference(REST_END_MS);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);
  const closeSheet = (): void => setIsSheetOpen(false);
  const changeDuration = useCommand(changeRestDuration, { onSuccess: closeSheet });
  const skip = useCommand(endRest, { onSuccess: closeSheet });
  return (
    <>
      {endMs === null ? (
        <IconButton
          icon={durationSec > 0 ? Timer : TimerOff}
          fill="tint"
          size={HEIGHT.button}
          label={t('restTimer')}
          onPress={openSheet}
        />
      ) : (
        <RestCountdown key={endMs} endMs={endMs} onPress={openSheet} />
      )}
      {isSheetOpen && (
        <Sheet title={t('restTimer')} tone="exercise" onClose={closeSheet}>
          <Text color="muted">{t('restHint')}</Text>
          <ChipGroup
            label={t('duration')}
            options={REST_OPTIONS}
            value={durationSec}
            onChange={changeDuration.run}
          />
          {endMs !== null && <Button label={t('skipRest')} onPress={skip.run} />}
        </Sheet>
      )}
    </>
  );
}
