import type { Amount, Meal, MealItem, Nutrients } from '@bht/domain/diet';
import { formatQuantity, KCAL_UNIT, toDisplayValue, type DisplayUnit } from '@bht/domain/units';
import { round } from 'es-toolkit/math';
import { joinCaption } from '../../ui/display/join-caption';
import { t } from './strings';

/** Nutrients are in grams on every label, whatever unit the food is weighed in. */
export const MACRO_UNIT: DisplayUnit = { symbol: 'g', decimals: 0 };
export const CARBS_UNIT: DisplayUnit = { symbol: t('carbsUnit'), decimals: 0 };

export function formatKcal(kcal: number): string {
  return formatQuantity(kcal, KCAL_UNIT);
}

/** Undefined if the carbs are unknown. */
export function formatCarbs({ carbsG }: Nutrients): string | undefined {
  return carbsG === undefined ? undefined : formatQuantity(carbsG, CARBS_UNIT);
}

/** Adds a decimal for a pinch, which would otherwise read as zero. */
function formatWeight(grams: number, unit: DisplayUnit): string {
  const decimals = toDisplayValue(grams, unit) === 0 ? unit.decimals + 1 : unit.decimals;
  return formatQuantity(grams, { ...unit, decimals });
}

/** "150 g", "1 medium · 118 g" or "2 × medium · 236 g". */
export function formatAmount({ grams, serving }: Amount, unit: DisplayUnit): string {
  const weight = formatWeight(grams, unit);
  // A serving named "3 oz" would only repeat a weight in ounces.
  if (!serving || serving.name?.replace(/^\S+ /, '') === unit.symbol) return weight;
  const count = round(grams / serving.grams, 2);
  const name = serving.name ?? t('oneServing');
  return joinCaption(count === 1 ? name : `${count} × ${name.replace(/^1 /, '')}`, weight);
}

/** Lists `items` in one line. Names contain commas, so a comma cannot separate them. */
export function formatItemNames(items: MealItem[]): string {
  return joinCaption(...items.map(({ name }) => name));
}

/** "Greek yogurt + 2 more". */
export function summarizeMeal({ items: [first, ...others] }: Meal): string {
  if (!first) return t('photoOnly');
  return others.length > 0
    ? t('moreItems', { name: first.name, count: others.length })
    : first.name;
}

/** A reference name can run to 130 characters, of which the first two parts identify the food. */
export function splitFoodName(name: string): { title: string; details: string } {
  const parts = name.split(/, (?![^(]*\))/);
  return { title: parts.slice(0, 2).join(', '), details: parts.slice(2).join(', ') };
}
