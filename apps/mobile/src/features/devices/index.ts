import type { NoParams } from '../../navigation';
import type { Feature } from '../feature';
import { ScaleMeasureScreen } from './scale-measure-screen';

declare module '../../navigation' {
  interface Routes {
    ScaleMeasure: NoParams;
  }
}

export const devicesFeature: Feature = {
  name: 'devices',
  screens: { ScaleMeasure: ScaleMeasureScreen },
};
