export * from './daily-mood';
export * from './emotion-entry';
export * from './emotion-tags';
export * from './memo-search';
