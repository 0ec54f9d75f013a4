import { round } from 'es-toolkit/math';
import { toDisplayValue, type DisplayUnit } from '../units';
import { listServings, type Food, type Serving } from './food';

const DEFAULT_AMOUNT_G = 100;
const STEP_G = 10;
const STEP_OZ = 0.5;
const STEP_SERVINGS = 0.5;

export interface Amount {
  grams: number;
  /** Set if the amount was entered as a multiple of this serving. */
  serving?: Serving;
}

function getWeightStepG({ symbol, factor = 1 }: DisplayUnit): number {
  return symbol === 'oz' ? STEP_OZ * factor : STEP_G;
}

export function getDefaultAmount(food: Food): Amount {
  const [serving] = listServings(food);
  return { grams: serving?.grams ?? DEFAULT_AMOUNT_G, serving };
}

/** Moves to the next multiple of half a serving, 10 g or half an ounce. It never reaches zero. */
export function stepAmount(
  { grams, serving }: Amount,
  direction: 1 | -1,
  unit: DisplayUnit,
): Amount {
  const stepG = serving ? serving.grams * STEP_SERVINGS : getWeightStepG(unit);
  if (Number.isNaN(grams) || grams <= 0) return { grams: stepG, serving };
  // Rounded, so that a step always changes the amount that is shown.
  const stepCount = round(
    (serving ? grams : toDisplayValue(grams, unit) * (unit.factor ?? 1)) / stepG,
    4,
  );
  const steppedG = stepG * (direction > 0 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1);
  return { grams: steppedG > 0 ? steppedG : grams, serving };
}
