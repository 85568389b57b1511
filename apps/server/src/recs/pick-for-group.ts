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
import type { Library } from '../library/libraries';
import type { ShelvedAudience } from './audience/audience';
import { candidatesFor, firstOf } from './candidates';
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

function excludedIds(host: Library, everyone: Library[]): { seen: Set<string>; all: Set<string> } {
  const [seen, all] = [new Set<string>(), new Set<string>()];
  for (const library of everyone) {
    for (const [id, { mark }] of library.entries) {
      if (mark.state === 'watched' && !mark.isPrivate) seen.add(id);
      const isDismissed = mark.state === 'skipped' && library === host;
      if (mark.state === 'watched' || isDismissed || (mark.state && mark.isPrivate)) all.add(id);
    }
  }
  return { seen, all };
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
  const excluded = excludedIds(hostLibrary, [hostLibrary, ...friends.map(one => one.library)]);
  // The sample sets everyone's scale, so no private mark may have a say in it.
  const sample = firstOf(audience.shelves.all, SAMPLE_SIZE, title => !excluded.seen.has(title.id));
  const predict = predictForGroup(members, sample);
  const candidates = candidatesFor(
    audience.shelves,
    members.map(({ taste }) => taste.profile),
    title => !excluded.all.has(title.id),
  );
  const ranked = rankTitles(candidates, title => Math.min(...predict(title)), hostLibrary.userId);
  const reasons = new ReasonWriter(audience.affinities);
  return explain(takePicks(ranked, PICK_COUNT), host, friends, reasons);
}
