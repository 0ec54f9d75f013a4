import { createBarcodeScanner } from '@bht/mobile/src/adapters/expo-barcode-scanner';
import { createSqliteDialect } from '@bht/mobile/src/adapters/expo-sqlite-dialect';
import { getFoodTableUri } from '@bht/mobile/src/adapters/food-table-asset';
import { createOpenFoodFactsLookup } from '@bht/mobile/src/adapters/open-food-facts-lookup';
import { createFoodTable } from '@bht/mobile/src/adapters/sqlite-food-table';
import type { Ports } from '@bht/mobile/src/ports';
import * as SQLite from 'expo-sqlite';
import { createStore, type StoreApi } from 'zustand';
import { API_URL } from '../api-url';
import type { SimulatedSystem } from '../system/simulated-system';
import { createSimulatedCamera, type CameraState } from './simulated-camera';

export interface SimulatedDiet {
  ports: Pick<Ports, 'barcodeScanner' | 'foodTable' | 'onlineFoodLookup'>;
  camera: StoreApi<CameraState>;
}

async function fetchFoodTableBytes(): Promise<Uint8Array> {
  const response = await fetch(await getFoodTableUri());
  return new Uint8Array(await response.arrayBuffer());
}

export function createSimulatedDiet(system: SimulatedSystem): SimulatedDiet {
  const camera = createStore<CameraState>(() => ({ barcodeInView: '' }));
  // A phone has the table in its bundle, so the browser fetches it before it can go offline.
  const tableBytes = fetchFoodTableBytes();
  // A failure is reported by the first query, which awaits the same promise.
  tableBytes.catch(() => undefined);

  return {
    camera,
    ports: {
      barcodeScanner: createBarcodeScanner(createSimulatedCamera(camera, system)),
      foodTable: createFoodTable(
        createSqliteDialect(async () => SQLite.deserializeDatabaseAsync(await tableBytes)),
      ),
      onlineFoodLookup: createOpenFoodFactsLookup({
        baseUrl: `${API_URL}/dev/open-food-facts`,
        userAgent: 'BodyHealthTracker/preview',
        fetch: system.ports.network.fetch,
      }),
    },
  };
}
