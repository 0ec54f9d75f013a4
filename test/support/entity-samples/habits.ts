const buildHabitRequest = (profileId) => ({
  profileId,
  title: 'Morning water',
  icon: 'water',
  reminderDays: [1, 3, 5],
  reminderTime: '07:00',
  count: 3,
});

export const ENTITY_SAMPLES = {
  habit: {
    create: async ({ profileId }) => buildHabitRequest(profileId),
    update: { title: 'Evening water', count: 5 },
    invalid: { count: -1 },
  },
  habitCheck: {
    async create({ api, profileId }) {
      const { body: habit } = await api.post('/habits', buildHabitRequest(profileId));
      return { habitId: habit.id, date: '2026-05-02' };
    },
    update: { done: false },
    invalid: { date: '2999-01-01' },
  },
};
