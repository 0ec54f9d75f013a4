import { accountFeature } from '../features/account';
import { bodyFeature } from '../features/body';
import { devicesFeature } from '../features/devices';
import { dietFeature } from '../features/diet';
import { discoverFeature } from '../features/discover';
import { exerciseFeature } from '../features/exercise';
import type { Feature } from '../features/feature';
import { girthFeature } from '../features/girth';
import { habitsFeature } from '../features/habits';
import { homeFeature } from '../features/home';
import { moodFeature } from '../features/mood';
import { myFeature } from '../features/my';
import { recordsFeature } from '../features/records';
import { syncFeature } from '../features/sync';

/** The order sets the order of the tabs, the Home cards and the My rows. */
export const FEATURES: Feature[] = [
  homeFeature,
  recordsFeature,
  bodyFeature,
  devicesFeature,
  dietFeature,
  exerciseFeature,
  moodFeature,
  girthFeature,
  habitsFeature,
  discoverFeature,
  syncFeature,
  accountFeature,
  myFeature,
];
