import type { BarcodeScanner } from './barcode-scanner';
import type { FoodLookup, FoodTable, OnlineProduct } from './food-lookup';

export interface DietPorts {
  barcodeScanner: BarcodeScanner;
  foodTable: FoodTable;
  /** Each call leaves the phone, so it is made only when the user asks for it. */
  onlineFoodLookup: FoodLookup<OnlineProduct>;
}
