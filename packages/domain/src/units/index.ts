export * from './display-unit';
export * from './parse-number';
