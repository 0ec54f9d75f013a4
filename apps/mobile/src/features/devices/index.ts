import type { NoParams } from '../../navigation';
import type { Feature } from '../feature';
import { ScaleMeasureScreen } from './scale-measure-screen';

export { DeviceFailureState } from './device-failure-state';
export { useRope } from './use-rope';
export { useTape } from './use-tape';

declare module '../../navigation' {
  interface Routes {
    ScaleMeasure: NoParams;
  }
}

export const devicesFeature: Feature = {
  name: 'devices',
  screens: { ScaleMeasure: ScaleMeasureScreen },
};
