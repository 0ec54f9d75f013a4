import {
  copyFoodFields,
  getDietTargetId,
  MEAL_SLOTS,
  type MealItem,
  type MealSlot,
  type Satiety,
} from '@bht/domain/diet';
import type { Profile } from '@bht/domain/profiles';
import { createTimestampAt, type Day } from '@bht/domain/time';
import { clamp } from 'es-toolkit';
import { DISHES, SAMPLE_FOODS, type Dish } from './diet-menu';
import type { Random } from './random';
import type { SampleContext, SampleGenerator, SampleRecords } from './sample-context';

const SLOT_HABITS: Record<MealSlot, { hour: string; probability: number }> = {
  breakfast: { hour: '07', probability: 0.97 },
  lunch: { hour: '12', probability: 0.95 },
  snack: { hour: '15', probability: 0.6 },
  dinner: { hour: '19', probability: 0.97 },
};

function getPortionFactor({ type, sex }: Profile): number {
  if (type === 'child') return 0.85;
  return sex === 'male' ? 1.3 : 1;
}

function createItems({ ingredients }: Dish, factor: number, random: Random): MealItem[] {
  return ingredients.map(([food, grams]) => ({
    id: random.nextId(),
    ...copyFoodFields(food),
    grams: Math.ceil((grams * factor) / 5) * 5,
  }));
}

function generateMeals(
  { profile, random }: SampleContext,
  day: Day,
): NonNullable<SampleRecords['meal']> {
  return MEAL_SLOTS.filter((slot) => random.nextBoolean(SLOT_HABITS[slot].probability)).map(
    (slot) => {
      const dish = random.pickItem(DISHES[slot]);
      const factor = (getPortionFactor(profile) * random.nextInteger(90, 110)) / 100;
      const satiety = clamp(Math.round(random.nextNormal(dish.meanSatiety, 0.5)), 1, 5) as Satiety;
      return {
        id: random.nextId(),
        profileId: profile.id,
        slot,
        eatenAt: createTimestampAt(day, `${SLOT_HABITS[slot].hour}:${random.nextInteger(10, 55)}`),
        items: createItems(dish, factor, random),
        satiety: random.nextBoolean(0.8) ? satiety : undefined,
      };
    },
  );
}

/** Foods and My meals belong to the account, so only the account holder generates them. */
function generateAccountRecords({ profile, random }: SampleContext): SampleRecords {
  const { salmon, avocado, greekYogurt, chickenWrap } = SAMPLE_FOODS;
  return {
    food: [salmon, avocado, greekYogurt, chickenWrap].map((food) => ({ ...food, favorite: true })),
    myMeal: DISHES.dinner.map((dish) => ({
      id: random.nextId(),
      name: dish.name,
      items: createItems(dish, 1, random),
    })),
    dietTarget: [{ id: getDietTargetId(profile.id), profileId: profile.id, dailyKcal: 1900 }],
  };
}

export const generateDietRecords: SampleGenerator = (context) => {
  if (context.profile.type === 'pet') return {};
  return {
    meal: context.days.flatMap((day) => generateMeals(context, day)),
    ...(context.profile.type === 'self' && generateAccountRecords(context)),
  };
};
