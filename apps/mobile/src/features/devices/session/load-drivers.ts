import type * as DriverModule from '@bht/domain/devices/drivers';
import { once } from 'es-toolkit/function';

export type Drivers = typeof DriverModule;

/** The drivers and their ciphers are evaluated on first use. The promise is stable, for `use`. */
export const loadDrivers = once((): Promise<Drivers> => import('@bht/domain/devices/drivers'));
