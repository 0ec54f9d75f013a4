export * from './sanitize-event';
