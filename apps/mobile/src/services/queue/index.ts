export { EditQueue } from './EditQueue';
export { createTurns } from './inTurn';
export { readRows } from './queueRows';
export type * from './types';
export { backOffMs } from './retryRules';
