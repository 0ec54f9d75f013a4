export * from './bluetooth-uuid';
export * from './device';
export * from './driver';
export * from './drivers/json-message';
export * from './registry';
export * from './weigh-in';
