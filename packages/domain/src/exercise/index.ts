export * from './catalog/exercise-catalog';
export * from './exercise-def';
export * from './exercise-entry';
export * from './exercise-search';
export * from './progress';
export * from './rope';
export * from './routine';
export * from './totals';
