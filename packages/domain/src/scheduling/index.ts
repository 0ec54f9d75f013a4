export * from './time-slicing';
