export function buildHabit(profileId, overrides = {}) {
  return {
    profileId,
    title: 'Morning water',
    icon: 'water',
    reminderDays: [1, 2, 3, 4, 5, 6, 7],
    reminderTime: '15:00',
    paused: false,
    ...overrides,
  };
}
