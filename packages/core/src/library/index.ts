export * from './api';
export * from './edits';
export * from './mark';
