import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { use, useEffect, useState, type ReactNode } from 'react';
import { useCommand, useServices } from '../../../data';
import { useNavigator, type Routes } from '../../../navigation';
import {
  Button,
  Card,
  ListCard,
  ListRow,
  ListSection,
  Screen,
  ScreenHeader,
  Text,
} from '../../../ui';
import { WeightEntrySheet } from '../../body';
import { useSelection } from '../../profiles';
import { DeviceFailureState } from '../device-failure-state';
import { loadDrivers } from '../session/load-drivers';
import { t } from '../strings';
import { useAttempt } from '../use-attempt';
import { pairDevice } from './commands';
import { FoundDeviceRow } from './found-device-row';
import { EMPTY_PROBE, probeDevice, shareCapture } from './probe-device';
import { RadioStatusCard } from './radio-status-card';

function ProbeResult({ bleId, onRetry }: { bleId: string; onRetry: () => void }): ReactNode {
  const { radio } = useServices();
  const { replace } = useNavigator();
  const drivers = use(loadDrivers());
  const [probe, setProbe] = useState(EMPTY_PROBE);
  useEffect(() => probeDevice(radio, drivers, bleId, setProbe), [radio, drivers, bleId]);
  const share = useCommand(shareCapture);
  const pair = useCommand(pairDevice, { onSuccess: (deviceId) => replace('Device', { deviceId }) });

  const count = probe.reports.length + probe.notifications.length;
  if (probe.failure && count === 0)
    return <DeviceFailureState failure={probe.failure} offersPairing={false} onRetry={onRetry} />;
  const verdict = probe.recognized ? 'recognized' : 'unknown';
  return (
    <>
      <RadioStatusCard
        isBusy={count === 0}
        title={t(`${verdict}.title`)}
        message={t(`${verdict}.message`)}
      />
      {probe.recognized && (
        <ListCard>
          <FoundDeviceRow device={probe.recognized} onPair={pair.run} />
        </ListCard>
      )}
      <Card>
        <Text role="heading" variant="row">
          {t('capture.title')}
        </Text>
        <Text color="muted">{t('capture.message')}</Text>
        <Text variant="label" color="strong">
          {t('capturedCount', { count })}
        </Text>
        <Button
          variant="tint"
          icon={Share}
          label={t('shareCapture')}
          disabled={count === 0}
          onPress={() => share.run(probe)}
        />
      </Card>
    </>
  );
}

export function UnknownDeviceScreen({ bleId, name }: Routes['UnknownDevice']): ReactNode {
  const { open } = useNavigator();
  const { profile, today } = useSelection();
  const { index, retry } = useAttempt();
  const [isTyping, setIsTyping] = useState(false);
  const closeSheet = (): void => setIsTyping(false);
  return (
    <Screen header={<ScreenHeader title={name ?? t('unnamedDevice')} />}>
      <ProbeResult key={index} bleId={bleId} onRetry={retry} />
      <ListSection title={t('otherWays')}>
        <ListRow
          icon={HeartPulse}
          title={t('importFromHealth')}
          caption={t('importFromHealthHint')}
          onPress={() => open('Health')}
        />
        <ListRow icon={Pencil} title={t('enterByHand')} onPress={() => setIsTyping(true)} />
      </ListSection>
      {isTyping && (
        <WeightEntrySheet profile={profile} day={today} onSaved={closeSheet} onClose={closeSheet} />
      )}
    </Screen>
  );
}
