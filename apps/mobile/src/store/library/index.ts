export { cacheKey } from './cache/cacheKeys';
export type { LibraryEdit, MarkFields } from './edits';
export { markedTitles, type Library, type MarkedTitle } from './library';
export * from './markActions';
export { currentLibrary, useLibraryStore } from './state';
export { stopLibrary, syncLibrary, waitUntilSent, watchLibrary } from './sync/lifecycle';
