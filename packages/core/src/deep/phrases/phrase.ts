import type { MediaType, Title } from '../../catalog';
import type { Wish } from '../wish';

export interface PhraseContext {
  mediaType: MediaType;
  thisYear: number;
  /** The title of an earlier "like X", which "shorter" and "newer" compare with. */
  model?: Title;
}

/** A pattern over folded words, and what its groups ask for. */
export type Phrase = [
  pattern: RegExp,
  read: (groups: (string | undefined)[], context: PhraseContext) => Wish,
];
