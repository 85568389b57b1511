export { describeEdit, type LibraryEdit, type ListRef, type MarkFields } from './edits';
export {
  markedTitles,
  placementsIn,
  type CustomList,
  type Library,
  type MarkedTitle,
} from './library';
export * from './actions';
export { currentLibrary, useLibraryStore } from './state';
export {
  dismissRejections,
  stopLibrary,
  syncLibrary,
  waitUntilSent,
  watchLibrary,
} from './sync/lifecycle';
export { newClientId } from './sync/AccountSync';
