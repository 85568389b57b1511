import {
  formatCount,
  MAX_CUSTOM_LISTS,
  MAX_IMPORT_RECORDS,
  progressOfState,
  RATING_SCALES,
  type ImportAssumptions,
  type ImportedList,
  type RatingScale,
} from '@twinpicks/core';
import { absorbDraft, queryKey, type Draft } from '../draft';
import type { StateGroup } from './layouts';
import type { ReadRecord } from './record';
import { UnreadableUpload } from './refusal';

const MOST_GROUPS = 12;
/** Bounds the search for a link. Any further namesakes just get a row each. */
const MOST_NAMESAKES = 20;
const OTHER_SHELVES: StateGroup = { group: 'other', label: 'Other shelves', state: 'watchlist' };
/** So that one slip of the finger does not change what every other rating means. */
const SHARE_THAT_FITS_THE_SCALE = 0.95;

/** Gathers the records of an upload's files into one draft a title. */
export class Collection {
  records = 0;
  readonly lists: ImportedList[] = [];
  private readonly drafts: Draft[] = [];
  private readonly byKey = new Map<string, Draft[]>();
  private readonly groups = new Map<string, StateGroup>();
  private readonly bareRatings: number[] = [];

  /** A list that shares its name with an earlier one is numbered, so that both are made. */
  addList(name: string): ImportedList {
    if (this.lists.length === MAX_CUSTOM_LISTS) {
      throw new UnreadableUpload(`It holds more than ${MAX_CUSTOM_LISTS} lists.`);
    }
    const taken = new Set(this.lists.map(list => list.name.toLowerCase()));
    let free = name;
    for (let copy = 2; taken.has(free.toLowerCase()); copy++) free = `${name} (${copy})`;
    this.lists.push({ id: this.lists.length + 1, name: free, records: 0, isChosen: true });
    return this.lists.at(-1)!;
  }

  add({ draft, group, place }: ReadRecord, list?: ImportedList): void {
    if (++this.records > MAX_IMPORT_RECORDS) {
      const limit = formatCount(MAX_IMPORT_RECORDS);
      throw new UnreadableUpload(`It is too large: the limit is ${limit} records. Split it up.`);
    }
    const fact = draft.facts[0]!;
    if (list)
      fact.list = { id: list.id, place: Number.isFinite(place) && place ? place : list.records };
    if (list) list.records++;
    if (fact.bareRating) this.bareRatings.push(fact.bareRating);
    if (group) fact.group = this.register(group);
    if (draft.verdict) this.drafts.push(draft);
    else this.join(draft);
  }

  private register(group: StateGroup): string {
    const isRoomFor = this.groups.has(group.group) || this.groups.size < MOST_GROUPS;
    const kept = isRoomFor ? group : OTHER_SHELVES;
    if (!this.groups.has(kept.group)) this.groups.set(kept.group, kept);
    return kept.group;
  }

  private join(draft: Draft): void {
    const key = draft.exported?.titleId ?? queryKey(draft.query);
    const namesakes = this.byKey.get(key) ?? [];
    const [first] = namesakes;
    // A diary entry has no film link, so among namesakes it needs a row of its own.
    const isOneFilm = namesakes.length === 1 && (!draft.link || !first!.link);
    const same = isOneFilm ? first : namesakes.find(({ link }) => link === draft.link);
    if (same) return absorbDraft(same, draft);
    if (first) first.hasNamesake = draft.hasNamesake = true;
    if (namesakes.length < MOST_NAMESAKES) this.byKey.set(key, [...namesakes, draft]);
    this.drafts.push(draft);
  }

  private likelyScale(): RatingScale | null {
    if (!this.bareRatings.length) return null;
    const enough = this.bareRatings.length * SHARE_THAT_FITS_THE_SCALE;
    const fits = (scale: number): boolean =>
      this.bareRatings.filter(value => value <= scale).length >= enough;
    return RATING_SCALES.find(fits) ?? 100;
  }

  finish(): { drafts: Draft[] } & Omit<ImportAssumptions, 'dates'> {
    const counts = new Map<string, number>();
    for (const { facts, verdict } of this.drafts) {
      // What another record of the title states is not left to an assumption.
      const isStated = facts.some(fact => progressOfState(fact.state ?? null) || fact.rating);
      for (const fact of facts) {
        if (isStated) delete fact.group;
        if (!fact.group || fact.bareRating || verdict?.status === 'ignored') continue;
        counts.set(fact.group, (counts.get(fact.group) ?? 0) + 1);
      }
    }
    const states = [...counts].map(([key, records]) => ({ ...this.groups.get(key)!, records }));
    return { drafts: this.drafts, states, ratingScale: this.likelyScale() };
  }
}
