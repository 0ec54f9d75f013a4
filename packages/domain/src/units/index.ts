export * from './digits';
export * from './display-unit';
export * from './parse-number';
export * from './parse-quantity';
