export * from './daily-records';
export * from './energy-expenditure';
export * from './links';
export * from './rec-card-catalog';
export * from './recommendations';
export * from './weekly-review';
export * from './weight-pace';
