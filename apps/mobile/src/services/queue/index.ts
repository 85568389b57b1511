export { EditQueue } from './EditQueue';
export { createTurns } from './inTurn';
export { readRows, removeRows } from './queueRows';
export type * from './types';
export { backOffMs } from './retryRules';
