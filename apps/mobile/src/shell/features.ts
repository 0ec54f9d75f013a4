import { accountFeature } from '../features/account';
import { bodyFeature } from '../features/body';
import { devicesFeature } from '../features/devices';
import { dietFeature } from '../features/diet';
import { discoverFeature } from '../features/discover';
import { exerciseFeature } from '../features/exercise';
import type { Feature } from '../features/feature';
import { girthFeature } from '../features/girth';
import { habitsFeature } from '../features/habits';
import { healthFeature } from '../features/health';
import { homeFeature } from '../features/home';
import { insightsFeature } from '../features/insights';
import { moodFeature } from '../features/mood';
import { myFeature } from '../features/my';
import { privacyFeature } from '../features/privacy';
import { profilesFeature } from '../features/profiles';
import { recordsFeature } from '../features/records';
import { supportFeature } from '../features/support';
import { syncFeature } from '../features/sync';
import { transferFeature } from '../features/transfer';
import { trendsFeature } from '../features/trends';

/** This order sets the order of the tabs, the Home cards and the My rows. */
export const FEATURES: Feature[] = [
  homeFeature,
  recordsFeature,
  syncFeature,
  profilesFeature,
  bodyFeature,
  devicesFeature,
  dietFeature,
  exerciseFeature,
  moodFeature,
  girthFeature,
  habitsFeature,
  trendsFeature,
  insightsFeature,
  discoverFeature,
  healthFeature,
  transferFeature,
  supportFeature,
  privacyFeature,
  accountFeature,
  myFeature,
];
