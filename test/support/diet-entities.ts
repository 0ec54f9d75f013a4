import { randomUUID } from 'node:crypto';
import { copyFoodFields } from '@bht/domain/diet';

export function buildFood(overrides = {}) {
  return {
    id: randomUUID(),
    name: 'Lentil bake',
    kcalPer100g: 250,
    carbsPer100g: 30,
    source: 'manual',
    favorite: false,
    ...overrides,
  };
}

export function buildItem(food, grams) {
  return { id: randomUUID(), ...copyFoodFields(food), grams };
}

export function buildQuickItem(nutrients) {
  return { id: randomUUID(), name: 'Quick kcal', nutrients };
}

export function buildMeal({ eatenAt = '2026-05-02T12:30:00Z', ...overrides } = {}) {
  return {
    id: randomUUID(),
    slot: 'lunch',
    eatenAt,
    day: eatenAt.slice(0, 10),
    items: [buildItem(buildFood(), 150)],
    ...overrides,
  };
}
