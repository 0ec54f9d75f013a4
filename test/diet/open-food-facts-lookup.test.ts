import Fastify from 'fastify';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createOpenFoodFactsLookup } from '../../apps/mobile/src/adapters/open-food-facts-lookup';
import { LOOPBACK_HOST } from '../../dev/server/environment';
import { OVERLOADED_CODE } from '../../dev/server/open-food-facts-products';
import { openFoodFactsRoutes } from '../../dev/server/open-food-facts-routes';

const USER_AGENT = 'BodyHealthTracker/test (dev@example.com)';

let requests;
const server = Fastify()
  .addHook('onRequest', async (request) => void requests.push(request))
  .register(openFoodFactsRoutes);
const baseUrl = await server.listen({ host: LOOPBACK_HOST, port: 0 });
const lookup = createOpenFoodFactsLookup({ baseUrl, userAgent: USER_AGENT, fetch });

beforeEach(() => {
  requests = [];
});
afterAll(() => server.close());

test('reads a complete product', async () => {
  expect(await lookup.byBarcode('2000000000015')).toEqual({
    name: 'Seeded oat crackers (Hillside Bakery)',
    barcode: '2000000000015',
    kcalPer100g: 440,
    carbsPer100g: 58,
    proteinPer100g: 12,
    fatPer100g: 16,
    servingG: 30,
  });
});

test('1,046 kJ per 100 g is 250 kcal', async () => {
  expect(await lookup.byBarcode('2000000000022')).toMatchObject({
    kcalPer100g: 250,
    carbsPer100g: 40,
  });
});

test('a missing or blank value is not read as zero', async () => {
  expect(await lookup.byBarcode('2000000000039')).toEqual({
    name: 'Farm shop chutney',
    barcode: '2000000000039',
    carbsPer100g: 38,
  });
});

test('a UPC-E is also tried in its expanded form', async () => {
  expect(await lookup.byBarcode('04963406')).toMatchObject({ name: 'Ginger fizz' });
});

test.each(['2000000000046', 'not-a-code'])('%s resolves to null', async (code) => {
  expect(await lookup.byBarcode(code)).toBeNull();
});

test('an overloaded service rejects after one request', async () => {
  await expect(lookup.byBarcode(OVERLOADED_CODE)).rejects.toThrow('503');
  expect(requests).toHaveLength(1);
});

test('a request names the app', async () => {
  await lookup.byBarcode('2000000000015');
  expect(requests[0].headers['user-agent']).toBe(USER_AGENT);
});

test('searches by name', async () => {
  expect(await lookup.search('oat crackers')).toMatchObject([
    { barcode: '2000000000015', kcalPer100g: 440 },
  ]);
});
