export * from './assessment';
export * from './bands';
export * from './body-record';
export * from './composition';
export * from './entities';
export * from './metrics';
export * from './weight-goal';
