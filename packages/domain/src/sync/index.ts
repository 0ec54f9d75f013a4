export * from './edit';
export * from './entity-codec';
export * from './merge';
export * from './protocol';
export * from './sync-record';
export * from './validate-record';
