export * from './api';
export type { NameLookup } from './names';
export * from './read-question';
export { describeWish, keepsWishes, type Wish } from './wish';
