export * from './format';
export * from './inputText';
export * from './parse';
export * from './rounding';
