export * from './device';
export * from './types';
