import type { Feature } from '../feature';

export { SignInScreen } from './sign-in-screen';

export const accountFeature: Feature = { name: 'account' };
