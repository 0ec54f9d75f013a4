import Database from 'better-sqlite3';
import { SqliteDialect } from 'kysely';
import { Platform } from 'react-native';
import { createFakeHealthConnect } from '../../../test/support/fake-health-connect';
import { createFakeHealthKit } from '../../../test/support/fake-health-kit';
import { createTestPhone } from '../../../test/support/test-phone';
import { createHealthConnect } from '../src/adapters/health-connect';
import { createHealthKit } from '../src/adapters/health-kit';
import { createFoodTable } from '../src/adapters/sqlite-food-table';

const CATALOG_ITEMS = {
  contents: {
    id: 'slow-breathing',
    topic: 'meditation',
    title: 'Breathing',
    body: '## Steps\n\n1. **In**\n2. [Out](https://example.com)',
    publishedAt: '2027-01-01',
  },
  'shop-items': {
    id: 'yoga-mat',
    name: 'Mat',
    price: 45,
    currency: 'USD',
    webUrl: 'https://example.com',
  },
};

/** Answers the two Discover catalogues, and is offline for everything else. */
async function fetchCatalogs({ url }) {
  const item = CATALOG_ITEMS[new URL(url).pathname.slice(1)];
  if (!item) throw new Error('fetch failed');
  return new Response(JSON.stringify({ items: [item], next: null }));
}

/** A signed-in phone with the ports that the screens need under the current preset. */
export async function createNativePhone() {
  const subscribeToNothing = () => () => undefined;
  const phone = await createTestPhone({
    foodTable: createFoodTable(
      new SqliteDialect({
        database: new Database('assets/generated/foods.db', { readonly: true }),
      }),
    ),
    haptics: { playSuccess: () => undefined },
    health:
      Platform.OS === 'ios'
        ? createHealthKit(createFakeHealthKit().library)
        : createHealthConnect(createFakeHealthConnect().library),
    loadChartRenderer: async () =>
      (await import('@wuba/react-native-echarts/svgChart')).SVGRenderer,
    network: { fetch: fetchCatalogs, subscribe: subscribeToNothing },
    radio: { requestAccess: async () => 'ready', startScan: subscribeToNothing },
  });
  await phone.session.signIn({
    account: { id: 'account', email: 'maya@example.com' },
    accessToken: 'a',
    refreshToken: 'r',
  });
  return phone;
}
