export { applyEdit } from './applyEdit';
export { describeEdit } from './describeEdit';
export type * from './types';
