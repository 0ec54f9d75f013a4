import { openFoodTableFile } from '@bht/mobile/food-table/food-table-file';
import { LocalFoodLookup } from '@bht/mobile/src/features/diet/lookup/local-food-lookup';
import { Command } from 'commander';
import { pick } from 'es-toolkit';

const RESULT_COUNT = 10;

export const foodCommand = new Command('food')
  .description('Search the bundled food table')
  .argument('<text...>', 'one or more searches')
  .action(async (texts: string[]) => {
    const lookup = await LocalFoodLookup.create(openFoodTableFile(), []);
    const entries = await Promise.all(
      texts.map(async (text) => {
        const foods = (await lookup.search(text)).slice(0, RESULT_COUNT);
        return [
          text,
          foods.map((food) => pick(food, ['name', 'kcalPer100g', 'carbsPer100g', 'servings'])),
        ] as const;
      }),
    );
    console.log(JSON.stringify(Object.fromEntries(entries), null, 2));
  });
