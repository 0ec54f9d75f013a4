import type { Dialect } from 'kysely';
import type { AppleSignIn } from './apple-sign-in';
import type { BarcodeScanner } from './barcode-scanner';
import type { ChartRenderer } from './charts';
import type { FoodLookup, FoodTable, OnlineProduct } from './food-lookup';
import type { HealthPlatform } from './health';
import type { Monitoring } from './monitoring';
import type { CompressPhoto, PhotoFiles, PhotoPicker } from './photos';
import type { Radio } from './radio';
import type { Reminders } from './reminders';
import type { Sharing } from './sharing';
import type { Clock, Haptics, Linking, Network, Secrets } from './system';
import type { CaptureView, PickFile } from './transfer';

/** Everything that the app needs from its device. An entry point supplies all of it. */
export interface Ports {
  apiUrl: string;
  /** Null on Android. */
  appleSignIn: AppleSignIn | null;
  barcodeScanner: BarcodeScanner;
  captureView: CaptureView;
  clock: Clock;
  compressPhoto: CompressPhoto;
  database: Dialect;
  foodTable: FoodTable;
  generateId: () => string;
  haptics: Haptics;
  health: HealthPlatform;
  linking: Linking;
  /** Called when the first chart is shown, so that the library is not evaluated at start. */
  loadChartRenderer: () => Promise<ChartRenderer>;
  monitoring: Monitoring;
  network: Network;
  /** Each call leaves the phone, so it is made only when the user asks for it. */
  onlineFoodLookup: FoodLookup<OnlineProduct>;
  photoFiles: PhotoFiles;
  photoPicker: PhotoPicker;
  pickFile: PickFile;
  radio: Radio;
  reminders: Reminders;
  secrets: Secrets;
  sharing: Sharing;
}
