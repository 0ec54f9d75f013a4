import { deviceSchema } from './device';
import { readingReceiptSchema } from './stored-reading';

export const DEVICE_ENTITIES = {
  device: { path: 'devices', owner: 'account', schema: deviceSchema },
  readingReceipt: {
    path: 'reading-receipts',
    owner: 'account',
    schema: readingReceiptSchema,
    lookupField: 'fingerprint',
  },
} as const;
