import {
  learnTaste,
  PICK_COUNT,
  predictForGroup,
  ReasonWriter,
  takePicks,
  type GroupMember,
} from '@twinpicks/core';
import maxBy from 'lodash/maxBy.js';
import type { CatalogTitle } from '../catalog/catalog-title';
import { isSharedEntry } from '../friends/privacy';
import type { BriefMark, Library } from '../library/libraries';
import type { ShelvedAudience } from './audience/audience';
import { candidatesFor, firstOf, type TitleFilter } from './candidates';
import type { TitlePick } from './picks';
import { rankTitles } from './ranking';

/** How many titles each person's scores are measured over. */
const SAMPLE_SIZE = 500;
/** Lets the reasons go round the group. */
const REPEATED_FRIEND_COST = 1;

export interface GroupFriend {
  username: string;
  library: Library;
}

const learnt = new WeakMap<Library, { audience: ShelvedAudience; member: GroupMember }>();

/** The host's private marks stay out too, since the result is shown to the room. */
function memberOf(library: Library, audience: ShelvedAudience): GroupMember {
  const known = learnt.get(library);
  const { shelves, affinities } = audience;
  if (known?.audience.shelves === shelves && known.audience.affinities === affinities)
    return known.member;
  const shared = [...library.entries.values()].filter(isSharedEntry);
  const wanted = shared.filter(({ mark }) => mark.state === 'watchlist');
  const member = {
    taste: learnTaste(shared, audience),
    wantedIds: new Set(wanted.map(({ title }) => title.id)),
  };
  learnt.set(library, { audience, member });
  return member;
}

const isOpenlyWatched = ({ state, isPrivate }: BriefMark): boolean =>
  state === 'watched' && !isPrivate;

const rulesOut = ({ state, isPrivate }: BriefMark, isHost: boolean): boolean =>
  state === 'watched' || (state === 'skipped' && isHost) || (state !== null && isPrivate);

/** Lets through the titles on which nobody has a mark that `matters`. */
function freeOf(
  everyone: Library[],
  matters: (mark: BriefMark, library: Library) => boolean,
): TitleFilter {
  return title =>
    !everyone.some(library => {
      const entry = library.entries.get(title.id);
      return entry && matters(entry.mark, library);
    });
}

/** Each reason has a sentence on one friend's marks and one on the host's, where they have any. */
function explain(
  titles: CatalogTitle[],
  host: GroupMember,
  friends: (GroupFriend & GroupMember)[],
  reasons: ReasonWriter,
): TitlePick[] {
  const quoted: string[] = [];
  return titles.map(title => {
    const links = friends.flatMap(friend => {
      const link = reasons.linkTo(title, friend.taste.entries);
      const repeats = quoted.filter(name => name === friend.username).length;
      return link ? [{ friend, link, merit: link.strength - repeats * REPEATED_FRIEND_COST }] : [];
    });
    const best = maxBy(links, ({ merit }) => merit);
    if (best) quoted.push(best.friend.username);
    const theirs = best && reasons.write(title, best.link, best.friend.username);
    const ownLink = reasons.linkTo(title, host.taste.entries);
    const own = ownLink && reasons.write(title, ownLink);
    const reason = [theirs, own].filter(Boolean).join(' ') || `${title.name} is new to all of you.`;
    return { title, reason, quotedUserId: best?.friend.library.userId };
  });
}

/** Titles that nobody has watched, ranked by the lowest score that any member is predicted to give. */
export function pickForGroup(
  hostLibrary: Library,
  friendLibraries: GroupFriend[],
  audience: ShelvedAudience,
): TitlePick[] {
  const host = memberOf(hostLibrary, audience);
  const friends = friendLibraries.map(friend => ({
    ...friend,
    ...memberOf(friend.library, audience),
  }));
  const members = [host, ...friends];
  const everyone = [hostLibrary, ...friends.map(friend => friend.library)];
  // The sample sets everyone's scale, so no private mark may have a say in it.
  const sample = firstOf(audience.shelves.all, SAMPLE_SIZE, freeOf(everyone, isOpenlyWatched));
  const predict = predictForGroup(members, sample);
  const candidates = candidatesFor(
    audience.shelves,
    members.map(({ taste }) => taste.profile),
    freeOf(everyone, (mark, library) => rulesOut(mark, library === hostLibrary)),
  );
  const ranked = rankTitles(candidates, title => Math.min(...predict(title)), hostLibrary.userId);
  const picks = takePicks(ranked, PICK_COUNT);
  return explain(picks, host, friends, new ReasonWriter(audience.affinities, picks));
}
