import { Asset } from 'expo-asset';
// `npm ci` generates this file; see food-table/build.ts.
import foodTableModule from '../../assets/generated/foods.db';

/** The URI from which the bundled food table can be read. */
export async function getFoodTableUri(): Promise<string> {
  const asset = await Asset.fromModule(foodTableModule).downloadAsync();
  return asset.localUri ?? asset.uri;
}
