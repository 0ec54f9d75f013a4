export * from './averages';
export * from './figures';
export * from './sample';
export * from './smoothing';
export * from './time-ticks';
export * from './value-axis';
export * from './viewport';
