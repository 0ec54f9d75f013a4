import type { NoParams } from '../../navigation';
import type { Feature } from '../feature';
import { UndatedReadingsCard } from './history/unclear-readings-links';
import { UnclearReadingsScreen } from './history/unclear-readings-screen';
import { DeviceScreen } from './pairing/device-screen';
import { PairDeviceScreen } from './pairing/pair-device-screen';
import { PairedDevicesRow, PairedDevicesScreen } from './pairing/paired-devices-screen';
import { UnknownDeviceScreen } from './pairing/unknown-device-screen';
import { ScaleMeasureScreen } from './scale/scale-measure-screen';

export { DeviceFailureState } from './device-failure-state';
export { useUnclearReadingCount } from './history/unclear-readings-links';
export { useRope } from './use-rope';
export { useTape } from './use-tape';

declare module '../../navigation' {
  interface Routes {
    ScaleMeasure: NoParams;
    PairedDevices: NoParams;
    PairDevice: NoParams;
    Device: { deviceId: string };
    UnknownDevice: { bleId: string; name?: string };
    UnclearReadings: NoParams;
  }
}

export const devicesFeature: Feature = {
  name: 'devices',
  screens: {
    ScaleMeasure: ScaleMeasureScreen,
    PairedDevices: PairedDevicesScreen,
    PairDevice: PairDeviceScreen,
    Device: DeviceScreen,
    UnknownDevice: UnknownDeviceScreen,
    UnclearReadings: UnclearReadingsScreen,
  },
  homeCards: [
    { id: 'undated', section: 'top', appliesToPets: true, Component: UndatedReadingsCard },
  ],
  settingsRows: [{ id: 'devices', section: 'family', Component: PairedDevicesRow }],
};
