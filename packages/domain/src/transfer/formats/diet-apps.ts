import type { Nutrients } from '../../diet';
import type { RowReader } from '../import/row-reader';
import type { TableFormat } from './table-format';

function readNutrients(row: RowReader): Nutrients {
  const energyHeading = 'calories|energy (kcal)';
  return {
    kcal: row.getNumber(energyHeading) ?? row.skipAsMissing(energyHeading),
    carbsG: row.getNumber('carbohydrates (g)|carbs (g)|carbohydrates'),
    proteinG: row.getNumber('protein (g)|protein'),
    fatG: row.getNumber('fat (g)|fat'),
  };
}

const MY_FITNESS_PAL: TableFormat = {
  app: 'MyFitnessPal',
  dateHeading: 'date',
  requiredHeadings: ['meal', 'calories'],
  // A row is a whole meal's total, so the meal's name is also the food's.
  createMapper: () => (row) => {
    const time = row.getTime('date');
    const meal = row.requireText('meal');
    return [{ type: 'food', ...time, meal, food: meal, ...readNutrients(row) }];
  },
};

function readGrams(row: RowReader): number | undefined {
  const amount = row.getText('amount');
  return (/\d\s*g$/i.test(amount) && row.parseQuantity(amount)?.value) || undefined;
}

const CRONOMETER: TableFormat = {
  app: 'Cronometer',
  dateHeading: 'day|date',
  requiredHeadings: ['food name', 'energy (kcal)'],
  createMapper: () => (row) => [
    {
      type: 'food',
      ...row.getTime('day|date'),
      meal: row.getText('group'),
      food: row.requireText('food name'),
      grams: readGrams(row),
      ...readNutrients(row),
    },
  ],
};

export const DIET_APP_FORMATS = [MY_FITNESS_PAL, CRONOMETER];
