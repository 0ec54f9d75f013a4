import { getBundledFoodId, type MealSlot } from '@bht/domain/diet';

const USDA_NUMBERS = {
  almonds: '12061',
  apple: '09003',
  avocado: '09037',
  banana: '09040',
  boiledEgg: '01129',
  bread: '18075',
  broccoli: '11091',
  cheddar: '01009',
  chickenBreast: '05064',
  coffee: '14209',
  darkChocolate: '19904',
  greekYogurt: '01256',
  oatmeal: '08121',
  pasta: '20121',
  potato: '11367',
  rice: '20045',
  salmon: '15237',
};

const STARTER_FOODS: Record<MealSlot, (keyof typeof USDA_NUMBERS)[]> = {
  breakfast: ['oatmeal', 'boiledEgg', 'bread', 'banana', 'greekYogurt', 'coffee'],
  lunch: ['chickenBreast', 'rice', 'bread', 'avocado', 'cheddar', 'apple'],
  snack: ['apple', 'banana', 'almonds', 'greekYogurt', 'darkChocolate', 'coffee'],
  dinner: ['salmon', 'chickenBreast', 'rice', 'pasta', 'potato', 'broccoli'],
};

/** Common foods that fill the picker until a person has enough recent ones. */
export function listStarterFoodIds(slot: MealSlot): string[] {
  return STARTER_FOODS[slot].map((name) => getBundledFoodId(USDA_NUMBERS[name]));
}
