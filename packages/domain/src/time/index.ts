export * from './day';
export * from './timestamp';
export * from './wall-time';
