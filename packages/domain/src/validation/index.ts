export * from './field-schemas';
export * from './id';
