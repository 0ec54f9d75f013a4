export * from './inquiry';
