import type { FriendAction, RelatedPerson, Relation } from '@twinpicks/core';
import { DAY } from '../../clock';
import { HttpError } from '../../http/errors';
import type { RateLimit } from '../../limits/rate-limiter';
import { notify } from '../../push/notify';
import type { Services } from '../../services';
import { Pair } from './pair';
import { nobodyNamed, toPerson } from '../people';
import type { NamedUser } from '../privacy';

/** Cancelling and asking again must not ring the other's phone each time. */
const REQUEST_PUSHES: RateLimit = { name: 'request pushes', max: 1, windowMs: 7 * DAY };

async function mayPushRequest({ limiter }: Services, subject: string): Promise<boolean> {
  try {
    await limiter.spend(REQUEST_PUSHES, subject);
    return true;
  } catch (error) {
    if (error instanceof HttpError) return false;
    throw error;
  }
}

async function announce(
  services: Services,
  actor: NamedUser,
  other: NamedUser,
  relation: Relation,
): Promise<void> {
  if (relation === 'friend') {
    const body = `You and ${actor.username} are now friends. See your Twin score.`;
    await notify(services, other, 'New friend', body);
  } else if (relation === 'incoming' && (await mayPushRequest(services, actor.id + other.id))) {
    await notify(services, other, 'Friend request', `${actor.username} wants to compare taste.`);
  }
}

/** Changes a pair that no block divides, then tells the other of a new request or friendship. */
export async function changePair(
  services: Services,
  actor: NamedUser,
  other: NamedUser,
  change: (pair: Pair) => Promise<void>,
): Promise<RelatedPerson> {
  const { relation, news } = await Pair.hold(services, [actor.id, other.id], async pair => {
    if (pair.isBlocked) throw nobodyNamed(other.username);
    const before = pair.seenBy(other.id);
    await change(pair);
    const after = pair.seenBy(other.id);
    return { relation: pair.seenBy(actor.id), news: after === before ? null : after };
  });
  if (news) await announce(services, actor, other, news);
  return { ...toPerson(other), relation };
}

/** Repeating an action is harmless. Only an accept fails when there is nothing to act on. */
export function actOnFriendship(
  services: Services,
  actor: NamedUser,
  other: NamedUser,
  action: FriendAction,
): Promise<RelatedPerson> {
  return changePair(services, actor, other, async pair => {
    if (action === 'end' && pair.seenBy(actor.id) !== 'friend') return;
    await pair.act(actor.id, action);
    if (action === 'accept' && pair.seenBy(actor.id) !== 'friend') {
      throw new HttpError(404, 'not_found', `There is no request from ${other.username}.`);
    }
  });
}
