export function buildProfile(overrides = {}) {
  return {
    name: 'Maya',
    type: 'self',
    sex: 'female',
    birthDate: '1996-03-14',
    heightsCm: { '2020-01-01': 165 },
    archived: false,
    ...overrides,
  };
}

export function buildBodyRecord(profileId, overrides = {}) {
  return {
    profileId,
    measuredAt: '2026-05-02T07:10:00Z',
    source: 'manual',
    weightKg: 70,
    metrics: {},
    syncedToHealth: false,
    ...overrides,
  };
}
