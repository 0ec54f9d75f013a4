import type { Representations } from '../representation';
import { BODY_REPRESENTATIONS } from './body';
import { DIET_REPRESENTATIONS } from './diet';
import { EXERCISE_REPRESENTATIONS } from './exercise';
import { HABITS_REPRESENTATIONS } from './habits';
import { PROFILES_REPRESENTATIONS } from './profiles';
import { SUPPORT_REPRESENTATIONS } from './support';

export const REPRESENTATIONS: Representations = {
  ...PROFILES_REPRESENTATIONS,
  ...BODY_REPRESENTATIONS,
  ...DIET_REPRESENTATIONS,
  ...EXERCISE_REPRESENTATIONS,
  ...HABITS_REPRESENTATIONS,
  ...SUPPORT_REPRESENTATIONS,
};
