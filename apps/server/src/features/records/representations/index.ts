import type { EntityKind } from '@bht/domain/entities';
import type { Representation, Representations } from '../representation';
import { BODY_REPRESENTATIONS } from './body';
import { DIET_REPRESENTATIONS } from './diet';
import { EXERCISE_REPRESENTATIONS } from './exercise';
import { HABITS_REPRESENTATIONS } from './habits';
import { PROFILES_REPRESENTATIONS } from './profiles';
import { SUPPORT_REPRESENTATIONS } from './support';

const REPRESENTATIONS: Representations = {
  ...PROFILES_REPRESENTATIONS,
  ...BODY_REPRESENTATIONS,
  ...DIET_REPRESENTATIONS,
  ...EXERCISE_REPRESENTATIONS,
  ...HABITS_REPRESENTATIONS,
  ...SUPPORT_REPRESENTATIONS,
};

export function getRepresentation<Kind extends EntityKind>(kind: Kind): Representation<Kind> {
  return REPRESENTATIONS[kind] ?? {};
}
