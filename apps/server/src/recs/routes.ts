import { MARKS_FOR_RECS, PICK_COUNT, recsApi } from '@twinpicks/core';
import uniqBy from 'lodash/uniqBy.js';
import { MINUTE } from '../clock';
import { requireFriends } from '../friends/privacy';
import { HttpError } from '../http/errors';
import type { Router } from '../http/router';
import type { Services } from '../services';
import { audienceOf } from './audience/audience';
import { ownMarks } from './own-marks';
import { pickForGroup, type GroupFriend } from './pick-for-group';
import { pickForOne } from './pick-for-one';
import { deliverPicks } from './picks';

const limit = { name: 'requests for picks', max: 600, windowMs: 10 * MINUTE };

export function recRoutes(router: Router, services: Services): void {
  const { db, libraries } = services;

  router.add(
    recsApi.quick,
    async ({ user, body: { mediaType, answers } }) => {
      const library = await libraries.of(user);
      if (ownMarks(library).length < MARKS_FOR_RECS) {
        const message = `Mark at least ${MARKS_FOR_RECS} titles to get recommendations.`;
        throw new HttpError(409, 'too_few_marks', message);
      }
      const audience = await audienceOf(services, mediaType);
      const picks = pickForOne(library, audience, { count: PICK_COUNT, mood: answers });
      return deliverPicks(services, user, { mode: 'quick', mediaType, answers }, picks);
    },
    { limit },
  );

  router.add(
    recsApi.group,
    async ({ user, body: { mediaType, usernames } }) => {
      const people = uniqBy(await requireFriends(db, user.id, usernames), friend => friend.id);
      const friends: GroupFriend[] = [];
      for (const person of people) {
        friends.push({ username: person.username, library: await libraries.of(person) });
      }
      const audience = await audienceOf(services, mediaType);
      const picks = pickForGroup(await libraries.of(user), friends, audience);
      const participantIds = [user, ...people].map(person => person.id);
      return deliverPicks(services, user, { mode: 'group', mediaType, participantIds }, picks);
    },
    { limit },
  );
}
