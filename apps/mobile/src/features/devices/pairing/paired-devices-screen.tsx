import { getDay } from '@bht/domain/time';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useEntities, useToday } from '../../../data';
import { useNavigator } from '../../../navigation';
import {
  Button,
  EmptyState,
  formatShortDay,
  ListCard,
  ListRow,
  Screen,
  ScreenHeader,
} from '../../../ui';
import { UnclearReadingsCard } from '../history/unclear-readings-links';
import { t } from '../strings';
import { DEVICE_BADGES } from './device-display';

export function PairedDevicesRow(): ReactNode {
  const { open } = useNavigator();
  const names = useEntities('device').map(({ name }) => name);
  return (
    <ListRow
      icon={Bluetooth}
      title={t('pairedDevices')}
      caption={names.join(', ') || t('deviceKinds')}
      onPress={() => open('PairedDevices')}
    />
  );
}

export function PairedDevicesScreen(): ReactNode {
  const { open } = useNavigator();
  const today = useToday();
  const devices = useEntities('device');
  return (
    <Screen
      header={<ScreenHeader title={t('pairedDevices')} />}
      footer={<Button grow icon={Plus} label={t('addDevice')} onPress={() => open('PairDevice')} />}
    >
      <UnclearReadingsCard />
      {devices.length === 0 ? (
        <EmptyState
          icon={Bluetooth}
          title={t('noDevices.title')}
          message={t('noDevices.message')}
        />
      ) : (
        <ListCard>
          {devices.map(({ id, kind, name, pairedAt }) => (
            <ListRow
              key={id}
              {...DEVICE_BADGES[kind]}
              title={name}
              caption={t('pairedOn', {
                kind: t(`defaultName.${kind}`),
                day: formatShortDay(getDay(pairedAt), today),
              })}
              onPress={() => open('Device', { deviceId: id })}
            />
          ))}
        </ListCard>
      )}
    </Screen>
  );
}
