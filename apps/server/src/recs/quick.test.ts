import { lengthClassOf, rankApi, recsApi } from '@twinpicks/core';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { DAY } from '../clock';
import { stamp } from '../testing/api-client';
import { useTestServer } from '../testing/use-test-server';
import { recItems, recRequests } from './tables';
import { pickedIds, variedTitles } from './testing';

const films = variedTitles('movie', 420);
const server = useTestServer({
  titles: [...films, ...variedTitles('book', 70), ...variedTitles('tv', 7)],
});

const ask = (user, answers = {}, mediaType = 'movie') =>
  user.call(recsApi.quick, { body: { mediaType, answers } });
const ofGenre = genre => films.filter(title => title.genres[0] === genre);

async function userWith(titles, edit = {}) {
  const user = await server.signUp();
  for (const { id } of titles) await user.mark(id, edit);
  return user;
}

describe('quick recs', () => {
  it('needs five marks, and does not count a cleared one', async () => {
    const user = await userWith(films.slice(0, 5));
    await user.mark('movie:5', { state: null });
    await expect(ask(user)).rejects.toThrow('409 Mark at least 5');
    await user.mark('movie:5');
    expect((await ask(user)).items).toHaveLength(5);
  });

  it('gives five unmarked titles with different reasons from the user’s marks', async () => {
    const marked = films.slice(0, 10);
    const { items } = await ask(await userWith(marked, { rating: 9 }));
    expect(items.map(item => item.rank)).toEqual([1, 2, 3, 4, 5]);
    expect(new Set(items.map(item => item.reason)).size).toBe(5);
    for (const { title, reason } of items) {
      expect(marked.map(one => one.id)).not.toContain(title.id);
      expect(reason).toMatch(/movie(\d|10), which you rated 9\/10/);
    }
  });

  it('follows likes and avoids dislikes', async () => {
    const user = await userWith(ofGenre('Horror').slice(0, 6), { rating: 10 });
    for (const { id } of ofGenre('Drama').slice(0, 6)) await user.mark(id, { rating: 2 });
    expect((await ask(user)).items.map(item => item.title.genres[0])).toEqual(
      Array(5).fill('Horror'),
    );
  });

  it('follows matchups among titles that have no rating', async () => {
    const [horror, drama] = [ofGenre('Horror').slice(0, 6), ofGenre('Drama').slice(0, 6)];
    for (const [winners, losers] of [
      [horror, drama],
      [drama, horror],
    ]) {
      const user = await userWith([...horror, ...drama]);
      for (const { id: winnerId } of winners) {
        for (const { id: loserId } of losers) {
          await user.call(rankApi.record, { body: { ...stamp(), winnerId, loserId } });
        }
      }
      const { items } = await ask(user);
      expect(items.map(item => item.title.genres[0])).toEqual(Array(5).fill(winners[0].genres[0]));
    }
  });

  it('does not bring back a dismissed or listed title', async () => {
    const user = await userWith(films.slice(0, 7));
    const [dismissed, listed] = pickedIds(await ask(user));
    await user.mark(dismissed, { state: 'skipped', source: 'rec' });
    await user.mark(listed, { state: 'watchlist', source: 'rec' });
    const again = pickedIds(await ask(user));
    expect(again).not.toContain(dismissed);
    expect(again).not.toContain(listed);
  });

  it('lets each question change the result, whatever the other answers', async () => {
    const user = await userWith([...ofGenre('Thriller').slice(0, 4), ...films.slice(100, 106)]);
    const choices = {
      energy: ['low', 'high'],
      length: ['short', 'long'],
      novelty: ['familiar', 'new'],
      company: ['alone', 'together'],
    };
    for (const side of [0, 1]) {
      const mood = Object.fromEntries(
        Object.entries(choices).map(([key, two]) => [key, two[side]]),
      );
      const before = pickedIds(await ask(user, mood));
      for (const [question, two] of Object.entries(choices)) {
        const after = pickedIds(await ask(user, { ...mood, [question]: two[1 - side] }));
        expect(after, question).not.toEqual(before);
      }
    }
  });

  it.each(['short', 'medium', 'long'])('keeps to %s titles and says their length', async length => {
    const { items } = await ask(await userWith(films.slice(0, 7)), { length, energy: 'high' });
    for (const { title, reason } of items) {
      expect(lengthClassOf(title)).toBe(length);
      expect(reason).toContain(`It runs ${title.runtimeMinutes} minutes.`);
    }
  });

  it('carries a taste in films over to books', async () => {
    const user = await userWith(ofGenre('Horror').slice(0, 10), { rating: 10 });
    const [{ title, reason }] = (await ask(user, {}, 'book')).items;
    expect(title).toMatchObject({ mediaType: 'book', genres: ['Horror'] });
    expect(reason).toMatch(/movie\d+, which you rated 10\/10/);
  });

  it('gives true reasons to someone who has only skipped', async () => {
    const { items } = await ask(await userWith(films.slice(0, 5), { state: 'skipped' }));
    for (const { reason } of items) expect(reason).toMatch(/unlike movie\d, which you skipped/);
  });

  it('gives what is left of a catalogue that runs out', async () => {
    const user = await userWith([1, 2, 3, 4, 5].map(at => ({ id: `tv:${at}` })));
    expect(pickedIds(await ask(user, {}, 'tv')).sort()).toEqual(['tv:6', 'tv:7']);
  });

  it('names the field of a bad answer', async () => {
    await expect(ask(await server.signUp(), { energy: 'loud' })).rejects.toThrow(/400 .*energy/);
  });

  it('stores the request and its items for 30 days', async () => {
    const { db, nightly } = server.services;
    const reply = await ask(await userWith(films.slice(0, 5)), { energy: 'low' });
    const stored = () => db.select().from(recRequests).where(eq(recRequests.id, reply.id));
    expect(await stored()).toMatchObject([
      { mode: 'quick', mediaType: 'movie', answers: { energy: 'low' }, status: 'done' },
    ]);
    expect(
      await db
        .select()
        .from(recItems)
        .where(eq(recItems.requestId, reply.id))
        .orderBy(recItems.rank),
    ).toMatchObject(reply.items.map(({ title, reason }) => ({ titleId: title.id, reason })));
    server.clock.advance(31 * DAY);
    await nightly.runNow('rec-expiry');
    expect(await stored()).toEqual([]);
  });
});

describe('what other users liked', () => {
  const liked = films.slice(300, 305);
  const hidden = films[400];

  it('counts from five people on, and never from a private mark', async () => {
    const picksAfterNight = async user => {
      await server.services.nightly.runNow('affinities');
      return (await ask(user)).items;
    };
    const user = await userWith(liked, { rating: 10 });
    const alone = await picksAfterNight(user);
    for (let fan = 0; fan < 4; fan++) await userWith([...liked, hidden], { rating: 10 });
    const fifth = await userWith(liked, { rating: 10 });
    await fifth.mark(hidden.id, { rating: 10, isPrivate: true });
    expect(pickedIds({ items: await picksAfterNight(user) })).toEqual(pickedIds({ items: alone }));

    await fifth.mark(hidden.id, { isPrivate: false });
    const [first] = await picksAfterNight(user);
    expect(first.title.id).toBe(hidden.id);
    expect(first.reason).toMatch(/^People who liked movie30\d, which you rated 10\/10/);
  });
});
