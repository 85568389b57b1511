export * from './api';
export * from './calendar';
export * from './claim';
export * from './import';
export * from './limits';
export * from './merge';
export * from './replay';
export * from './row';
