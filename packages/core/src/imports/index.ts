export * from './api';
export * from './import';
export * from './limits';
export * from './row';
