export * from './catalog';
export * from './content';
export * from './shop-item';
