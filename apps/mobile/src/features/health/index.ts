import type { NoParams } from '../../navigation';
import type { Feature } from '../feature';
import { HealthSettingsRow, LinkPromptCard } from './health-rows';
import { HealthRunner } from './health-runner';
import { HealthScreen } from './health-screen';
import { PendingDeletionsCard } from './pending-deletions-card';

export { linkHealthProfile } from './health-link';

declare module '../../navigation' {
  interface Routes {
    Health: NoParams;
  }
}

export const healthFeature: Feature = {
  name: 'health',
  screens: { Health: HealthScreen },
  homeCards: [
    {
      id: 'healthDeletions',
      section: 'top',
      appliesToPets: false,
      Component: PendingDeletionsCard,
    },
    { id: 'healthLink', section: 'bottom', appliesToPets: false, Component: LinkPromptCard },
  ],
  settingsRows: [{ id: 'health', section: 'data', Component: HealthSettingsRow }],
  Background: HealthRunner,
};
