const FOOD = { name: 'Chicken wrap', kcalPer100g: 250, carbsPer100g: 30 };

async function createItems(api) {
  const { body: food } = await api.post('/foods', FOOD);
  return [{ foodId: food.id, grams: 150 }];
}

export const ENTITY_SAMPLES = {
  food: { create: async () => FOOD, update: { favorite: true }, invalid: { kcalPer100g: 901 } },
  meal: {
    create: async ({ api, profileId }) => ({
      profileId,
      slot: 'lunch',
      eatenAt: '2026-05-02T12:30:00Z',
      items: await createItems(api),
      satiety: 4,
    }),
    update: { satiety: 2 },
    invalid: { satiety: 6 },
  },
  myMeal: {
    create: async ({ api }) => ({ name: 'Desk lunch', items: await createItems(api) }),
    update: { name: 'Packed lunch' },
    invalid: { name: '' },
  },
  dietTarget: {
    create: async ({ profileId }) => ({ profileId, dailyKcal: 2000 }),
    update: { dailyKcal: 2200 },
    invalid: { dailyKcal: 400 },
  },
};
