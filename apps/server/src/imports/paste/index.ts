export type { IgnoredLine, PastedLine, PasteOptions, TitleLine } from './pasted-line';
export { readPaste } from './read-paste';
