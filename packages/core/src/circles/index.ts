export * from './api';
export * from './fit';
