export * from './labels';
export * from './order';
export * from './overdue';
export * from './search';
export * from './summary';
