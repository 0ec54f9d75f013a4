export * from './search-terms';
export * from './split-words';
