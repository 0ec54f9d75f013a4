import type { MetricKey } from '@bht/domain/body';
import { createTranslator } from '../../ui';

const LIMB_MUSCLE =
  'The lean soft tissue of this limb. A small difference between left and right is usual.';
const LIMB_FAT =
  'The fat in this limb. It takes a scale with hand electrodes to tell the limbs apart.';

export const getMetricMeaning = createTranslator<MetricKey>({
  bmi: 'Weight in proportion to height. It is a quick check that cannot tell muscle from fat.',
  bodyFatPct:
    'The share of the weight that is fat. Everyone needs some, and women carry more than men.',
  muscleKg:
    'Everything that is neither fat nor mineral: muscles, organs and their water. A high value is no cause for concern.',
  waterPct:
    'The share of the weight that is water. It falls as body fat rises, and does not show whether you drink enough.',
  fatKg: 'The weight of all the fat in the body.',
  fatFreeKg: 'The weight without the fat: muscles, bones, organs and water.',
  musclePct:
    'Muscle as a share of the weight. It rises when you lose fat, even if no muscle is gained.',
  skeletalMuscleKg:
    'The muscles that move you, and that training builds. They are about half of the fat-free mass.',
  skeletalMusclePct: 'The muscles that move you, as a share of the weight.',
  waterKg: 'The weight of all the water in the body. Most of it is in the muscles.',
  proteinKg:
    'The solid part of muscles and organs. It says nothing about how much protein you eat.',
  boneKg:
    'The weight of the minerals in the body, mostly in bone. It says nothing about bone density.',
  bmrKcal: 'The energy that the body would use in a day of complete rest.',
  ffmi: 'Fat-free mass in proportion to height, so that tall and short people can be compared.',
  fmi: 'Fat mass in proportion to height. Unlike BMI, it does not rise with muscle.',
  asmi: 'Arm and leg muscle in proportion to height. It is used to look for muscle loss in later life.',
  visceralFatLevel:
    'The scale maker’s score for fat around the organs. Scores from different makers cannot be compared.',
  subcutaneousFatPct: 'The fat just under the skin, as a share of the weight.',
  muscleLeftArmKg: LIMB_MUSCLE,
  muscleRightArmKg: LIMB_MUSCLE,
  muscleTrunkKg: 'The lean soft tissue of the chest, back and abdomen, organs included.',
  muscleLeftLegKg: LIMB_MUSCLE,
  muscleRightLegKg: LIMB_MUSCLE,
  fatLeftArmKg: LIMB_FAT,
  fatRightArmKg: LIMB_FAT,
  fatTrunkKg: 'The fat of the chest, back and abdomen, both under the skin and around the organs.',
  fatLeftLegKg: LIMB_FAT,
  fatRightLegKg: LIMB_FAT,
});
