export * from './labels';
export * from './order';
export * from './search';
export * from './summary';
