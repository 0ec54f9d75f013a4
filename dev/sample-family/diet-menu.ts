import { getBarcodeFoodId, getBundledFoodId, type Food, type MealSlot } from '@bht/domain/diet';

type Per100g = [kcal: number, carbsG: number, proteinG: number, fatG: number];

const WRAP_BARCODE = '2000000000053';

function defineFood(sourceKey: string, name: string, per100g: Per100g): Food {
  const [kcalPer100g, carbsPer100g, proteinPer100g, fatPer100g] = per100g;
  const facts = { name, kcalPer100g, carbsPer100g, proteinPer100g, fatPer100g };
  return { ...facts, id: getBundledFoodId(sourceKey), source: 'database', favorite: false };
}

/** Rows of the bundled table, and one manual food with a barcode. */
export const SAMPLE_FOODS = {
  almonds: defineFood('12061', 'Almonds', [579, 21.55, 21.15, 49.93]),
  apple: defineFood('09003', 'Apple', [52, 13.81, 0.26, 0.17]),
  avocado: defineFood('09037', 'Avocado', [160, 8.53, 2, 14.66]),
  banana: defineFood('09040', 'Banana', [89, 22.84, 1.09, 0.33]),
  beef: defineFood('23570', 'Ground beef, cooked', [256, 0, 27.73, 15.3]),
  blueberries: defineFood('09050', 'Blueberries', [57, 14.49, 0.74, 0.33]),
  bread: defineFood('18075', 'Whole wheat bread', [252, 42.71, 12.45, 3.5]),
  broccoli: defineFood('11091', 'Broccoli, cooked', [35, 7.18, 2.38, 0.41]),
  brownRice: defineFood('20037', 'Brown rice, cooked', [123, 25.58, 2.74, 0.97]),
  cheddar: defineFood('01009', 'Cheddar', [404, 3.09, 22.87, 33.31]),
  chicken: defineFood('05064', 'Chicken breast, cooked', [165, 0, 31.02, 3.57]),
  chocolate: defineFood('19904', 'Dark chocolate', [598, 45.9, 7.79, 42.63]),
  egg: defineFood('01129', 'Egg, boiled', [155, 1.12, 12.58, 10.61]),
  greekYogurt: defineFood('01256', 'Greek yogurt, nonfat', [59, 3.6, 10.19, 0.39]),
  latte: defineFood('Latte', 'Latte', [60, 6, 3, 2.5]),
  oats: defineFood('08120', 'Oats, dry', [379, 67.7, 13.15, 6.52]),
  oliveOil: defineFood('04053', 'Olive oil', [884, 0, 0, 100]),
  pasta: defineFood('20121', 'Pasta, cooked', [158, 30.86, 5.8, 0.93]),
  pastaSauce: defineFood('06931', 'Pasta sauce, tomato', [50, 7.43, 1.39, 1.61]),
  pizza: defineFood('21299', 'Pizza, cheese', [266, 33.33, 11.39, 9.69]),
  salmon: defineFood('15237', 'Salmon, baked', [206, 0, 22.1, 12.35]),
  sweetPotato: defineFood('11508', 'Sweet potato, baked', [90, 20.71, 2.01, 0.15]),
  tomatoSoup: defineFood('Tomato soup', 'Tomato soup', [48, 9, 1.5, 1]),
  chickenWrap: {
    id: getBarcodeFoodId(WRAP_BARCODE),
    name: 'Chicken wrap',
    kcalPer100g: 215,
    carbsPer100g: 24,
    proteinPer100g: 12,
    fatPer100g: 8,
    servingG: 210,
    barcode: WRAP_BARCODE,
    source: 'manual',
    favorite: false,
  },
} satisfies Record<string, Food>;

type FoodKey = keyof typeof SAMPLE_FOODS;

export interface Dish {
  name: string;
  meanSatiety: number;
  ingredients: [food: Food, grams: number][];
}

function defineDish(
  name: string,
  meanSatiety: number,
  gramsByFood: Partial<Record<FoodKey, number>>,
): Dish {
  const entries = Object.entries(gramsByFood) as [FoodKey, number][];
  return {
    name,
    meanSatiety,
    ingredients: entries.map(([key, grams]) => [SAMPLE_FOODS[key], grams]),
  };
}

export const DISHES: Record<MealSlot, Dish[]> = {
  breakfast: [
    defineDish('Yogurt bowl', 3.4, { greekYogurt: 170, oats: 55, blueberries: 75 }),
    defineDish('Eggs on toast', 4, { egg: 100, bread: 65, avocado: 70 }),
    defineDish('On the go', 2.2, { banana: 120, latte: 300, almonds: 15 }),
  ],
  lunch: [
    defineDish('Wrap', 3.3, { chickenWrap: 210, apple: 180 }),
    defineDish('Soup and sandwich', 3, { tomatoSoup: 300, bread: 95, cheddar: 40 }),
    defineDish('Chicken bowl', 4.3, { chicken: 120, brownRice: 200, avocado: 70 }),
  ],
  snack: [
    defineDish('Fruit and nuts', 2.6, { apple: 180, almonds: 25 }),
    defineDish('Coffee break', 1.8, { latte: 240, chocolate: 20 }),
  ],
  dinner: [
    defineDish('Salmon and rice', 4.2, { salmon: 150, brownRice: 220, broccoli: 150 }),
    defineDish('Bolognese', 4.5, { pasta: 220, beef: 100, pastaSauce: 130 }),
    defineDish('Chicken tray bake', 3.8, { chicken: 160, sweetPotato: 250, oliveOil: 15 }),
    defineDish('Pizza night', 3.6, { pizza: 300 }),
  ],
};
