import {
  blankMark,
  MARK_SOURCES,
  MARK_STATES,
  MEDIA_TYPES,
  STARTING_RANK_SCORE,
  type Mark,
  type TitleSummary,
} from '@twinpicks/core';

// Arrays without field names, at about a third of the size of the objects.
type PackedTitle = [
  id: string,
  mediaType: number,
  name: string,
  year: number | null,
  creators: string[],
  genres: string[],
  posterUrl?: string,
];

/** Its times count back from `updatedAt`, which most of them equal. */
type PackedMark = [
  updatedAt: number,
  state: number,
  source: number,
  stateAt: number | null,
  rating: number | null,
  ratedAt: number | null,
  watchedOn?: string | null,
  rankScore?: number | null,
  comparisons?: number | null,
  position?: number | null,
  isPrivate?: 1 | null,
  privateAt?: number | null,
];

export type PackedEntry = [PackedTitle, PackedMark?];

function packMark(mark: Mark): PackedMark {
  const updatedAt = Date.parse(mark.updatedAt);
  const age = (time: string | null): number | null => (time ? updatedAt - Date.parse(time) : null);
  const packed: PackedMark = [
    updatedAt,
    mark.state ? MARK_STATES.indexOf(mark.state) : -1,
    MARK_SOURCES.indexOf(mark.source),
    age(mark.stateAt),
    mark.rating,
    age(mark.ratedAt),
    mark.watchedOn,
    mark.rankScore === STARTING_RANK_SCORE ? null : mark.rankScore,
    mark.comparisons || null,
    mark.position,
    mark.isPrivate ? 1 : null,
    age(mark.privateAt),
  ];
  while (packed[packed.length - 1] === null) packed.pop();
  return packed;
}

function unpackMark(titleId: string, packed: PackedMark): Mark {
  const [updatedAt, state, source, stateAt, rating, ratedAt, ...rare] = packed;
  const [watchedOn, rankScore, comparisons, position, isPrivate, privateAt] = rare;
  const updated = new Date(updatedAt).toISOString();
  const time = (age?: number | null): string | null =>
    age == null ? null : age === 0 ? updated : new Date(updatedAt - age).toISOString();
  return {
    titleId,
    state: MARK_STATES[state] ?? null,
    stateAt: time(stateAt),
    source: MARK_SOURCES[source] ?? blankMark(titleId).source,
    watchedOn: watchedOn ?? null,
    position: position ?? null,
    rating: rating ?? null,
    ratedAt: time(ratedAt),
    isPrivate: isPrivate === 1,
    privateAt: time(privateAt),
    rankScore: rankScore ?? STARTING_RANK_SCORE,
    comparisons: comparisons ?? 0,
    updatedAt: updated,
  };
}

export function packEntry(title: TitleSummary, mark: Mark | undefined): PackedEntry {
  const { id, mediaType, name, year, creators, genres, posterUrl } = title;
  const packed: PackedTitle = [id, MEDIA_TYPES.indexOf(mediaType), name, year, creators, genres];
  if (posterUrl !== null) packed.push(posterUrl);
  return mark ? [packed, packMark(mark)] : [packed];
}

export function unpackEntry([title, mark]: PackedEntry): { title: TitleSummary; mark?: Mark } {
  const [id, type, name, year, creators, genres, posterUrl = null] = title;
  const mediaType = MEDIA_TYPES[type] ?? 'movie';
  return {
    title: { id, mediaType, name, year, creators, genres, posterUrl },
    mark: mark && unpackMark(id, mark),
  };
}
