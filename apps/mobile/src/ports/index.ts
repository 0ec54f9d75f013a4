import type { Dialect } from 'kysely';
import type { HealthPlatform } from './health';
import type { Radio } from './radio';
import type { Clock, Haptics, Linking, Network, Secrets } from './system';
import type { Sharing } from './sharing';
import type { ChartsPorts } from './charts';
import type { DietPorts } from './diet';
import type { RemindersPorts } from './reminders';
import type { TransferPorts } from './transfer';
import type { AppleSignIn } from './apple-sign-in';
import type { Monitoring } from './monitoring';
import type { CompressPhoto, PhotoFiles, PhotoPicker } from './photos';

/** Everything that the app needs from its device. An entry point supplies all of it. */
export interface Ports extends ChartsPorts, DietPorts, RemindersPorts, TransferPorts {
  apiUrl: string;
  /** Null on Android. */
  appleSignIn: AppleSignIn | null;
  clock: Clock;
  compressPhoto: CompressPhoto;
  database: Dialect;
  generateId: () => string;
  haptics: Haptics;
  health: HealthPlatform;
  linking: Linking;
  monitoring: Monitoring;
  network: Network;
  photoFiles: PhotoFiles;
  photoPicker: PhotoPicker;
  radio: Radio;
  secrets: Secrets;
  sharing: Sharing;
}
