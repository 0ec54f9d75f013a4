import * as ExpoCamera from 'expo-camera';
import { File } from 'expo-file-system';
import * as SQLite from 'expo-sqlite';
import appConfig from '../app.json';
import { createBarcodeScanner } from '../src/adapters/expo-barcode-scanner';
import { createSqliteDialect } from '../src/adapters/expo-sqlite-dialect';
import { createOpenFoodFactsLookup } from '../src/adapters/open-food-facts-lookup';
import { createFoodTable } from '../src/adapters/sqlite-food-table';
import type { DietPorts } from '../src/ports/diet';
import { getFoodTableUri } from './food-table-asset';

// The table is read-only, so it is opened in memory and an app update leaves no stale copy.
async function openFoodDatabase(): Promise<SQLite.SQLiteDatabase> {
  return SQLite.deserializeDatabaseAsync(await new File(await getFoodTableUri()).bytes());
}

function getUserAgent(): string {
  const product = `BodyHealthTracker/${appConfig.expo.version}`;
  const contactEmail = process.env.EXPO_PUBLIC_CONTACT_EMAIL;
  return contactEmail ? `${product} (${contactEmail})` : product;
}

export function createDietPorts(): DietPorts {
  return {
    barcodeScanner: createBarcodeScanner(ExpoCamera),
    foodTable: createFoodTable(createSqliteDialect(openFoodDatabase)),
    onlineFoodLookup: createOpenFoodFactsLookup({
      baseUrl: 'https://world.openfoodfacts.org',
      userAgent: getUserAgent(),
      fetch,
    }),
  };
}
