export * from './api';
export * from './list';
export * from './order';
