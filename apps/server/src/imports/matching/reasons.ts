import type { MediaType } from '@twinpicks/core';
import type { CatalogTitle } from '../../catalog/catalog-title';
import type { Candidate, Objection } from './candidate';
import { DOUBT, type MatchQuery } from './match';

const NOUNS: Record<MediaType, string> = { movie: 'film', tv: 'show', book: 'book' };

const NO_EXACT_NAME = 'No title has exactly this name.';

const quoted = (title: CatalogTitle): string => `“${title.name}”`;

function objectionText(
  { title, reading: { query } }: Candidate,
  objection: Objection | null,
): string | null {
  switch (objection) {
    case 'id':
      return `The catalogue’s ${quoted(title)} has another id, so it may be another ${NOUNS[title.mediaType]}.`;
    case 'creator':
      return `The catalogue’s ${quoted(title)} is by ${title.creators[0]}, not ${query.creators?.[0]}.`;
    case 'year':
      return `The catalogue’s ${quoted(title)} is from ${title.year}, not ${query.year}.`;
    case 'type':
      return `${quoted(title)} is a ${NOUNS[title.mediaType]}, not a ${NOUNS[query.mediaType]}.`;
    case 'drift':
      return `The catalogue’s ${quoted(title)} ${title.year === null ? 'has no year' : `is from ${title.year}`}, and other titles may share its name.`;

    case 'part':
      return `Only a part of the name fits ${quoted(title)}.`;
    case 'near':
      return NO_EXACT_NAME;
    case 'obscure':
      return `Only a little-known ${NOUNS[title.mediaType]} has this name.`;
    case null:
      return null;
  }
}

/** Why the best candidate was not matched outright. */
export function reasonToAsk(best: Candidate, rival: Candidate | undefined): string {
  const { title, name, reading } = best;
  if (name.kind === 'near' && name.doubt > DOUBT.sure) return NO_EXACT_NAME;
  const objection = objectionText(best, best.objection);
  if (objection) return objection;
  if (reading.doubt > DOUBT.sure || (reading.mayLackSubtitle && !rival))
    return `The line says more than ${quoted(title)}, so it may name another title.`;
  if (name.kind === 'part') return objectionText(best, 'part')!;
  if (!rival || name.kind === 'near') return NO_EXACT_NAME;
  if (rival.name.kind !== 'same') return `This could also be ${quoted(rival.title)}.`;
  if (rival.title.mediaType !== title.mediaType) {
    return `A ${NOUNS[title.mediaType]} and a ${NOUNS[rival.title.mediaType]} share this name.`;
  }
  return `More than one ${NOUNS[title.mediaType]} has this name${reading.query.year ? ' around that year' : ''}.`;
}

/** Why nothing is offered. `turnedDown` are the titles that came up and fit too badly. */
export function reasonForNone(query: MatchQuery, turnedDown: Candidate[]): string {
  const namesake = turnedDown.find(({ name, objection }) => name.kind === 'same' && objection);
  const noun = query.isTypeCertain ? NOUNS[query.mediaType] : 'title';
  if (namesake) return objectionText(namesake, namesake.objection)!;
  return query.names.some(name => name.trim())
    ? `The catalogue has no ${noun} of this name.`
    : `The catalogue has no ${noun} with this id.`;
}

export function reasonForEpisode(show: CatalogTitle): string {
  return `This looks like an episode or a special of ${quoted(show)}. The catalogue holds whole shows.`;
}
