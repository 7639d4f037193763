export * from './deadlines';
export * from './draft';
export * from './pricing';
export * from './status';
