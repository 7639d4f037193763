export * from './deadlines';
export * from './draft';
export * from './overdue';
export * from './pricing';
export * from './status';
