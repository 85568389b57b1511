import {
  disagreementOf,
  isDisliked,
  isLoved,
  placesInTaste,
  type ComparedTitle,
  type Comparison,
  type Opinion,
  type Page,
  type PageQuery,
  type SharedLiking,
} from '@twinpicks/core';
import type { Catalog } from '../../catalog/catalog';
import type { CatalogTitle } from '../../catalog/catalog-title';
import { sortedPage } from '../../http/paging';
import type { Library } from '../../library/libraries';
import type { HubShelf } from './shelf';

const MOST_LIKINGS = 6;
const FEWEST_TITLES_OF_A_LIKING = 2;
const NO_OPINION: Opinion = { rating: null, standing: NaN };

interface Row {
  title: CatalogTitle;
  mine: Opinion;
  theirs: Opinion;
}

interface Weighed {
  row: Row;
  strength: number;
}

interface Seen {
  title: CatalogTitle;
  opinion: Opinion;
}

/** In the shelf's own order. A shelf holds only public titles, and those are never deleted. */
function seenOn({ taste }: HubShelf, catalog: Catalog): Seen[] {
  return taste.titleIds.map((id, at) => ({
    title: catalog.get(id)!,
    opinion: { rating: taste.ratings[at] || null, standing: taste.standings[at]! },
  }));
}

/** Puts titles without an opinion after all others. */
const liking = ({ standing }: Opinion): number => (Number.isNaN(standing) ? -1 : standing);

/** A total order, so that pages neither repeat nor miss a title. */
export const byFame = (a: Fame, b: Fame): number =>
  b.popularity - a.popularity || Number(a.id > b.id) - Number(a.id < b.id);
type Fame = Pick<CatalogTitle, 'id' | 'popularity'>;

const byStrength = (a: Weighed, b: Weighed): number =>
  b.strength - a.strength || byFame(a.row.title, b.row.title);

const weighed = (rows: Row[], strengthOf: (row: Row) => number): Weighed[] =>
  rows.map(row => ({ row, strength: strengthOf(row) }));

function countLiked(seen: Seen[], field: 'genres' | 'creators'): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { title, opinion } of seen) {
    if (isDisliked(opinion)) continue;
    for (const name of title[field]) counts.set(name, (counts.get(name) ?? 0) + 1);
  }
  return counts;
}

/** One hub of the viewer's beside the same hub of a friend's. */
export class HubPair {
  private readonly seenByMe: Seen[];
  private readonly seenByThem: Seen[];
  private readonly shared: Row[] = [];
  private readonly onlyTheirs: Row[] = [];

  /** `myLibrary` holds the viewer's private marks too, so that nothing seen is suggested to them. */
  constructor(
    private readonly catalog: Catalog,
    private readonly myLibrary: Library,
    private readonly mine: HubShelf,
    private readonly theirs: HubShelf,
  ) {
    const places = placesInTaste(mine.taste);
    this.seenByMe = seenOn(mine, catalog);
    this.seenByThem = seenOn(theirs, catalog);
    for (const { title, opinion } of this.seenByThem) {
      const place = places.get(title.id);
      if (place === undefined) this.onlyTheirs.push({ title, mine: NO_OPINION, theirs: opinion });
      else this.shared.push({ title, mine: this.seenByMe[place]!.opinion, theirs: opinion });
    }
  }

  list(name: Comparison, query: PageQuery): Page<ComparedTitle> & { total: number } {
    const all = this.rowsOf(name);
    const { items, nextCursor } = sortedPage(all, byStrength, query);
    return {
      total: all.length,
      nextCursor,
      items: items.map(({ row: { title, mine, theirs } }) => ({
        title,
        myRating: mine.rating,
        theirRating: theirs.rating,
      })),
    };
  }

  /** Their watched titles that the viewer has not marked, in no order. */
  unmarked(): CatalogTitle[] {
    return this.onlyTheirs.filter(row => !this.myState(row)).map(row => row.title);
  }

  /** Ordered by the smaller of the two shares, so that one person's obsession does not lead. */
  likings(field: 'genres' | 'creators'): SharedLiking[] {
    const [mine, theirs] = [countLiked(this.seenByMe, field), countLiked(this.seenByThem, field)];
    const share = (found: SharedLiking): number =>
      Math.min(found.mine / this.seenByMe.length, found.theirs / this.seenByThem.length);
    return [...mine]
      .map(([name, count]) => ({ name, mine: count, theirs: theirs.get(name) ?? 0 }))
      .filter(found => Math.min(found.mine, found.theirs) >= FEWEST_TITLES_OF_A_LIKING)
      .sort((a, b) => share(b) - share(a) || (a.name < b.name ? -1 : 1))
      .slice(0, MOST_LIKINGS);
  }

  private rowsOf(name: Comparison): Weighed[] {
    const together = (row: Row): number => liking(row.mine) + liking(row.theirs);
    const gap = (row: Row): number => disagreementOf(row.mine, row.theirs);
    switch (name) {
      case 'shared':
        return weighed(this.shared, together);
      case 'bothLoved':
        return weighed(
          this.shared.filter(row => isLoved(row.mine) && isLoved(row.theirs)),
          together,
        );
      case 'disagree':
        return weighed(this.shared.filter(gap), gap);
      case 'theyLoved':
        return weighed(
          this.onlyTheirs.filter(row => isLoved(row.theirs) && this.myState(row) !== 'watched'),
          row => liking(row.theirs),
        );
      case 'bothWant':
        return weighed(this.bothWant(), () => 0);
    }
  }

  private myState({ title }: Row): string | null | undefined {
    return this.myLibrary.entries.get(title.id)?.mark.state;
  }

  private bothWant(): Row[] {
    const wanted = new Set(this.mine.watchlist);
    return this.theirs.watchlist
      .filter(id => wanted.has(id))
      .flatMap(id => this.catalog.get(id) ?? [])
      .map(title => ({ title, mine: NO_OPINION, theirs: NO_OPINION }));
  }
}
