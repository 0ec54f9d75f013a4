import { createTranslator } from '../../ui';

export const t = createTranslator({
  my: 'My',
  signedIn: 'Signed in',
  appleAccount: 'Apple account',
  family: 'Family and devices',
  preferences: 'Preferences',
  data: 'Your data',
  help: 'Help',
  account: 'Account',
  detailTitle: 'Make it yours',
  detailMessage: 'Choose a row on the left to see it here.',
});
