import type { NoParams } from '../../navigation';
import type { Feature } from '../feature';
import { DietCard } from './diet-card';
import { DietScreen } from './diet-screen';

declare module '../../navigation' {
  interface Routes {
    Diet: NoParams;
  }
}

export const dietFeature: Feature = {
  name: 'diet',
  screens: { Diet: DietScreen },
  homeCards: [{ id: 'diet', section: 'grid', appliesToPets: false, Component: DietCard }],
};
