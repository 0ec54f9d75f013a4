import type { Feature } from '../feature';
import { PrivacyRow } from './privacy-links';

export { PrivacyButton, PrivacyLinkHandler } from './privacy-links';

export const privacyFeature: Feature = {
  name: 'privacy',
  settingsRows: [{ id: 'privacy', section: 'help', Component: PrivacyRow }],
};
