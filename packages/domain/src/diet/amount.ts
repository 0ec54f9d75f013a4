import { round } from 'es-toolkit/math';
import { listServings, type Food, type Serving } from './food';

const DEFAULT_AMOUNT_G = 100;
const STEP_G = 10;
const STEP_SERVINGS = 0.5;

export interface Amount {
  grams: number;
  /** Set if the amount was entered as a multiple of this serving. */
  serving?: Serving;
}

export function getDefaultAmount(food: Food): Amount {
  const [serving] = listServings(food);
  return { grams: serving?.grams ?? DEFAULT_AMOUNT_G, serving };
}

/** Moves to the next multiple of half a serving, or of 10 g. It never steps down to zero. */
export function stepAmount({ grams, serving }: Amount, direction: 1 | -1): Amount {
  const stepG = serving ? serving.grams * STEP_SERVINGS : STEP_G;
  if (Number.isNaN(grams) || grams <= 0) return { grams: stepG, serving };
  const stepCount = round(grams / stepG, 4);
  const steppedG = stepG * (direction > 0 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1);
  return { grams: steppedG > 0 ? steppedG : grams, serving };
}
