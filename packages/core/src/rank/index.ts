export * from './api';
export * from './elo';
export * from './pairs';
