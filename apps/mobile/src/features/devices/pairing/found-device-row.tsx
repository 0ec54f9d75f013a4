import type { ReactNode } from 'react';
import { Button, ListRow, Tag } from '../../../ui';
import { t } from '../strings';
import { describeDriver, DEVICE_BADGES } from './device-display';
import type { FoundDevice } from './identify-device';

export function FoundDeviceRow({
  device,
  onPair,
}: {
  device: FoundDevice;
  onPair: (device: FoundDevice) => void;
}): ReactNode {
  const { name, kind } = device.record;
  return (
    <ListRow
      {...DEVICE_BADGES[kind]}
      title={name}
      caption={describeDriver(device.driver)}
      action={
        device.isPaired ? (
          <Tag label={t('paired')} />
        ) : (
          <Button
            compact
            variant="tint"
            label={t('pair')}
            accessibleName={t('pairNamed', { name })}
            onPress={() => onPair(device)}
          />
        )
      }
    />
  );
}
