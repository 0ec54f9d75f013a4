import type { NoParams } from '../../navigation';
import type { Feature } from '../feature';
import { GirthCard } from './girth-card';
import { GirthScreen } from './girth-screen';

declare module '../../navigation' {
  interface Routes {
    Girth: NoParams;
  }
}

export const girthFeature: Feature = {
  name: 'girth',
  screens: { Girth: GirthScreen },
  homeCards: [{ id: 'girth', section: 'grid', appliesToPets: true, Component: GirthCard }],
};
