import { HashIndex } from '../hash-index';
import type { Work } from './facts';
import { idScope } from './same-work';

/** Past this, a key such as "poems" says little, and the other keys find the work. */
const MOST_CANDIDATES_FOR_KEY = 100;

/** Films and shows share their keys, since a source may list a series as a film. */
const shelfOf = ({ title }: Work): string => (title.mediaType === 'book' ? 'book' : 'screen');

function keysOf(work: Work): Set<string> {
  const { title, names, people } = work;
  const { externalIds, year } = title;
  const shelf = shelfOf(work);
  return new Set([
    ...Object.entries(externalIds).map(([source, id]) => `${idScope(source, title)}=${id}`),
    ...names.flatMap(({ whole, parts }) => [
      `${shelf}:${whole}`,
      ...[whole, ...parts].map(name => `${shelf}:${name}:${year}`),
    ]),
    ...people.slice(0, 2).flatMap(person => {
      const key = `${shelf}/${person.toSorted().join('')}`;
      const { whole, parts } = names[0]!;
      return [year, whole, ...parts].map(fact => `${key}/${fact}`);
    }),
  ]);
}

/** Finds the titles that share an outside id, a name, or a creator and a year with a work. */
export class WorkIndex {
  private readonly ids: string[] = [];
  private readonly places = new HashIndex();
  /** A new title is looked up and then added. */
  private last?: { work: Work; keys: Set<string> };

  /** A title that has changed is simply added again. */
  add(work: Work): void {
    for (const key of this.keysOf(work)) this.places.add(key, this.ids.length);
    this.ids.push(work.title.id);
  }

  candidates(work: Work): Set<string> {
    const found = new Set<string>();
    for (const key of this.keysOf(work)) {
      const places = this.places.get(key).slice(0, MOST_CANDIDATES_FOR_KEY);
      for (const place of places) found.add(this.ids[place]!);
    }
    return found;
  }

  namesakes(work: Work): Set<string> {
    const places = this.places.get(`${shelfOf(work)}:${work.names[0]!.whole}`);
    return new Set(places.map(place => this.ids[place]!));
  }

  private keysOf(work: Work): Set<string> {
    if (this.last?.work !== work) this.last = { work, keys: keysOf(work) };
    return this.last.keys;
  }
}
