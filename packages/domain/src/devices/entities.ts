import { deviceSchema } from './device';

export const DEVICE_ENTITIES = {
  device: { path: 'devices', owner: 'account', schema: deviceSchema },
} as const;
