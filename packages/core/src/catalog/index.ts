export * from './api';
export * from './fold';
export * from './title';
