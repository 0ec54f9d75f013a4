import { sum, sumBy } from 'es-toolkit/math';
import { z } from 'zod';
import { createNumberSchema } from '../validation';

// Wide enough for a whole day that was imported as one item.
const macroGSchema = createNumberSchema({ min: 0, max: 10_000 });

export const nutrientsSchema = z.object({
  kcal: createNumberSchema({ min: 0, max: 50_000 }),
  carbsG: macroGSchema.optional(),
  proteinG: macroGSchema.optional(),
  fatG: macroGSchema.optional(),
});

/** An undefined value is unknown, which is not the same as zero. */
export type Nutrients = z.infer<typeof nutrientsSchema>;

export const MACROS = ['carbsG', 'proteinG', 'fatG'] as const;

type Macro = (typeof MACROS)[number];

function buildNutrients(kcal: number, getGrams: (macro: Macro) => number | undefined): Nutrients {
  return {
    kcal,
    carbsG: getGrams('carbsG'),
    proteinG: getGrams('proteinG'),
    fatG: getGrams('fatG'),
  };
}

export function scaleNutrients(nutrients: Nutrients, factor: number): Nutrients {
  return buildNutrients(nutrients.kcal * factor, (macro) => {
    const grams = nutrients[macro];
    return grams === undefined ? undefined : grams * factor;
  });
}

function listKnownGrams(list: Nutrients[], macro: Macro): number[] {
  return list.flatMap((nutrients) => nutrients[macro] ?? []);
}

/** A macronutrient is the sum of its known values, or unknown if it has none. */
export function sumNutrients(list: Nutrients[]): Nutrients {
  return buildNutrients(
    sumBy(list, ({ kcal }) => kcal),
    (macro) => {
      const values = listKnownGrams(list, macro);
      return values.length > 0 ? sum(values) : undefined;
    },
  );
}

/** Each mean covers only the known values. `list` must not be empty. */
export function averageNutrients(list: Nutrients[]): Nutrients {
  const total = sumNutrients(list);
  return buildNutrients(total.kcal / list.length, (macro) => {
    const grams = total[macro];
    return grams === undefined ? undefined : grams / listKnownGrams(list, macro).length;
  });
}

export function hasUnknownMacro(nutrients: Nutrients): boolean {
  return MACROS.some((macro) => nutrients[macro] === undefined);
}
