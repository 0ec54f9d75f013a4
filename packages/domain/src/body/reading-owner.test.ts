import { expect, test } from 'vitest';
import { matchLiveReading, matchStoredReading } from '.';

const buildReading = (weightKg, fields) => ({
  weightKg,
  measuredAt: '2026-05-02T07:00:00Z',
  deviceId: 'scale',
  ...fields,
});

function buildCandidate(id, weightsKg, { type = 'other', ...fields } = {}) {
  return {
    profile: { id, type },
    history: weightsKg.map((weightKg) =>
      buildReading(weightKg, { measuredAt: '2026-05-01T07:00:00Z', ...fields }),
    ),
  };
}

const lastYear = { measuredAt: '2025-05-01T07:00:00Z' };
const maya = buildCandidate('maya', [65]);
const sam = buildCandidate('sam', [80]);

test.each([
  { name: 'it fits only her', weightKg: 65.4, candidates: [maya, sam] },
  { name: 'it is her first', weightKg: 65, candidates: [buildCandidate('maya', []), sam] },
  {
    name: 'one of her last three was an outlier',
    weightKg: 65,
    candidates: [buildCandidate('maya', [75, 65, 65.2])],
  },
  {
    name: 'only a pet weighs the same',
    weightKg: 65,
    candidates: [maya, buildCandidate('dog', [65], { type: 'pet' })],
  },
  {
    name: 'the other match has not weighed for 90 days',
    weightKg: 65,
    candidates: [maya, buildCandidate('sam', [65], lastYear)],
  },
])('a live reading is the selected person’s when $name', ({ weightKg, candidates }) => {
  expect(matchLiveReading(buildReading(weightKg), candidates, 'maya').ownerId).toBe('maya');
});

test.each([
  { name: 'nobody', weightKg: 25, candidates: [maya, sam], fittingIds: [] },
  { name: 'someone else', weightKg: 65, candidates: [maya, sam], fittingIds: ['maya'] },
  {
    name: 'two people',
    weightKg: 80,
    candidates: [buildCandidate('maya', [81]), sam],
    fittingIds: ['sam', 'maya'],
  },
  {
    name: 'nobody, after a year’s pause',
    weightKg: 25,
    candidates: [buildCandidate('sam', [80], lastYear)],
    fittingIds: [],
  },
  {
    name: 'someone else, though it would be his first',
    weightKg: 65,
    candidates: [maya, buildCandidate('sam', [])],
    fittingIds: ['maya'],
  },
])('a live reading has no owner when it fits $name', ({ weightKg, candidates, fittingIds }) => {
  expect(matchLiveReading(buildReading(weightKg), candidates, 'sam')).toEqual({ fittingIds });
});

test.each([
  { deviceId: 'scale', ownerId: 'sam' },
  { deviceId: 'another scale', ownerId: undefined },
])(
  'equal weights with impedance from $deviceId give the owner $ownerId',
  ({ deviceId, ownerId }) => {
    const candidates = [
      buildCandidate('maya', [70], { impedanceOhm: 580 }),
      buildCandidate('sam', [70], { impedanceOhm: 450 }),
    ];
    expect(
      matchStoredReading(buildReading(70, { impedanceOhm: 455, deviceId }), candidates).ownerId,
    ).toBe(ownerId);
  },
);
