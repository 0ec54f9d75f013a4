// The drivers are a separate entry point, `devices/drivers`, so that the app loads them on demand.
export * from './advertisement';
export * from './bluetooth-uuid';
export * from './device';
export type * from './driver';
export * from './json-protocol';
export * from './paired-device';
export type * from './reading';
export * from './scale-user';
export * from './stored-reading';
export * from './weigh-in';
