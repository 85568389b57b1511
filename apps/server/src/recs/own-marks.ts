import type { CatalogTitle } from '../catalog/catalog-title';
import type { Library, LibraryEntry } from '../library/libraries';

export const isMarked = (library: Library, title: CatalogTitle): boolean =>
  Boolean(library.entries.get(title.id)?.mark.state);

/** Private ones too, so only for what their owner alone will see. */
export const ownMarks = (library: Library): LibraryEntry[] =>
  [...library.entries.values()].filter(({ mark }) => mark.state);
