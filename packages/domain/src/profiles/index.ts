export * from './entities';
export * from './profile';
export * from './settings';
export * from './subject';
export * from './display-units';
