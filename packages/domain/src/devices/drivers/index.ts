export * from './capture';
export * from './conversation';
export * from './registry';
export * from './replay-capture';
